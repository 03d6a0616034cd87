import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { joinDetails } from '@/domain/text/joinDetails';
import { describeLicense } from '@/formatters/describeLicense';
import { useAppSelector } from '@/hooks/common/useAppStore';
import { selectSession } from '@/store/slices/sessionSlice';
import { selectLanguage } from '@/store/slices/settingsSlice';

export function LicenseRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useAppSelector(selectLanguage);
  const license = useAppSelector(selectSession)?.license;
  if (license === undefined) return null;
  const { tone, headline } = describeLicense(license, t, language);
  return (
    <ListRow
      icon='key-outline'
      tone={tone}
      title={t('license.title')}
      caption={joinDetails([t(`license.${license.kind}`), headline])}
      onPress={() => navigation.navigate('License')}
    />
  );
}
