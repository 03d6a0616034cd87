import type { LaunchOptions } from './launchApp';
import { renderApp } from './renderApp';

/** Renders the app and opens the page behind the Settings row `rowName`. */
export async function renderSettingsPage(rowName: string | RegExp, options?: LaunchOptions) {
  const app = await renderApp(options);
  await app.pressControl('Settings', 'tab');
  await app.pressControl(rowName);
  return app;
}
