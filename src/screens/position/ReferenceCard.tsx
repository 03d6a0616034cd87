import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoadPlate } from '@/components/reference/RoadPlate';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { useAppDispatch } from '@/hooks/common/useAppStore';
import { useCopyText } from '@/hooks/common/useCopyText';
import { useReferenceCard } from '@/hooks/position/useReferenceCard';
import { roadReleased } from '@/store/slices/positionSlice';
import { createStylesHook } from '@/theme/createStylesHook';
import { SPACING } from '@/theme/metrics';

import { LaneSideLine } from './LaneSideLine';
import { NoReferenceCard } from './NoReferenceCard';
import { ReferenceFigure } from './ReferenceFigure';

export function ReferenceCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const copyText = useCopyText();
  const content = useReferenceCard();
  if (content === null) return <NoReferenceCard />;

  const { link, prefix, meter, spokenText, copiedText, side, direction, isPinned, qualifier } =
    content;
  return (
    <Card style={[styles.card, isPinned && styles.pinned]}>
      <View style={styles.header}>
        <RoadPlate road={link} />
        <View accessible style={styles.names}>
          <AppText variant='bodyStrong' numberOfLines={1} style={styles.roadName}>
            {content.roadName}
          </AppText>
          {content.municipalityName !== null && (
            <AppText variant='bodyStrong' numberOfLines={1} style={styles.municipalityName}>
              · {content.municipalityName}
            </AppText>
          )}
        </View>
        <IconButton
          icon='copy-outline'
          color='textSecondary'
          label={t('road.copy')}
          isDisabled={copiedText === ''}
          onPress={() => copyText(copiedText, t('road.copied'))}
        />
      </View>
      <ReferenceFigure
        prefix={prefix}
        meter={meter}
        spokenText={spokenText}
        qualifier={qualifier}
      />
      <View style={styles.footer}>
        <View style={styles.details}>
          <LaneSideLine
            side={side}
            direction={direction}
            isBrief={isPinned || qualifier !== null}
          />
          {qualifier !== null && (
            <Chip icon='alert-circle' tone='warning' label={qualifier} isTabular />
          )}
          {isPinned && <Chip icon='pin' tone='warning' label={t('override.pinned')} />}
        </View>
        {isPinned && (
          <Button
            variant='tonal'
            isCompact
            label={t('override.release')}
            onPress={() => dispatch(roadReleased())}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  pinned: { borderColor: palette.warning, boxShadow: `0 0 0 1px ${palette.warning}` },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  names: { flex: 1, flexDirection: 'row', gap: SPACING.xs, marginLeft: SPACING.md },
  roadName: { flexShrink: 1 },
  municipalityName: { flexShrink: 0, maxWidth: '60%' },
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  details: {
    flex: 1,
    minHeight: 28,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
}));
