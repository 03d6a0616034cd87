import type { renderApp } from './renderApp';

/** Types `referenceText` on the Navigate tab and presses the main button. */
export async function startNavigation(
  app: Awaited<ReturnType<typeof renderApp>>,
  referenceText: string,
) {
  await app.pressControl('Navigate', 'tab');
  await app.typeText('Type or paste a reference', referenceText);
  await app.pressControl('Start navigation');
}
