import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';

import { groupByDay } from '@/domain/saved/groupByDay';
import type { SavedReference } from '@/domain/saved/savedReference';
import { searchReferences } from '@/domain/saved/searchReferences';
import { selectSavedReferences } from '@/store/slices/savedSlice';

import { useSelection } from './useSelection';
import { useAppSelector } from '../common/useAppStore';

interface SavedList {
  references: SavedReference[];
  /** The references that match `query`. A section's key is the start of its day. */
  sections: { key: string; data: SavedReference[] }[];
  query: string;
  selectedIds: ReadonlySet<string>;
  selectedReferences: SavedReference[];
  areAllMatchesSelected: boolean;
  handleQueryChange(query: string): void;
  handlePress(id: string, isSelected: boolean): void;
  handleToggle(id: string, isSelected: boolean): void;
  handleToggleAll(): void;
}

export function useSavedList(): SavedList {
  const navigation = useNavigation();
  const references = useAppSelector(selectSavedReferences);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const { selectedIds, selectedReferences, setSelected } = useSelection(references);

  const matches = searchReferences(references, deferredQuery);
  const matchIds = matches.map(({ id }) => id);
  const sections = groupByDay(matches).map((group) => ({
    key: group.dayStart,
    data: group.references,
  }));
  const areAllMatchesSelected = matchIds.length > 0 && matchIds.every((id) => selectedIds.has(id));
  const isSelecting = selectedReferences.length > 0;

  function handleToggle(id: string, isSelected: boolean): void {
    setSelected([id], !isSelected);
  }

  function handlePress(id: string, isSelected: boolean): void {
    if (isSelecting) handleToggle(id, isSelected);
    else navigation.navigate('SavedDetail', { referenceId: id });
  }

  return {
    references,
    sections,
    query,
    selectedIds,
    selectedReferences,
    areAllMatchesSelected,
    handleQueryChange: setQuery,
    handlePress,
    handleToggle,
    handleToggleAll: () => setSelected(matchIds, !areAllMatchesSelected),
  };
}
