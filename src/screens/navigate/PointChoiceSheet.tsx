import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoadChoiceCard } from '@/components/reference/RoadChoiceCard';
import { Sheet } from '@/components/ui/Sheet';
import { formatShortReference } from '@/domain/reference/formatReference';
import type { ReferencePoint } from '@/domain/reference/resolveReference';
import { getReference } from '@/domain/reference/roadReference';
import { usePointChoices } from '@/hooks/navigate/usePointChoices';

interface PointChoicesProps {
  points: ReferencePoint[];
  onChoose(point: ReferencePoint): void;
}

interface PointChoiceSheetProps extends PointChoicesProps {
  isOpen: boolean;
  onDismiss(): void;
}

function PointChoices({ points, onChoose }: PointChoicesProps): ReactElement[] {
  return usePointChoices(points).map(({ point, title, details, distance }) => (
    <RoadChoiceCard
      key={point.link.id}
      link={point.link}
      title={title}
      details={details}
      distance={distance}
      onPress={() => onChoose(point)}
    />
  ));
}

export function PointChoiceSheet({
  isOpen,
  points,
  onChoose,
  onDismiss,
}: PointChoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  const reference = points.length === 0 ? '' : formatShortReference(getReference(points[0]));
  return (
    <Sheet
      isOpen={isOpen}
      title={t('referenceLookup.chooseTitle')}
      caption={t('referenceLookup.chooseCaption', { reference, pointCount: points.length })}
      onDismiss={onDismiss}
    >
      <PointChoices points={points} onChoose={onChoose} />
    </Sheet>
  );
}
