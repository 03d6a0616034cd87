import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/brand/BrandMark';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { PushedScreen } from '@/components/ui/PushedScreen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAbout } from '@/hooks/settings/useAbout';
import { SPACING } from '@/theme/metrics';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { version, handleOpenDataLicense } = useAbout();
  return (
    <PushedScreen title={t('about.title')}>
      <ScrollContent>
        <View style={styles.header}>
          <BrandMark size={72} />
          <AppText role='heading' variant='pageTitle' style={styles.appName}>
            {t('about.appName')}
          </AppText>
          <AppText variant='label' color='textSecondary' selectable>
            {t('about.version', { version })}
          </AppText>
          <AppText color='textSecondary' isCentered style={styles.nameOrigin}>
            {t('about.nameOrigin')}
          </AppText>
        </View>
        <ListGroup>
          <ListRow
            icon='map-outline'
            title={t('about.roadData')}
            caption={t('about.roadDataCredit')}
          />
          <ListRow
            icon='document-text-outline'
            title={t('about.openDataLicense')}
            trailing={<Icon name='open-outline' size={18} />}
            onPress={handleOpenDataLicense}
          />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon='phone-portrait-outline'
            title={t('about.privacy')}
            caption={t('about.privacyCaption')}
          />
        </ListGroup>
      </ScrollContent>
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', padding: SPACING.lg },
  appName: { marginTop: SPACING.md },
  nameOrigin: { marginTop: SPACING.md },
});
