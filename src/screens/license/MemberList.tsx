import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { useMemberSearch } from '@/hooks/license/useMemberSearch';
import type { Member } from '@/store/api/generatedApi';

import { MemberRow } from './MemberRow';

interface MemberListProps {
  members: Member[];
  userId: string;
}

export function MemberList({ members, userId }: MemberListProps): ReactElement {
  const { t } = useTranslation();
  const { canSearch, query, visibleMembers, hiddenCount, handleQueryChange, handleShowMore } =
    useMemberSearch(members);
  return (
    <>
      {canSearch && (
        <SearchField label={t('seats.search')} value={query} onChangeText={handleQueryChange} />
      )}
      <ListGroup>
        {visibleMembers.map((member) => (
          <MemberRow key={member.id} member={member} isCurrentUser={member.id === userId} />
        ))}
        {visibleMembers.length === 0 && (
          <ListRow icon='search-outline' tone='neutral' title={t('seats.noMatch')} />
        )}
        {hiddenCount > 0 && (
          <Button
            variant='plain'
            isCompact
            label={t('seats.showMore', { count: hiddenCount })}
            onPress={handleShowMore}
          />
        )}
      </ListGroup>
    </>
  );
}
