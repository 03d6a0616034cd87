import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import type { SavedReference } from '@/domain/saved/savedReference';

interface Selection {
  selectedIds: ReadonlySet<string>;
  selectedReferences: SavedReference[];
  setSelected(ids: string[], isSelected: boolean): void;
}

/** A multiple selection among `references`, which Android's Back clears. */
export function useSelection(references: SavedReference[]): Selection {
  const isFocused = useIsFocused();
  const [selectedIds, setSelectedIds] = useState(new Set<string>());
  const selectedReferences = references.filter(({ id }) => selectedIds.has(id));
  const handlesBack = isFocused && selectedReferences.length > 0;

  useEffect(() => {
    if (!handlesBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setSelectedIds(new Set());
      return true;
    });
    return () => subscription.remove();
  }, [handlesBack]);

  function setSelected(ids: string[], isSelected: boolean): void {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      ids.forEach((id) => (isSelected ? nextIds.add(id) : nextIds.delete(id)));
      return nextIds;
    });
  }

  return { selectedIds, selectedReferences, setSelected };
}
