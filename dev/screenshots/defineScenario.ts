import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { AppDriver } from '../automation/appDriver';
import { test } from '../automation/fixtures';
import { DEV_EMAILS } from '../logins';
import type { LaunchOptions } from '../preview/launchOptions';

/** Long enough for the roads to load and the matcher to settle. */
const DEFAULT_ELAPSED_SECONDS = 5;

const STABLE_FRAME_COUNT = 10;
const MAX_FRAME_COUNT = 90;

interface StartingState extends Partial<LaunchOptions> {
  /** The time that passes between the launch and the first step. */
  elapsedSeconds?: number;
  /** Runs before the launch, for instance to replace a response with `page.route`. */
  beforeLaunch?(page: Page): Promise<unknown>;
}

export interface ScenarioDriver extends AppDriver {
  /** Takes an additional screenshot on the way to the scenario's final state. */
  capture(name: string): Promise<void>;
}

/** Waits until animations stop changing the DOM. An endless one ends the wait at the frame limit. */
function waitForStableDom(page: Page): Promise<void> {
  return page.evaluate(
    async ([stableFrameCount, maxFrameCount]) => {
      let frame = 0;
      let lastChangedFrame = 0;
      const observer = new MutationObserver(() => (lastChangedFrame = frame));
      observer.observe(document.body, { attributes: true, childList: true, subtree: true });
      for (; frame - lastChangedFrame < stableFrameCount && frame < maxFrameCount; frame++) {
        await document.fonts.ready;
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    [STABLE_FRAME_COUNT, MAX_FRAME_COUNT],
  );
}

async function captureScreenshot(page: Page, name: string): Promise<void> {
  const { project, outputDir } = test.info();
  await waitForStableDom(page);
  await page.screenshot({
    path: path.join(process.env.SCREENSHOT_DIRECTORY ?? outputDir, `${name}.${project.name}.png`),
    animations: 'disabled',
    style: await readFile(path.join(__dirname, 'systemBars.css'), 'utf8'),
  });
}

/** The date is today's, because the server starts trials by its own clock. */
function getStartTimeMs(): number {
  return new Date().setUTCHours(9, 41, 0, 0);
}

/**
 * Captures `<name>.<variant>.png` after `runSteps`. Unless `startingState` says otherwise, the
 * trial user is signed in and on the default drive. The clock moves only by `advanceSeconds`.
 */
export function defineScenario(
  name: string,
  startingState: StartingState,
  runSteps?: (app: ScenarioDriver) => Promise<unknown>,
): void {
  const { elapsedSeconds = DEFAULT_ELAPSED_SECONDS, beforeLaunch, ...options } = startingState;
  test(name, async ({ app, page }) => {
    await beforeLaunch?.(page);
    await app.launch({ email: DEV_EMAILS.trial, pausedAtMs: getStartTimeMs(), ...options });
    await app.advanceSeconds(elapsedSeconds);
    await expect(page.locator('#root')).not.toHaveText('');
    await runSteps?.({ ...app, capture: (stepName) => captureScreenshot(page, stepName) });
    await captureScreenshot(page, name);
  });
}
