import { useIsFocused } from '@react-navigation/native';

import { selectIsForeground } from '@/store/slices/systemSlice';

import { useAppSelector } from './useAppStore';

/** Whether the screen is focused and the app is in the foreground. */
export function useIsVisible(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  return isFocused && isForeground;
}
