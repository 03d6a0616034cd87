import { useTranslation } from 'react-i18next';

import { createPositionSnapshot } from '@/domain/saved/recordedPosition';
import { joinDetails } from '@/domain/text/joinDetails';
import { useServices } from '@/services/ServicesContext';
import { selectPosition } from '@/store/slices/positionSlice';

import { useAppSelector } from '../common/useAppStore';
import { useDescribePosition } from '../saved/useDescribePosition';

interface LiveCaption {
  title: string;
  details: string;
  isReliable: boolean;
}

/** What a photo would record if it were taken now. */
export function useLiveCaption(): LiveCaption {
  const { t } = useTranslation();
  const { clock } = useServices();
  const describePosition = useDescribePosition();
  const position = useAppSelector(selectPosition);
  const snapshot = createPositionSnapshot(position, clock.getTimeMs());

  if (snapshot === null) {
    const title = t(position.status === 'waiting' ? 'saved.waiting' : 'position.outsideTitle');
    return { title, details: t('camera.needsPosition'), isReliable: false };
  }
  if (snapshot.status === 'unconfirmed') {
    return { title: t('camera.noGps'), details: t('camera.confirmLater'), isReliable: false };
  }
  const { reference, side, accuracy, marks } = describePosition(snapshot.position);
  return {
    title: reference,
    details: joinDetails([...marks, side, accuracy]),
    isReliable: marks.length === 0,
  };
}
