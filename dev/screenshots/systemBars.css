/* A status bar and a home indicator, which show where content must not lie. */
html::before,
html::after {
  position: fixed;
  z-index: 2147483647;
  box-sizing: border-box;
  mix-blend-mode: difference;
}

html::before {
  content: '09:41';
  inset: 0 0 auto;
  padding-left: 32px;
  color: white;
  font: 15px / env(safe-area-inset-top) Inter_600SemiBold;
  background: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' width='50' height='12' fill='white'><path d='M1.5 10.5v-1m4.7 1V7m4.7 3.5v-6m4.7 6v-9' stroke='white' stroke-width='3' stroke-linecap='round'/><rect x='25' width='22' height='12' rx='3.5'/><rect x='48' y='4' width='2' height='4' rx='1'/></svg>")
    no-repeat right 28px center;
}

html::after {
  content: '';
  inset: auto 33% calc(env(safe-area-inset-bottom) / 4);
  height: 5px;
  border-radius: 3px;
  background: white;
}
