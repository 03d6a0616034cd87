import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { startOfDay } from 'date-fns/startOfDay';
import { useTranslation } from 'react-i18next';

import { DATE_LOCALES } from '@/i18n/language';
import { useServices } from '@/services/ServicesContext';
import { selectLanguage } from '@/store/slices/settingsSlice';

import { useAppSelector } from '../common/useAppStore';

/** Returns a function that names a day: "Today", "Yesterday", or its weekday and date. */
export function useFormatDay(): (isoTime: string) => string {
  const { t } = useTranslation();
  const { clock } = useServices();
  const language = useAppSelector(selectLanguage);
  // A selector runs after every fix and resume, so a mounted list notices the change of day.
  const todayMs = useAppSelector(() => startOfDay(clock.getTimeMs()).getTime());

  return (isoTime) => {
    const ageDays = differenceInCalendarDays(todayMs, isoTime);
    if (ageDays === 0) return t('saved.today');
    if (ageDays === 1) return t('saved.yesterday');
    return new Date(isoTime).toLocaleDateString(DATE_LOCALES[language], {
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      year: isSameYear(todayMs, isoTime) ? undefined : 'numeric',
    });
  };
}
