import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { LoginRequest } from '@/store/api/generatedApi';
import { selectRejectedEmail } from '@/store/slices/sessionSlice';
import { signIn } from '@/store/thunks/sessionThunks';

import { useAppDispatch, useAppSelector } from '../common/useAppStore';
import { createSignInSchema } from '../forms/accountSchemas';
import { type ApiForm, useApiForm } from '../forms/useApiForm';

interface SignIn {
  form: ApiForm<LoginRequest>;
  wasTokenRejected: boolean;
  handleOpenPasswordLink(purpose: ReactNavigation.RootParamList['PasswordLink']['purpose']): void;
}

/** `linkEmail` is the address that a password link was just sent to. */
export function useSignIn(linkEmail: string | undefined): SignIn {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const rejectedEmail = useAppSelector(selectRejectedEmail);
  const form = useApiForm({
    schema: createSignInSchema(t),
    defaultValues: { email: rejectedEmail ?? '', password: '' },
    errorFields: { invalid_email: 'email', invalid_credentials: 'password' },
    sendRequest: (login) => dispatch(signIn(login)),
  });

  const { reset } = form;
  useEffect(() => {
    if (linkEmail !== undefined) reset({ email: linkEmail, password: '' });
  }, [linkEmail, reset]);

  return {
    form,
    wasTokenRejected: rejectedEmail !== null,
    handleOpenPasswordLink: (purpose) =>
      navigation.navigate('PasswordLink', { purpose, email: form.getValues('email') }),
  };
}
