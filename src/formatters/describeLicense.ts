import type { TFunction } from 'i18next';

import {
  getDaysLeft,
  getExpiryNoticeTimeMs,
  getLicenseValidity,
  GRACE_DAYS,
  type License,
} from '@/domain/license/license';
import { DATE_LOCALES, type Language } from '@/i18n/language';
import type { Tone } from '@/theme/palettes';

interface LicenseDescription {
  tone: Tone;
  headline: string;
  explanation: string;
}

export function describeLicense(
  license: License,
  t: TFunction,
  language: Language,
): LicenseDescription {
  function formatDate(timeMs: number): string {
    const options = { day: 'numeric', month: 'long', year: 'numeric' } as const;
    return new Date(timeMs).toLocaleDateString(DATE_LOCALES[language], options);
  }

  const { kind } = license;
  const date = formatDate(license.expiresAtMs);
  const validity = getLicenseValidity(license);
  if (validity === 'checkOverdue') {
    const values = { days: GRACE_DAYS, date: formatDate(license.checkedAtMs) };
    return {
      tone: 'warning',
      headline: t('license.checkOverdue'),
      explanation: t('license.checkOverdueMessage', values),
    };
  }
  if (validity === 'expired') {
    return {
      tone: 'danger',
      headline: t(`license.${kind}Expired`),
      explanation: t(`license.${kind}ExpiredMessage`, { date }),
    };
  }

  const daysLeft = t('license.daysLeft', { count: getDaysLeft(license) });
  const explanation = t(`license.${kind}ValidMessage`, { date });
  if (getExpiryNoticeTimeMs(license) !== null) {
    return { tone: 'warning', headline: daysLeft, explanation };
  }
  return kind === 'trial'
    ? { tone: 'primary', headline: daysLeft, explanation }
    : { tone: 'success', headline: t('license.active'), explanation };
}
