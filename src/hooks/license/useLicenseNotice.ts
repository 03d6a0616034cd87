import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { getDaysLeft, getExpiryNoticeTimeMs } from '@/domain/license/license';
import type { Session } from '@/storage/sessionStorage';
import { licenseNoticeDismissed, selectSession } from '@/store/slices/sessionSlice';

import { useAppDispatch, useAppSelector } from '../common/useAppStore';

interface NoticeContent {
  id: string;
  title: string;
}

interface LicenseNotice {
  title: string;
  handleOpen(): void;
  handleDismiss(): void;
}

function listNotices(t: TFunction, { account, license }: Session): NoticeContent[] {
  const notices: NoticeContent[] = [];
  const noticeTimeMs = getExpiryNoticeTimeMs(license);
  if (noticeTimeMs !== null) {
    const title = t(`license.${license.kind}Notice`, { count: getDaysLeft(license) });
    notices.push({ id: `expiry-${noticeTimeMs}`, title });
  }
  if (account.isDomainSeatUnavailable) {
    notices.push({ id: 'noFreeSeat', title: t('license.noFreeSeatTitle') });
  }
  return notices;
}

/** The most urgent notice that the user has not dismissed. */
export function useLicenseNotice(): LicenseNotice | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const session = useAppSelector(selectSession);
  if (session === null) return null;

  const notice = listNotices(t, session).find(({ id }) => !session.dismissedNoticeIds.includes(id));
  if (notice === undefined) return null;
  return {
    title: notice.title,
    handleOpen: () => navigation.navigate('License'),
    handleDismiss: () => dispatch(licenseNoticeDismissed(notice.id)),
  };
}
