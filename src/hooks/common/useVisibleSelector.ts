import type { RootState } from '@/store/storeTypes';

import { useAppSelector } from './useAppStore';
import { useIsVisible } from './useIsVisible';

/**
 * `useAppSelector` for a value that changes with each fix. A hidden screen stays mounted, so this
 * keeps the last value, and causes no render, until the screen is visible again.
 */
export function useVisibleSelector<Value>(
  selectValue: (state: RootState) => Value,
  isEqual: (previous: Value, next: Value) => boolean = Object.is,
): Value {
  const isVisible = useIsVisible();
  return useAppSelector(selectValue, isVisible ? isEqual : () => true);
}
