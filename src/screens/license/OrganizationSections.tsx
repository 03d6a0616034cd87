import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RowSpinner } from '@/components/ui/RowSpinner';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { getEmailDomain } from '@/domain/license/emailDomain';
import { formatApiError } from '@/formatters/formatApiError';
import type { Account } from '@/storage/sessionStorage';
import { getApiErrorCode } from '@/store/api/apiError';
import { useGetSeatsQuery } from '@/store/api/seatsApi';

import { DomainSection } from './DomainSection';
import { MemberList } from './MemberList';
import { SeatsCard } from './SeatsCard';

/** The administrator's part of the License screen. */
export function OrganizationSections({ account }: { account: Account }): ReactElement | null {
  const { t } = useTranslation();
  const { data: organization, error, isFetching, refetch } = useGetSeatsQuery();
  const errorCode = error && getApiErrorCode(error);
  // The license check that this error starts will unmount the component.
  if (errorCode === 'not_administrator') return null;
  return (
    <>
      <SectionLabel>{t('seats.section')}</SectionLabel>
      {organization === undefined && isFetching && (
        <ListGroup>
          <ListRow icon='people-outline' title={t('seats.loading')} trailing={<RowSpinner />} />
        </ListGroup>
      )}
      {errorCode !== undefined && !isFetching && (
        <Banner
          tone='warning'
          icon='cloud-offline-outline'
          title={t('seats.loadFailed')}
          message={formatApiError(errorCode, t)}
          action={
            <IconButton
              icon='refresh'
              color='warning'
              label={t('common.retry')}
              onPress={refetch}
            />
          }
        />
      )}
      {organization && (
        <>
          <SeatsCard usedCount={organization.members.length} seatCount={organization.seats} />
          <MemberList members={organization.members} userId={account.id} />
          <DomainSection domains={organization.domains} ownDomain={getEmailDomain(account.email)} />
        </>
      )}
    </>
  );
}
