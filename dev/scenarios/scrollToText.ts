import type { ScenarioDriver } from '../screenshots/defineScenario';

/** Scrolls until `text` is at the top of its scroll view, or the view is at its end. */
export function scrollToText({ page }: ScenarioDriver, text: string): Promise<void> {
  return page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());
}
