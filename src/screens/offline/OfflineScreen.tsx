import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ScreenState } from '@/components/ui/ScreenState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TabScreen } from '@/components/ui/TabScreen';
import { formatBytes } from '@/domain/text/formatBytes';
import { joinDetails } from '@/domain/text/joinDetails';
import { useOfflineScreen } from '@/hooks/offline/useOfflineScreen';

import { CountySection } from './CountySection';

export function OfflineScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const {
    storedCounties,
    availableCounties,
    usedBytes,
    freeBytes,
    isOnline,
    isRefreshing,
    handleRefresh,
  } = useOfflineScreen();
  const title = t('offlineAreas.title');
  const subtitle = joinDetails([
    t('offlineAreas.used', { size: formatBytes(usedBytes, i18n.language) }),
    t('offlineAreas.free', { size: formatBytes(freeBytes, i18n.language) }),
  ]);

  if (storedCounties.length + availableCounties.length === 0) {
    return (
      <TabScreen title={title} subtitle={subtitle}>
        {isOnline ? (
          <ScreenState title={t('offlineAreas.loading')} />
        ) : (
          <ScreenState
            icon='cloud-offline-outline'
            title={t('offlineAreas.offlineTitle')}
            message={t('offlineAreas.unavailableMessage')}
          >
            <Button
              isCompact
              label={t('common.retry')}
              isBusy={isRefreshing}
              onPress={handleRefresh}
            />
          </ScreenState>
        )}
      </TabScreen>
    );
  }

  return (
    <TabScreen title={title} subtitle={subtitle}>
      <ScrollContent
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} />}
      >
        {!isOnline && (
          <Banner
            tone='warning'
            icon='cloud-offline-outline'
            title={t('offlineAreas.offlineTitle')}
            message={t('offlineAreas.offlineMessage')}
          />
        )}
        {isOnline && storedCounties.length === 0 && (
          <Banner
            tone='primary'
            icon='cloud-download-outline'
            title={t('offlineAreas.introTitle')}
            message={t('offlineAreas.introMessage')}
          />
        )}
        <CountySection label={t('offlineAreas.onPhone')} statuses={storedCounties} />
        <CountySection label={t('offlineAreas.notDownloaded')} statuses={availableCounties} />
        <AppText variant='caption' color='textSecondary' isCentered>
          {t('offlineAreas.footnote')}
        </AppText>
      </ScrollContent>
    </TabScreen>
  );
}
