import { useState } from 'react';

import type { Member } from '@/store/api/generatedApi';

/** The list shares a scroll view with other sections, and can have 10,000 members. */
const INITIAL_ROW_COUNT = 8;
const PAGE_ROW_COUNT = 40;

interface MemberSearch {
  canSearch: boolean;
  searchText: string;
  visibleMembers: Member[];
  hiddenCount: number;
  handleSearch(text: string): void;
  handleShowMore(): void;
}

export function useMemberSearch(members: Member[]): MemberSearch {
  const [searchText, setSearchText] = useState('');
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  const query = searchText.trim().toLowerCase();
  const matches = members.filter(({ email }) => email.includes(query));
  return {
    canSearch: members.length > INITIAL_ROW_COUNT || searchText !== '',
    searchText,
    visibleMembers: matches.slice(0, rowLimit),
    hiddenCount: Math.max(0, matches.length - rowLimit),
    handleSearch: setSearchText,
    handleShowMore: () => setRowLimit(rowLimit + PAGE_ROW_COUNT),
  };
}
