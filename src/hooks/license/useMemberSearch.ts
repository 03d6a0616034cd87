import { useState } from 'react';

import type { Member } from '@/store/api/generatedApi';

/** The list shares a scroll view with other sections, and can have 10,000 members. */
const INITIAL_ROW_COUNT = 8;
const PAGE_ROW_COUNT = 40;

interface MemberSearch {
  canSearch: boolean;
  query: string;
  visibleMembers: Member[];
  hiddenCount: number;
  handleQueryChange(text: string): void;
  handleShowMore(): void;
}

export function useMemberSearch(members: Member[]): MemberSearch {
  const [query, setQuery] = useState('');
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  const normalizedQuery = query.trim().toLowerCase();
  const matches = members.filter(({ email }) => email.includes(normalizedQuery));
  return {
    canSearch: members.length > INITIAL_ROW_COUNT || query !== '',
    query,
    visibleMembers: matches.slice(0, rowLimit),
    hiddenCount: Math.max(0, matches.length - rowLimit),
    handleQueryChange: setQuery,
    handleShowMore: () => setRowLimit(rowLimit + PAGE_ROW_COUNT),
  };
}
