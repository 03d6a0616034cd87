import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { getCompassDirection } from '@/domain/geometry/bearing';
import type { RoadOption } from '@/domain/matching/roadMatch';
import { formatShortReference } from '@/domain/reference/formatReference';
import { getReference } from '@/domain/reference/roadReference';
import type { RoadLink } from '@/domain/road/roadLink';
import { joinDetails } from '@/domain/text/joinDetails';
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
import { getRoadName, getRoadTypeLabels } from '../reference/roadLabels';

interface RoadDescription {
  reference: string;
  details: string;
}

export interface RoadRow extends RoadDescription {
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

export function describeRoadOption(option: RoadOption, t: TFunction): RoadDescription {
  const { link, travelBearingDegrees } = option;
  return {
    reference: formatShortReference(getReference(option)) || t('road.unnumbered'),
    details: joinDetails([
      ...getRoadTypeLabels(link, t),
      t(
        travelBearingDegrees === null
          ? 'override.twoWay'
          : `override.${getCompassDirection(travelBearingDegrees)}`,
      ),
      getRoadName(link, t),
    ]),
  };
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
