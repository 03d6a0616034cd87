import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import type { PositionFix } from '@/domain/position/positionFix';

import { launchApp, type LaunchOptions } from './launchApp';

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/** Renders the whole app on stand-ins. Each returned function waits until the app is idle. */
export async function renderApp(options?: LaunchOptions) {
  const app = await launchApp(options);
  const advanceClock = (durationMs: number) => act(() => app.advanceClock(durationMs));

  /** Also finishes the transitions of sheets and dialogs, which run on Jest's timers. */
  async function waitForIdle() {
    await advanceClock(0);
    await act(() => jest.advanceTimersByTimeAsync(300));
  }

  render(<App services={app.services} store={app.store} />);
  await waitForIdle();

  return {
    ...app,
    advanceClock,
    waitForIdle,
    playFixes: (fixes: PositionFix[]) => act(() => app.playFixes(fixes)),
    async pressControl(name: string | RegExp, role = 'button') {
      fireEvent.press(screen.getByRole(role, { name }));
      await waitForIdle();
    },
    async typeText(label: string | RegExp, text: string) {
      fireEvent.changeText(screen.getByLabelText(label), text);
      await waitForIdle();
    },
  };
}

/** The reference on Live Position, as a screen reader reads it. */
export function getLiveReference() {
  return screen.queryByTestId('live-reference')?.props['aria-label'] ?? null;
}
