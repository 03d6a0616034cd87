import type { RenderedApp } from './renderApp';

/** Types `referenceText` on the Navigate tab and presses the main button. */
export async function startNavigation(app: RenderedApp, referenceText: string) {
  await app.pressControl('Navigate', 'tab');
  await app.typeText('Type or paste a reference', referenceText);
  await app.pressControl('Start navigation');
}
