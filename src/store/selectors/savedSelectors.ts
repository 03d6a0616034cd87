import { createSelector } from '@reduxjs/toolkit';

import type { PositionWording } from '@/domain/saved/describePosition';

import { selectSettings, selectTranslator } from '../slices/settingsSlice';

export const selectPositionWording = createSelector(
  [selectSettings, selectTranslator],
  ({ coordinateFormat }, t): PositionWording => ({
    coordinateFormat,
    labels: {
      uncertain: t('positionMark.uncertain'),
      manual: t('positionMark.manual'),
      lastKnown: t('positionMark.lastKnown'),
      pinned: t('positionMark.pinned'),
      noReference: t('positionMark.noReference'),
      left: t('road.left'),
      right: t('road.right'),
    },
  }),
);
