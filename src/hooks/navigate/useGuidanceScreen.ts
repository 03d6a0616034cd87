import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { NavigationTarget } from '@/domain/routing/target';
import {
  guidanceEnded,
  guidanceStarted,
  guidanceVisibilityChanged,
  selectNavigation,
  selectTarget,
} from '@/store/slices/navigationSlice';

import { useAppDispatch, useAppSelector } from '../common/useAppStore';

interface GuidanceScreenState {
  target: NavigationTarget | null;
  handleBack(): void;
  handleEnd(): void;
  handleRestart(): void;
}

export function useGuidanceScreen(): GuidanceScreenState {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const currentTarget = useAppSelector(selectTarget);
  const arrival = useAppSelector((state) => selectNavigation(state).arrival);
  // The screen keeps its last target while it slides away.
  const [target, setTarget] = useState(currentTarget);
  if (currentTarget !== null && currentTarget !== target) setTarget(currentTarget);

  useEffect(() => {
    if (!isFocused) return;
    dispatch(guidanceVisibilityChanged(true));
    return () => void dispatch(guidanceVisibilityChanged(false));
  }, [dispatch, isFocused]);

  useEffect(() => {
    if (arrival === null) return;
    AccessibilityInfo.announceForAccessibility(
      t(arrival === 'atTarget' ? 'arrival.title' : 'arrival.nearbyTitle'),
    );
  }, [arrival, t]);

  return {
    target,
    handleBack: navigation.goBack,
    handleEnd() {
      // At the target, the next step is to save a reference or take a photo.
      if (arrival === 'atTarget')
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Position' }));
      else navigation.goBack();
      dispatch(guidanceEnded());
    },
    handleRestart: () => target && dispatch(guidanceStarted(target)),
  };
}
