import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PointCountyOffer } from '@/components/offline/PointCountyOffer';
import { Banner } from '@/components/ui/Banner';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { Guidance } from '@/hooks/navigate/useGuidance';

/** What keeps the user from simply driving up to the target. */
export function GuidanceNotices({ guidance }: { guidance: Guidance }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { arrival, failure, offRoadMeters } = guidance;

  if (arrival === 'atTarget') return null;
  if (arrival !== null) {
    return (
      <Banner
        tone='warning'
        icon='layers-outline'
        title={t('arrival.nearbyTitle')}
        message={t(`arrival.${arrival}`)}
      />
    );
  }
  if (failure !== null) {
    return (
      <>
        <Banner
          tone='warning'
          icon='trail-sign-outline'
          title={t('routeFailure.title')}
          message={t(`routeFailure.${failure.reason}`)}
        />
        {failure.missingPoint && (
          <PointCountyOffer point={failure.missingPoint} message={t('routeFailure.offer')} />
        )}
      </>
    );
  }
  if (offRoadMeters === null) return null;
  return (
    <Banner
      tone='primary'
      icon='walk-outline'
      title={t('guidance.offRoadRemainder', { distance: formatDistance(offRoadMeters) })}
    />
  );
}
