import type { TFunction } from 'i18next';

import type { ApiErrorCode } from '@/store/api/apiError';

/** Codes that the user cannot act on share the general message. */
export function formatApiError(errorCode: ApiErrorCode, t: TFunction): string {
  return t(`apiError.${errorCode}`, { defaultValue: t('apiError.internal_error') });
}
