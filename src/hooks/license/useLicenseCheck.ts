import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatApiError } from '@/formatters/formatApiError';
import { checkLicense } from '@/store/thunks/sessionThunks';

import { showToast } from '../common/showToast';
import { useAppDispatch } from '../common/useAppStore';
import { useIsVisible } from '../common/useIsVisible';

interface ManualLicenseCheck {
  isChecking: boolean;
  handleCheck(): void;
}

/** Checks whenever the screen becomes visible. After a failure, the stored license stays shown. */
export function useAutomaticLicenseCheck(): void {
  const dispatch = useAppDispatch();
  const isVisible = useIsVisible();
  useEffect(() => {
    if (isVisible) void dispatch(checkLicense());
  }, [dispatch, isVisible]);
}

export function useManualLicenseCheck(): ManualLicenseCheck {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isChecking, setIsChecking] = useState(false);

  async function handleCheck(): Promise<void> {
    setIsChecking(true);
    const errorCode = await dispatch(checkLicense());
    setIsChecking(false);
    showToast(
      errorCode === null
        ? { tone: 'primary', title: t('license.checked') }
        : {
            tone: 'danger',
            title: t('license.checkFailed'),
            message: formatApiError(errorCode, t),
          },
    );
  }

  return { isChecking, handleCheck };
}
