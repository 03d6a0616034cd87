import { useIsFocused } from '@react-navigation/native';

import { selectIsForeground } from '@/store/slices/systemSlice';
import type { RootState } from '@/store/storeTypes';

import { useAppSelector } from './useAppStore';

/**
 * `useAppSelector` for a value that changes with each fix. A hidden screen stays mounted, so this
 * keeps the last value, and causes no render, until the screen is visible again.
 */
export function useVisibleSelector<Value>(
  selectValue: (state: RootState) => Value,
  isEqual: (previous: Value, next: Value) => boolean = Object.is,
): Value {
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  return useAppSelector(selectValue, isFocused && isForeground ? isEqual : () => true);
}
