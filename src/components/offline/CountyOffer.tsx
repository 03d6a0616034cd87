import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isUsable } from '@/domain/coverage/county';
import { formatBytes } from '@/domain/coverage/formatBytes';
import { useCountyActions } from '@/hooks/offline/useCountyActions';
import type { CountyStatus } from '@/store/roadDataSelectors';
import { SPACING } from '@/theme/metrics';

import { CountyRow } from './CountyRow';
import { Button } from '../ui/Button';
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
  const { downloadCounty } = useCountyActions(county);

  if (county.changeToken === null || isUsable(countyPackage)) return null;
  if (state !== 'none') {
    return (
      <ListGroup>
        <CountyRow status={status} />
      </ListGroup>
    );
  }
  const size = formatBytes(county.downloadBytes, i18n.language);
  return (
    <ListGroup>
      <ListRow
        icon='cloud-download-outline'
        title={t('countyOffer.title', { county: county.name })}
        caption={message}
      >
        <View style={styles.actions}>
          <Button
            variant='tonal'
            isCompact
            label={t('countyOffer.download', { size })}
            onPress={downloadCounty}
          />
          {onDismiss && (
            <Button variant='plain' isCompact label={t('countyOffer.notNow')} onPress={onDismiss} />
          )}
        </View>
      </ListRow>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginTop: SPACING.sm },
});
