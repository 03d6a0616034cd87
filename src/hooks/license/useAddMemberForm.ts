import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getResultErrorCode } from '@/store/api/apiError';
import { useAddSeatMutation } from '@/store/api/seatsApi';
import { selectLanguage } from '@/store/slices/settingsSlice';

import { showToast } from '../common/showToast';
import { useAppSelector } from '../common/useAppStore';
import { createEmailSchema } from '../forms/accountSchemas';
import { type ApiForm, useApiForm } from '../forms/useApiForm';

export function useAddMemberForm(): ApiForm<{ email: string }> {
  const { t } = useTranslation();
  const language = useAppSelector(selectLanguage);
  const [addSeat] = useAddSeatMutation();
  const form = useApiForm({
    schema: createEmailSchema(t),
    defaultValues: { email: '' },
    errorFields: {
      invalid_email: 'email',
      already_member: 'email',
      member_of_other_organization: 'email',
      seat_limit_reached: 'email',
    },
    async sendRequest({ email }) {
      const errorCode = getResultErrorCode(await addSeat({ seatRequest: { email, language } }));
      if (errorCode === null)
        showToast({ tone: 'success', title: t('seats.added'), message: email });
      return errorCode;
    },
  });

  // A reset inside the submit handler would be overwritten by the form's own state update.
  const { isSent, reset } = form;
  useEffect(() => {
    if (isSent) reset();
  }, [isSent, reset]);

  return form;
}
