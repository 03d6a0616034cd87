/* The colours and measurements are those of the app's theme. */
:root {
  color-scheme: light dark;
  --background: #f6f8fa;
  --surface: #ffffff;
  --inset: #edf0f4;
  --border: #dde2e8;
  --text: #171c23;
  --secondary-text: #57616e;
  --primary: #1459c7;
  --success: #126b3b;
  --success-tint: #e1f3e8;
  --warning: #8a5200;
  --warning-tint: #fff0cf;
  --danger: #bf2420;
  --danger-tint: #fce9e7;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #11151a;
    --surface: #1c222a;
    --inset: #28303a;
    --border: #323b47;
    --text: #edf1f6;
    --secondary-text: #a7b1be;
    --primary: #8db6fa;
    --success: #7fd3a0;
    --success-tint: #12301f;
    --warning: #ffc53d;
    --warning-tint: #3a2e0e;
    --danger: #f5968e;
    --danger-tint: #3c1f1c;
  }
}

* { box-sizing: border-box; margin: 0; }

body {
  padding: 32px 16px;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.5 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

main { max-width: 28rem; margin: 4vh auto 0; }
h1 { margin-bottom: 8px; font-size: 1.5rem; line-height: 1.25; letter-spacing: -0.02em; }
p { color: var(--secondary-text); }
strong { color: var(--text); }

.brand { display: flex; align-items: center; gap: 12px; margin-bottom: 20px; color: var(--text); font-size: 1.25rem; font-weight: 700; }
.brand svg { display: block; width: 44px; height: 44px; }
.card { padding: 24px; border: 1px solid var(--border); border-radius: 18px; background: var(--surface); }

.icon { display: block; width: 56px; height: 56px; margin-bottom: 16px; padding: 14px; border-radius: 50%; fill: none; stroke-width: 2.25; stroke-linecap: round; stroke-linejoin: round; }
.icon.success { background: var(--success-tint); stroke: var(--success); }
.icon.warning { background: var(--warning-tint); stroke: var(--warning); }

.field { margin-top: 16px; }
.field label { display: block; margin-bottom: 8px; color: var(--secondary-text); font-size: 0.875rem; font-weight: 600; }
.field p { margin-top: 8px; font-size: 0.875rem; }
.field [role="alert"] { color: var(--danger); }
.field input { width: 100%; min-height: 54px; padding: 0 16px; border: 1.5px solid var(--border); border-radius: 14px; background: var(--inset); color: inherit; font: inherit; }
.field input[readonly] { background: none; color: var(--secondary-text); text-overflow: ellipsis; }
.field input:focus { outline: 2px solid var(--primary); outline-offset: -2px; }
.field input[aria-invalid] { border-color: var(--danger); outline-color: var(--danger); background: var(--danger-tint); }

.checkbox { display: flex; align-items: center; gap: 12px; min-height: 48px; margin: 4px 0 12px; }
.checkbox input { width: 22px; height: 22px; accent-color: var(--primary); }

button { width: 100%; min-height: 56px; border: 0; border-radius: 14px; background: var(--primary); color: var(--surface); font: inherit; font-weight: 600; cursor: pointer; }
button:active, button:disabled { opacity: 0.8; }
button:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
