import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TabScreen } from '@/components/ui/TabScreen';
import { UNIT_SYSTEMS } from '@/domain/text/units';
import { useSettings } from '@/hooks/settings/useSettings';
import { type Language, LANGUAGES } from '@/i18n/language';
import { THEME_MODES } from '@/storage/settingsStorage';

import { CoordinateFormatRow } from './CoordinateFormatRow';
import { LicenseRow } from './LicenseRow';
import { LookAheadRow } from './LookAheadRow';
import { ScreenOffLookAheadRow } from './ScreenOffLookAheadRow';

/** Not translated, so that users can find their language from any other. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', nb: 'Norsk bokmål' };

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, settings, handleChange, handleSignOut } = useSettings();
  return (
    <TabScreen title={t('settings.title')} subtitle={email}>
      <ScrollContent>
        <ListGroup>
          <LicenseRow />
        </ListGroup>

        <SectionLabel>{t('settings.positionSection')}</SectionLabel>
        <ListGroup>
          <CoordinateFormatRow
            value={settings.coordinateFormat}
            onChange={(coordinateFormat) => handleChange({ coordinateFormat })}
          />
          <ChoiceRow
            icon='speedometer-outline'
            title={t('settings.units')}
            caption={t('settings.unitsCaption')}
            choices={UNIT_SYSTEMS.map((value) => ({ value, label: t(`settings.${value}`) }))}
            value={settings.unitSystem}
            onChange={(unitSystem) => handleChange({ unitSystem })}
          />
          <SwitchRow
            icon='sunny-outline'
            title={t('settings.keepAwake')}
            caption={t('settings.keepAwakeCaption')}
            isOn={settings.isKeepAwakeEnabled}
            onChange={(isKeepAwakeEnabled) => handleChange({ isKeepAwakeEnabled })}
          />
        </ListGroup>

        <SectionLabel>{t('settings.roadDataSection')}</SectionLabel>
        <ListGroup>
          <LookAheadRow
            kilometers={settings.lookAheadKilometers}
            onChange={(lookAheadKilometers) => handleChange({ lookAheadKilometers })}
          />
          <ScreenOffLookAheadRow />
        </ListGroup>

        <SectionLabel>{t('settings.appearanceSection')}</SectionLabel>
        <ListGroup>
          <ChoiceRow
            icon='contrast-outline'
            title={t('settings.theme')}
            choices={THEME_MODES.map((value) => ({ value, label: t(`settings.${value}`) }))}
            value={settings.themeMode}
            onChange={(themeMode) => handleChange({ themeMode })}
          />
          <ChoiceRow
            icon='language-outline'
            title={t('settings.language')}
            choices={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
            value={settings.language}
            onChange={(language) => handleChange({ language })}
          />
        </ListGroup>

        <SectionLabel>{t('settings.accountSection')}</SectionLabel>
        <ListGroup>
          <ListRow
            icon='information-circle-outline'
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
          <ListRow
            icon='log-out-outline'
            title={t('settings.signOut')}
            trailing={false}
            onPress={handleSignOut}
          />
          <ListRow
            icon='trash-outline'
            tone='danger'
            title={t('deleteAccount.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
      </ScrollContent>
    </TabScreen>
  );
}
