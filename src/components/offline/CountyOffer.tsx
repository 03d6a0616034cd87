import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isUsable } from '@/domain/coverage/county';
import { formatBytes } from '@/domain/text/formatBytes';
import { joinDetails } from '@/domain/text/joinDetails';
import { useCountyActions } from '@/hooks/offline/useCountyActions';
import type { CountyStatus } from '@/store/selectors/roadDataSelectors';
import { SPACING } from '@/theme/metrics';

import { CountyRow } from './CountyRow';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface CountyOfferProps {
  status: CountyStatus;
  /** Why the county is offered. */
  message: string;
  onDismiss?(): void;
}

/** Offers a county, then shows the progress of its download, then nothing. */
export function CountyOffer({ status, message, onDismiss }: CountyOfferProps): ReactElement | null {
  const { t, i18n } = useTranslation();
  const { county, countyPackage, state } = status;
  const { handleDownload } = useCountyActions(county);

  if (county.changeToken === null || isUsable(countyPackage)) return null;
  if (state !== 'none') {
    return (
      <ListGroup>
        <CountyRow status={status} />
      </ListGroup>
    );
  }
  const actions = (
    <View style={styles.actions}>
      <IconButton
        icon='cloud-download-outline'
        color='primary'
        label={t('county.downloadLabel', { county: county.name })}
        onPress={handleDownload}
      />
      {onDismiss && (
        <IconButton
          icon='close'
          color='textSecondary'
          label={t('countyOffer.notNow')}
          onPress={onDismiss}
        />
      )}
    </View>
  );
  return (
    <ListGroup>
      <ListRow
        icon='map-outline'
        title={t('countyOffer.title', { county: county.name })}
        caption={joinDetails([formatBytes(county.downloadBytes, i18n.language), message])}
        trailing={actions}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  // The buttons' own padding replaces part of the row's.
  actions: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
});
