import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ScreenState } from '@/components/ui/ScreenState';
import { SearchField } from '@/components/ui/SearchField';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TabScreen } from '@/components/ui/TabScreen';
import type { SavedReference } from '@/domain/saved/savedReference';
import { formatCounts } from '@/formatters/formatCounts';
import { useFormatDay } from '@/hooks/saved/useFormatDay';
import { useSavedList } from '@/hooks/saved/useSavedList';
import { SPACING } from '@/theme/metrics';

import { SavedRow } from './SavedRow';
import { SelectionActions } from './SelectionActions';

function getSubtitle(references: SavedReference[], selectedCount: number, t: TFunction): string {
  if (selectedCount === 0) return formatCounts(references, t);
  return t('saved.selectedCount', { selected: selectedCount, total: references.length });
}

export function SavedList(): ReactElement {
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const list = useSavedList();
  const hasMatches = list.sections.length > 0;
  return (
    <TabScreen
      title={t('saved.title')}
      subtitle={getSubtitle(list.references, list.selectedReferences.length, t)}
      headerAction={
        <Button
          variant='tonal'
          isCompact
          label={t(list.areAllMatchesSelected ? 'saved.selectNone' : 'saved.selectAll')}
          isDisabled={!hasMatches}
          onPress={list.handleToggleAll}
        />
      }
    >
      <View style={styles.search}>
        <SearchField
          label={t('saved.search')}
          value={list.query}
          onChangeText={list.handleQueryChange}
        />
      </View>
      {hasMatches ? (
        <SectionList
          sections={list.sections}
          keyExtractor={({ id }) => id}
          renderSectionHeader={({ section }) => (
            <View style={styles.sectionHeader}>
              <SectionLabel>{formatDay(section.key)}</SectionLabel>
            </View>
          )}
          renderItem={({ item }) => (
            <SavedRow
              reference={item}
              isSelected={list.selectedIds.has(item.id)}
              onPress={list.handlePress}
              onToggle={list.handleToggle}
            />
          )}
          stickySectionHeadersEnabled={false}
          keyboardDismissMode='on-drag'
          keyboardShouldPersistTaps='handled'
          contentContainerStyle={styles.list}
        />
      ) : (
        <ScreenState
          icon='search-outline'
          title={t('saved.noMatchesTitle')}
          message={t('saved.noMatchesMessage')}
        />
      )}
      <SelectionActions references={list.selectedReferences} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  list: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  sectionHeader: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
