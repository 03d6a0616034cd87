import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ScreenState } from '@/components/ui/ScreenState';
import { TabScreen } from '@/components/ui/TabScreen';
import { useAppDispatch, useAppSelector } from '@/hooks/common/useAppStore';
import { selectSavedReferenceCount, selectSavedStatus } from '@/store/slices/savedSlice';
import { selectHasAccess } from '@/store/slices/sessionSlice';
import { loadSavedRecords } from '@/store/thunks/savedThunks';

import { SavedList } from './SavedList';

function EmptyState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasAccess = useAppSelector(selectHasAccess);
  return (
    <ScreenState
      icon='bookmark-outline'
      title={t('saved.emptyTitle')}
      message={t(hasAccess ? 'saved.emptyMessage' : 'saved.emptyLockedMessage')}
    >
      {hasAccess && (
        <Button
          isCompact
          label={t('saved.openPosition')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Position' })}
        />
      )}
    </ScreenState>
  );
}

function FailedState(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ScreenState
      icon='alert-circle-outline'
      tone='danger'
      title={t('saved.loadFailedTitle')}
      message={t('saved.failureMessage')}
    >
      <Button isCompact label={t('common.retry')} onPress={() => dispatch(loadSavedRecords())} />
    </ScreenState>
  );
}

export function SavedScreen(): ReactElement {
  const { t } = useTranslation();
  const status = useAppSelector(selectSavedStatus);
  const hasReferences = useAppSelector((state) => selectSavedReferenceCount(state) > 0);
  if (status === 'ready' && hasReferences) return <SavedList />;
  return (
    <TabScreen title={t('saved.title')}>
      {status === 'loading' && <ScreenState title={t('saved.loadingTitle')} />}
      {status === 'failed' && <FailedState />}
      {status === 'ready' && <EmptyState />}
    </TabScreen>
  );
}
