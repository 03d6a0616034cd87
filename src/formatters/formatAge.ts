import { secondsToHours } from 'date-fns/secondsToHours';
import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import type { TFunction } from 'i18next';

export function formatAge(seconds: number, t: TFunction): string {
  const hours = secondsToHours(seconds);
  if (hours > 0) return t('position.ageHours', { count: hours });
  const minutes = secondsToMinutes(seconds);
  if (minutes > 0) return t('position.ageMinutes', { count: minutes });
  return t('position.ageSeconds', { count: seconds });
}
