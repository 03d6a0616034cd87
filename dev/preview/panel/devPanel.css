.dev-panel {
  position: fixed;
  top: 50%;
  left: 0;
  max-height: 90vh;
  overflow-y: auto;
  transform: translateY(-50%);
  border-radius: 0 8px 8px 0;
  color-scheme: dark;
  background: #171c23;
  color: #edf1f6;
  font: 13px system-ui;
}

.dev-panel[open] {
  width: 250px;
  padding: 12px;
}

.dev-panel summary {
  cursor: pointer;
}

.dev-panel:not([open]) summary {
  display: block;
  padding: 12px 0;
  font-size: 11px;
  writing-mode: vertical-rl;
}

.dev-panel fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  margin: 12px 0 0;
  padding: 8px 0 0;
  border: 0;
}

.dev-panel legend {
  padding: 0;
  font-weight: bold;
}

.dev-panel label {
  display: grid;
  grid-template-columns: 90px 160px;
  align-items: center;
}

.dev-panel [role='alert'] {
  color: #f5968e;
}
