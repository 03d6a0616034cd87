import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getResultErrorCode } from '@/store/api/apiError';
import { useRequestPasswordLinkMutation } from '@/store/api/generatedApi';
import { selectLanguage } from '@/store/slices/settingsSlice';

import { useAppSelector } from '../common/useAppStore';
import { createEmailSchema } from '../forms/accountSchemas';
import { type ApiForm, useApiForm } from '../forms/useApiForm';

interface PasswordLink {
  form: ApiForm<{ email: string }>;
  /** The address of the latest request. */
  recipient: string;
  handleEdit(): void;
  handleBackToSignIn(): void;
}

export function usePasswordLink(initialEmail: string): PasswordLink {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useAppSelector(selectLanguage);
  const [requestPasswordLink, { originalArgs }] = useRequestPasswordLinkMutation();
  const form = useApiForm({
    schema: createEmailSchema(t),
    defaultValues: { email: initialEmail },
    errorFields: { invalid_email: 'email' },
    sendRequest: ({ email }) =>
      requestPasswordLink({ passwordLinkRequest: { email, language } }).then(getResultErrorCode),
  });
  const recipient = originalArgs?.passwordLinkRequest.email ?? '';

  return {
    form,
    recipient,
    handleEdit: () => form.reset({ email: recipient }),
    handleBackToSignIn: () => navigation.navigate('SignIn', { email: recipient }, { pop: true }),
  };
}
