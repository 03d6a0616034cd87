import type { TFunction } from 'i18next';

import { isUsable } from '@/domain/coverage/county';
import { formatBytes } from '@/domain/text/formatBytes';
import type { CountyStatus } from '@/store/selectors/roadDataSelectors';

function describeSync(
  { county, countyPackage, activity }: CountyStatus,
  t: TFunction,
  locale: string,
): string[] {
  const percent = countyPackage?.progress ?? 0;
  if (activity?.kind === 'queued') return [t('county.queued')];
  if (activity?.kind === 'retrying') return [t('county.retrying', { percent })];
  if (isUsable(countyPackage)) return [t('county.updating', { percent })];
  return [
    t('county.downloading', { percent }),
    t('county.downloadedOfTotal', {
      downloaded: formatBytes((county.downloadBytes * percent) / 100, locale),
      total: formatBytes(county.downloadBytes, locale),
    }),
  ];
}

/** The state and size of a county, as the details of one caption. */
export function describeCounty(status: CountyStatus, t: TFunction, locale: string): string[] {
  const { county, countyPackage } = status;
  const storedSize = formatBytes(countyPackage?.bytes ?? 0, locale);
  switch (status.state) {
    case 'none':
      if (county.changeToken === null) return [t('county.notAvailable')];
      return [
        formatBytes(county.downloadBytes, locale),
        t('county.unpackedSize', { size: formatBytes(county.storageBytes, locale) }),
      ];
    case 'downloading':
      return describeSync(status, t, locale);
    case 'ready':
      return [t('county.ready'), storedSize];
    case 'stale':
      return [t('county.updateAvailable'), storedSize];
    case 'error':
      if (isUsable(countyPackage)) return [t('county.updateFailed'), t('county.stillUsable')];
      return [t('county.downloadFailed', { percent: countyPackage?.progress ?? 0 })];
    case 'deleting':
      return [t('county.deleting')];
  }
}
