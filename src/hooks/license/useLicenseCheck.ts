import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatApiError } from '@/formatters/formatApiError';
import { selectIsForeground } from '@/store/slices/systemSlice';
import { checkLicense } from '@/store/thunks/sessionThunks';

import { showToast } from '../common/showToast';
import { useAppDispatch, useAppSelector } from '../common/useAppStore';

interface ManualLicenseCheck {
  isChecking: boolean;
  handleCheck(): void;
}

/** Checks whenever the screen becomes visible. After a failure, the stored license stays shown. */
export function useAutomaticLicenseCheck(): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  useEffect(() => {
    if (isFocused && isForeground) void dispatch(checkLicense());
  }, [dispatch, isFocused, isForeground]);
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
