import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { ProgressBar } from '@/components/ui/ProgressBar';
import {
  getDaysLeft,
  getLicenseValidity,
  type License,
  TRIAL_DAYS,
} from '@/domain/license/license';
import { describeLicense } from '@/formatters/describeLicense';
import { useAppSelector } from '@/hooks/common/useAppStore';
import { selectLanguage } from '@/store/slices/settingsSlice';
import { SPACING } from '@/theme/metrics';
import { TONES } from '@/theme/palettes';

const MAX_DISPLAY_FONT_SCALE = 1.2;
const KIND_ICONS: Record<License['kind'], IconName> = { trial: 'time', site: 'shield-checkmark' };

interface LicenseCardProps {
  license: License;
  organizationName: string | null;
}

export function LicenseCard({ license, organizationName }: LicenseCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useAppSelector(selectLanguage);
  const { tone, headline, explanation } = describeLicense(license, t, language);
  const { kind } = license;
  const isLocked = getLicenseValidity(license) !== 'valid';

  const validHeader = (
    <>
      <View style={styles.row}>
        <Chip tone={tone} icon={KIND_ICONS[kind]} label={t(`license.${kind}`)} />
      </View>
      <AppText role='heading' variant='display' maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
        {headline}
      </AppText>
    </>
  );
  const lockedHeader = (
    <View style={styles.row}>
      <IconCircle name='lock-closed-outline' tone={tone} size={40} />
      <AppText role='heading' variant='title' style={styles.lockedHeadline}>
        {headline}
      </AppText>
    </View>
  );

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        {isLocked ? lockedHeader : validHeader}
        {kind === 'site' && <AppText variant='heading'>{organizationName}</AppText>}
        <AppText color='textSecondary'>{explanation}</AppText>
      </View>
      {kind === 'trial' && !isLocked && (
        <ProgressBar
          fraction={Math.min(1, getDaysLeft(license) / TRIAL_DAYS)}
          label={headline}
          color={TONES[tone].foreground}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  summary: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.xs },
  lockedHeadline: { flex: 1 },
});
