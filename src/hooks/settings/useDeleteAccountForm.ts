import { useTranslation } from 'react-i18next';

import type { AccountDeletionRequest } from '@/store/api/generatedApi';
import { deleteAccount } from '@/store/thunks/accountDeletionThunks';

import { useAppDispatch } from '../common/useAppStore';
import { createAccountDeletionSchema } from '../forms/accountSchemas';
import { type ApiForm, useApiForm } from '../forms/useApiForm';

export function useDeleteAccountForm(userId: string): ApiForm<AccountDeletionRequest> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return useApiForm({
    schema: createAccountDeletionSchema(t),
    defaultValues: { password: '' },
    errorFields: { wrong_password: 'password' },
    sendRequest: (request) => dispatch(deleteAccount(userId, request)),
  });
}
