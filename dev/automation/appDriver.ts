import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { TabParamList } from '@/navigators/routes';

import type { NetworkCondition } from '../fakes/fakeNetwork';
import type { LaunchOptions } from '../preview/launchOptions';
import type { Preview } from '../preview/launchPreview';

const LONG_PRESS_DURATION_MS = 800;

/** Operates the app in Chromium as a user does, and its stand-ins as the dev panel does. */
export interface AppDriver {
  page: Page;
  /** Translates into the language of the browser's locale. */
  t: TFunction;
  /** Starts the app. A second call restarts it with what it has stored. */
  launch(options?: Partial<LaunchOptions>): Promise<void>;
  /** Runs `action` inside the page, so it can use no variable from outside except `argument`. */
  control<Result, Argument = undefined>(
    action: (preview: Preview, argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Awaited<Result>>;
  /** Lets time pass on the app's clock; each second brings one fix. */
  advanceSeconds(seconds: number): Promise<void>;
  setNetwork(condition: NetworkCondition): Promise<void>;
  openTab(name: keyof TabParamList): Promise<void>;
  /** Presses the last such button, which is the one in a dialog or sheet if one is open. */
  pressButton(name: string | RegExp): Promise<void>;
  fillField(label: string, value: string): Promise<void>;
  /** `position` is relative to the map's top left corner, and its centre by default. */
  longPressMap(position?: { x: number; y: number }): Promise<void>;
}

export function createAppDriver(
  page: Page,
  t: TFunction,
  defaultOptions: Partial<LaunchOptions>,
): AppDriver {
  const driver: AppDriver = {
    page,
    t,
    async launch(options) {
      const isRunning = page.url() !== 'about:blank';
      if (isRunning) await driver.control(({ waitForIdle }) => waitForIdle());
      const query = new URLSearchParams({
        options: JSON.stringify({ ...defaultOptions, ...options }),
      });
      await page.goto(`/?${query}`);
      await driver.control(({ ready }) => ready);
    },
    async control(action, argument) {
      const preview = await page.evaluateHandle(() => window.preview);
      return preview.evaluate(action as (preview: Preview, argument: unknown) => never, argument);
    },
    advanceSeconds: (seconds) =>
      driver.control(({ clock }, durationMs) => clock.advance(durationMs), seconds * 1000),
    setNetwork: (condition) =>
      driver.control(({ network }, value) => network.setCondition(value), condition),
    openTab: (name) =>
      page
        .getByRole('tab', { name: t(`tabs.${name}`) })
        .last()
        .click(),
    pressButton: (name) => page.getByRole('button', { name }).last().click(),
    fillField: (label, value) =>
      page.getByRole('textbox', { name: label, exact: true }).last().fill(value),
    longPressMap: (position) =>
      page
        .getByTestId('map')
        .and(page.locator(':not([aria-hidden=true] *)'))
        .last()
        .click({ position, delay: LONG_PRESS_DURATION_MS }),
  };
  return driver;
}
