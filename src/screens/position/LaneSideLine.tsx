import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { LaneSide, MeterDirection } from '@/domain/matching/roadMatch';

const DIRECTION_ICONS = { ascending: 'arrow-up-circle', descending: 'arrow-down-circle' } as const;

interface LaneSideLineProps {
  side: LaneSide | null;
  direction: MeterDirection | null;
  /** Leaves the direction to the icon, to make room for a chip. */
  isBrief: boolean;
}

export function LaneSideLine({ side, direction, isBrief }: LaneSideLineProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      {direction === null ? (
        <Icon name='remove-circle-outline' />
      ) : (
        <Icon name={DIRECTION_ICONS[direction]} color='primary' />
      )}
      <AppText
        variant='bodyStrong'
        color={side === null ? 'textSecondary' : 'text'}
        style={styles.text}
      >
        {t(side === null ? 'position.sideUnknown' : `road.${side}`)}
        {direction !== null && !isBrief && (
          <AppText variant='caption' color='textSecondary'>
            {' '}
            · {t(`position.${direction}`)}
          </AppText>
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
