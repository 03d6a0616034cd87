import { useTranslation } from 'react-i18next';

import type { RoadOption } from '@/domain/matching/roadMatch';
import type { RoadLink } from '@/domain/road/roadLink';
import { describeRoadOption, type RoadDescription } from '@/formatters/describeRoad';
import {
  roadOptionsDismissed,
  roadPinned,
  roadReleased,
  selectIsChoosingRoad,
  selectRoadOptions,
  selectShownMatch,
} from '@/store/slices/positionSlice';

import { useAppDispatch, useAppSelector } from '../common/useAppStore';
import { useFormatters } from '../common/useFormatters';

interface RoadRow extends RoadDescription {
  key: string;
  link: RoadLink;
  distance: string;
  /** Null except on the road that is matched now. */
  matchLabel: string | null;
}

interface ChooseRoad {
  isOpen: boolean;
  rows: RoadRow[];
  isPinned: boolean;
  handlePin(link: RoadLink): void;
  handleRelease(): void;
  handleDismiss(): void;
}

export function useChooseRoad(): ChooseRoad {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDistance } = useFormatters();
  const isOpen = useAppSelector(selectIsChoosingRoad);
  const options = useAppSelector(selectRoadOptions);
  const isPinned = useAppSelector((state) => selectShownMatch(state)?.mode === 'manual');

  function createRow(option: RoadOption): RoadRow {
    return {
      ...describeRoadOption(option, t),
      key: option.key,
      link: option.link,
      distance: formatDistance(option.distanceMeters),
      matchLabel: option.isMatched ? t(isPinned ? 'override.chosen' : 'override.predicted') : null,
    };
  }

  return {
    isOpen,
    rows: options.map(createRow),
    isPinned,
    handlePin: (link) => dispatch(roadPinned(link)),
    handleRelease: () => dispatch(roadReleased()),
    handleDismiss: () => dispatch(roadOptionsDismissed()),
  };
}
