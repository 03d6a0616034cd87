.phone-frame {
  display: grid;
  flex: 1;
  place-items: center;
  color-scheme: light dark;
  background: light-dark(#dde2e8, #28303a);
}

.phone-frame iframe {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 0;
  border-radius: 18px;
  box-shadow: 0 8px 40px #0003;
}
