import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoadChoiceCard } from '@/components/reference/RoadChoiceCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useChooseRoad } from '@/hooks/position/useChooseRoad';

/** The header, four rows and part of a fifth. */
const SHEET_HEIGHT = 460;

export function ChooseRoadSheet(): ReactElement {
  const { t } = useTranslation();
  const { isOpen, rows, isPinned, handlePin, handleRelease, handleDismiss } = useChooseRoad();
  return (
    <Sheet
      isOpen={isOpen}
      title={t('override.choose')}
      caption={t('override.caption')}
      fixedHeight={SHEET_HEIGHT}
      onDismiss={handleDismiss}
    >
      {isPinned && (
        <Button variant='tonal' label={t('override.releaseToAutomatic')} onPress={handleRelease} />
      )}
      {rows.map((row) => (
        <RoadChoiceCard
          key={row.key}
          link={row.link}
          title={row.reference}
          details={row.details}
          distance={row.distance}
          selectionLabel={row.matchLabel}
          onPress={() => handlePin(row.link)}
        />
      ))}
      {rows.length === 0 && (
        <Banner
          tone='neutral'
          icon='trail-sign-outline'
          title={t('override.emptyTitle')}
          message={t('override.emptyMessage')}
        />
      )}
    </Sheet>
  );
}
