import type { ReactElement } from 'react';

import { CountyRow } from '@/components/offline/CountyRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { CountyStatus } from '@/store/selectors/roadDataSelectors';

interface CountySectionProps {
  label: string;
  statuses: CountyStatus[];
}

export function CountySection({ label, statuses }: CountySectionProps): ReactElement | null {
  if (statuses.length === 0) return null;
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <ListGroup>
        {statuses.map((status) => (
          <CountyRow key={status.county.number} status={status} />
        ))}
      </ListGroup>
    </>
  );
}
