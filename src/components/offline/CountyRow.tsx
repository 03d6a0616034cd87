import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CountyState } from '@/domain/coverage/county';
import { joinDetails } from '@/domain/text/joinDetails';
import { describeCounty } from '@/formatters/describeCounty';
import { useAppSelector } from '@/hooks/common/useAppStore';
import { type CountyStatus, selectCurrentCountyNumber } from '@/store/selectors/roadDataSelectors';
import { SPACING } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';

import { CountyControl } from './CountyControl';
import { CountyMenu } from './CountyMenu';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';

const APPEARANCES: Record<CountyState, { icon: IconName; tone: Tone }> = {
  none: { icon: 'map-outline', tone: 'neutral' },
  downloading: { icon: 'arrow-down', tone: 'primary' },
  ready: { icon: 'checkmark', tone: 'success' },
  stale: { icon: 'refresh', tone: 'warning' },
  error: { icon: 'alert', tone: 'danger' },
  deleting: { icon: 'trash-outline', tone: 'neutral' },
};

const STATES_WITH_MENU: CountyState[] = ['ready', 'stale', 'error'];

/** A county with its state, its size and the actions that the state allows. */
export function CountyRow({ status }: { status: CountyStatus }): ReactElement {
  const { t, i18n } = useTranslation();
  const { county, state, countyPackage, activity } = status;
  const isCurrent = useAppSelector(selectCurrentCountyNumber) === county.number;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasMenu = STATES_WITH_MENU.includes(state);
  const details = describeCounty(status, t, i18n.language);

  // The control is beside the pressable row, because a screen reader cannot reach a nested button.
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          {...APPEARANCES[state]}
          title={county.name}
          caption={joinDetails([...details, isCurrent && t('county.youAreHere')])}
          trailing={false}
          onPress={hasMenu ? () => setIsMenuOpen(true) : undefined}
        >
          {state === 'downloading' && (
            <View style={styles.progress}>
              <ProgressBar
                fraction={(countyPackage?.progress ?? 0) / 100}
                label={t('county.progressLabel', { county: county.name })}
              />
            </View>
          )}
          {activity?.kind === 'failed' && (
            <AppText variant='caption' color='danger'>
              {t(`syncFailure.${activity.failure}`)}
            </AppText>
          )}
        </ListRow>
      </View>
      <CountyControl status={status} onOpenMenu={() => setIsMenuOpen(true)} />
      {countyPackage && (
        <CountyMenu status={status} isOpen={isMenuOpen} onDismiss={() => setIsMenuOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  summary: { flex: 1, marginRight: -SPACING.sm },
  progress: { marginTop: SPACING.xs },
});
