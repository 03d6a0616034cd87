import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormCard } from '@/components/forms/FormCard';
import { FormScrollContent } from '@/components/forms/FormScrollContent';
import { FormTextField } from '@/components/forms/FormTextField';
import { PASSWORD_INPUT_PROPS } from '@/components/forms/inputProps';
import { RequestErrorBanner } from '@/components/forms/RequestErrorBanner';
import { ExportAllButton } from '@/components/saved/ExportAllButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { PushedScreen } from '@/components/ui/PushedScreen';
import { useAppSelector } from '@/hooks/common/useAppStore';
import { useDeleteAccountForm } from '@/hooks/settings/useDeleteAccountForm';
import type { Account } from '@/storage/sessionStorage';
import { selectSavedReferenceCount } from '@/store/slices/savedSlice';
import { selectAccount } from '@/store/slices/sessionSlice';

function DeletionConsequences({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const referenceCount = useAppSelector(selectSavedReferenceCount);
  return (
    <>
      <ListGroup>
        <ListRow
          icon='person-outline'
          tone='neutral'
          title={account.email}
          caption={t('deleteAccount.accountCaption')}
        />
        {account.isAdmin && (
          <ListRow
            icon='shield-checkmark-outline'
            tone='neutral'
            title={t('deleteAccount.handOver')}
            caption={t('deleteAccount.handOverCaption')}
            onPress={() => navigation.navigate('License')}
          />
        )}
        {referenceCount > 0 && (
          <ListRow
            icon='bookmark-outline'
            tone='neutral'
            title={t('deleteAccount.references', { count: referenceCount })}
            caption={t('deleteAccount.referencesCaption')}
          />
        )}
      </ListGroup>
      {referenceCount > 0 && <ExportAllButton />}
    </>
  );
}

function DeletionForm({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const form = useDeleteAccountForm(userId);
  return (
    <FormCard>
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={form.control}
        name='password'
        label={t('deleteAccount.password')}
        isPassword
      />
      <RequestErrorBanner title={t('deleteAccount.failed')} error={form.requestError} />
      <Button
        variant='danger'
        label={t('deleteAccount.submit')}
        isBusy={form.isSubmitting}
        onPress={form.handleSubmit}
      />
    </FormCard>
  );
}

export function DeleteAccountScreen(): ReactElement | null {
  const { t } = useTranslation();
  const account = useAppSelector(selectAccount);
  if (account === null) return null;
  return (
    <PushedScreen title={t('deleteAccount.title')}>
      <FormScrollContent>
        <Banner tone='danger' icon='warning-outline' title={t('deleteAccount.warningTitle')} />
        <DeletionConsequences account={account} />
        <DeletionForm userId={account.id} />
      </FormScrollContent>
    </PushedScreen>
  );
}
