import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import type { NavigationTarget } from '@/domain/routing/target';
import { guidanceStarted } from '@/store/slices/navigationSlice';

import { useAppDispatch } from '../common/useAppStore';

/** A function that replaces the current target and opens Guidance. */
export function useStartGuidance(): (target: NavigationTarget) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (target) => {
    Keyboard.dismiss();
    dispatch(guidanceStarted(target));
    navigation.navigate('Guidance');
  };
}
