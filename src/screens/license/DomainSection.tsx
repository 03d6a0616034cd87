import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RowSpinner } from '@/components/ui/RowSpinner';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useOrganizationActions } from '@/hooks/license/useOrganizationActions';

function DomainRow({ domain }: { domain: string }): ReactElement {
  const { t } = useTranslation();
  const { isChanging, handleRemoveDomain } = useOrganizationActions();
  const removeButton = (
    <IconButton
      icon='trash-outline'
      color='textSecondary'
      label={t('domains.remove', { domain })}
      onPress={() => handleRemoveDomain(domain)}
    />
  );
  return (
    <ListRow
      icon='at'
      tone='success'
      title={domain}
      caption={t('domains.caption')}
      trailing={isChanging ? <RowSpinner /> : removeButton}
    />
  );
}

function AddDomainRow({ domain }: { domain: string }): ReactElement {
  const { t } = useTranslation();
  const { isChanging, handleAddDomain } = useOrganizationActions();
  return (
    <ListRow
      icon='add'
      title={t('domains.add', { domain })}
      caption={t('domains.addCaption')}
      trailing={isChanging && <RowSpinner />}
      onPress={() => handleAddDomain(domain)}
    />
  );
}

interface DomainSectionProps {
  domains: string[];
  /** The only domain that the server lets this administrator add, so it needs no text field. */
  ownDomain: string;
}

export function DomainSection({ domains, ownDomain }: DomainSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel>{t('domains.section')}</SectionLabel>
      <ListGroup>
        {domains.map((domain) => (
          <DomainRow key={domain} domain={domain} />
        ))}
        {!domains.includes(ownDomain) && <AddDomainRow domain={ownDomain} />}
      </ListGroup>
      <AppText variant='caption' color='textSecondary'>
        {t('domains.otherDomains')}
      </AppText>
    </>
  );
}
