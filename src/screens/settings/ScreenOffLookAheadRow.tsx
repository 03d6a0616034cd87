import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { useScreenOffLookAhead } from '@/hooks/settings/useScreenOffLookAhead';

export function ScreenOffLookAheadRow(): ReactElement {
  const { t } = useTranslation();
  const { isEnabled, handleChange } = useScreenOffLookAhead();
  return (
    <SwitchRow
      icon='moon-outline'
      title={t('lookAhead.screenOffTitle')}
      caption={t('lookAhead.screenOffCaption')}
      isOn={isEnabled}
      onChange={handleChange}
    />
  );
}
