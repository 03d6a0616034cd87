import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScrollContent } from '@/components/forms/FormScrollContent';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { PushedScreen } from '@/components/ui/PushedScreen';
import { ScreenState } from '@/components/ui/ScreenState';
import { TabScreen } from '@/components/ui/TabScreen';
import { useAppSelector } from '@/hooks/common/useAppStore';
import { useAutomaticLicenseCheck, useManualLicenseCheck } from '@/hooks/license/useLicenseCheck';
import { selectIsLockUnchecked, selectSession } from '@/store/slices/sessionSlice';

import { LicenseCard } from './LicenseCard';
import { OrganizationSections } from './OrganizationSections';
import { QuoteSection } from './QuoteSection';

function LicenseContent(): ReactElement | null {
  const { t } = useTranslation();
  const session = useAppSelector(selectSession);
  useAutomaticLicenseCheck();
  if (session === null) return null;
  const { account, license } = session;
  return (
    <FormScrollContent>
      <LicenseCard license={license} organizationName={account.organizationName} />
      {account.isDomainSeatUnavailable && (
        <Banner
          tone='warning'
          icon='people-outline'
          title={t('license.noFreeSeatTitle')}
          message={t('license.noFreeSeatMessage')}
        />
      )}
      {account.isAdmin && <OrganizationSections account={account} />}
      <QuoteSection account={account} />
    </FormScrollContent>
  );
}

export function LicenseScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <PushedScreen title={t('license.title')}>
      <LicenseContent />
    </PushedScreen>
  );
}

/** The centre tab while the app is locked. */
export function LockedLicenseScreen(): ReactElement {
  const { t } = useTranslation();
  const { isChecking, handleCheck } = useManualLicenseCheck();
  const isLockUnchecked = useAppSelector(selectIsLockUnchecked);
  if (isLockUnchecked) {
    return (
      <TabScreen title={t('license.title')}>
        <ScreenState title={t('license.checking')} />
      </TabScreen>
    );
  }

  const checkButton = (
    <Button
      variant='tonal'
      isCompact
      label={t('license.checkAgain')}
      isBusy={isChecking}
      onPress={handleCheck}
    />
  );
  return (
    <TabScreen title={t('license.title')} headerAction={checkButton}>
      <LicenseContent />
    </TabScreen>
  );
}
