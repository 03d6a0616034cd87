import type { TFunction } from 'i18next';

import { getPhotos, type SavedReference } from '@/domain/saved/savedReference';
import { joinDetails } from '@/domain/text/joinDetails';

/** `4 references · 6 photos` */
export function formatCounts(references: SavedReference[], t: TFunction): string {
  const photoCount = getPhotos(references).length;
  return joinDetails([
    t('saved.referenceCount', { count: references.length }),
    photoCount > 0 && t('saved.photoCount', { count: photoCount }),
  ]);
}
