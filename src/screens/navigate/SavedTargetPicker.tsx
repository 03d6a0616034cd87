import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ScreenState } from '@/components/ui/ScreenState';
import { SearchField } from '@/components/ui/SearchField';
import { SelectableCard } from '@/components/ui/SelectableCard';
import { createSavedTarget } from '@/domain/routing/target';
import type { SavedReference } from '@/domain/saved/savedReference';
import { searchReferences } from '@/domain/saved/searchReferences';
import { formatTimestamp } from '@/domain/text/formatTimestamp';
import { useAppSelector } from '@/hooks/common/useAppStore';
import { selectSavedReferences } from '@/store/slices/savedSlice';
import { SPACING } from '@/theme/metrics';

import { TargetSummary } from './TargetSummary';

interface SavedTargetPickerProps {
  onChoose(reference: SavedReference): void;
  onClose(): void;
}

export function SavedTargetPicker({ onChoose, onClose }: SavedTargetPickerProps): ReactElement {
  const { t } = useTranslation();
  const references = useAppSelector(selectSavedReferences);
  const [query, setQuery] = useState('');
  const matches = searchReferences(references, query);
  const emptyKey = references.length === 0 ? 'noSaved' : 'noMatch';

  function renderReference({ item }: { item: SavedReference }): ReactElement {
    function handlePress(): void {
      onChoose(item);
      onClose();
    }
    return (
      <SelectableCard onPress={handlePress}>
        <TargetSummary target={createSavedTarget(item)} caption={formatTimestamp(item.createdAt)} />
      </SelectableCard>
    );
  }

  return (
    <>
      <View style={styles.header}>
        <View style={styles.search}>
          <SearchField label={t('pointForm.searchSaved')} value={query} onChangeText={setQuery} />
        </View>
        <IconButton variant='square' icon='close' label={t('common.close')} onPress={onClose} />
      </View>
      {matches.length === 0 ? (
        <ScreenState
          icon={references.length === 0 ? 'bookmark-outline' : 'search-outline'}
          title={t(`pointForm.${emptyKey}Title`)}
          message={t(`pointForm.${emptyKey}Message`)}
        />
      ) : (
        <FlatList
          data={matches}
          renderItem={renderReference}
          keyboardShouldPersistTaps='handled'
          contentContainerStyle={styles.list}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  search: { flex: 1 },
  list: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xxl,
  },
});
