import { Dimensions } from 'react-native';

/** What react-native-web renders for `Text`, nested `Text` and `TextInput`. */
const TEXT_SELECTOR = '[dir=auto], [dir=auto] span, input, textarea';

const SCALED_PROPERTIES = ['font-size', 'line-height'];

interface Fiber {
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  return: Fiber | null;
}

/** react-native-web leaves the scaling props out of the DOM, so only React's tree has them. */
function getMaxFontScale(element: Element): number {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber: Fiber | null = entry?.[1]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier !== undefined) return maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleProperty(element: HTMLElement, property: string, fontScale: number): void {
  const value = getComputedStyle(element).getPropertyValue(property);
  const parentText = element.parentElement?.closest(TEXT_SELECTOR);
  const isInherited =
    parentText && getComputedStyle(parentText).getPropertyValue(property) === value;
  if (fontScale !== 1 && value.endsWith('px') && !isInherited) {
    element.style.setProperty(property, `${parseFloat(value) * fontScale}px`);
  }
}

/** Enlarges text as a phone's text size setting does, which react-native-web does not implement. */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  const visitedElements = new WeakSet<Element>();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      if (!visitedElements.has(element)) {
        const scale = Math.min(fontScale, getMaxFontScale(element));
        SCALED_PROPERTIES.forEach((property) => scaleProperty(element, property, scale));
      }
      visitedElements.add(element);
    }
  }).observe(document.body, { childList: true, subtree: true });
}
