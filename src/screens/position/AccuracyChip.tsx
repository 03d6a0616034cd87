import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { Chip } from '@/components/ui/Chip';
import { isInaccurate, type Position } from '@/domain/position/position';
import { formatAccuracy } from '@/domain/text/units';
import { useVisibleSelector } from '@/hooks/common/useVisibleSelector';
import { selectPosition } from '@/store/slices/positionSlice';
import type { Tone } from '@/theme/palettes';

function describeAccuracy(position: Position, t: TFunction): { label: string; tone: Tone } {
  if (position.status === 'waiting') return { label: t('position.gps'), tone: 'neutral' };
  if (!('fix' in position)) return { label: t('position.noGps'), tone: 'warning' };
  const { accuracy } = position.fix;
  return {
    label:
      accuracy === null
        ? t('position.gps')
        : t('position.accuracy', { accuracy: formatAccuracy(accuracy) }),
    tone: isInaccurate(position.fix) ? 'warning' : 'neutral',
  };
}

export function AccuracyChip(): ReactElement {
  const { t } = useTranslation();
  const { label, tone } = useVisibleSelector(
    (state) => describeAccuracy(selectPosition(state), t),
    shallowEqual,
  );
  return <Chip icon='locate' label={label} tone={tone} isTabular />;
}
