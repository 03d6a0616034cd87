import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ScreenState } from '@/components/ui/ScreenState';
import type { LocationAccess } from '@/services/location';
import { useServices } from '@/services/ServicesContext';

interface LocationAccessStateProps {
  access: Exclude<LocationAccess, 'granted' | 'undetermined'>;
}

export function LocationAccessState({ access }: LocationAccessStateProps): ReactElement {
  const { t } = useTranslation();
  const { location, system } = useServices();
  return (
    <ScreenState
      icon='location-outline'
      tone='warning'
      title={t(`locationAccess.${access}Title`)}
      message={t(`locationAccess.${access}Message`)}
    >
      <Button
        icon='settings-outline'
        label={t('common.openSettings')}
        onPress={access === 'servicesDisabled' ? location.openServiceSettings : system.openSettings}
      />
    </ScreenState>
  );
}
