import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useScreenOffLookAhead } from '@/hooks/offline/useScreenOffLookAhead';

import { SwitchRow } from '../ui/SwitchRow';

export function ScreenOffLookAheadRow(): ReactElement {
  const { t } = useTranslation();
  const { isEnabled, setEnabled } = useScreenOffLookAhead();
  return (
    <SwitchRow
      icon='moon-outline'
      title={t('lookAhead.screenOffTitle')}
      caption={t('lookAhead.screenOffCaption')}
      isOn={isEnabled}
      onChange={setEnabled}
    />
  );
}
