import { startOfDay } from 'date-fns/startOfDay';

import type { SavedReference } from './savedReference';

interface DayGroup {
  /** Midnight in the phone's time zone, in ISO 8601. */
  dayStart: string;
  references: SavedReference[];
}

/** `references` must be sorted newest first. */
export function groupByDay(references: SavedReference[]): DayGroup[] {
  const groups: DayGroup[] = [];
  let group: DayGroup | undefined;
  for (const reference of references) {
    if (group === undefined || reference.createdAt < group.dayStart) {
      group = { dayStart: startOfDay(reference.createdAt).toISOString(), references: [] };
      groups.push(group);
    }
    group.references.push(reference);
  }
  return groups;
}
