import type { SerializedError } from '@reduxjs/toolkit';
import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';

import type { ErrorBody } from './generatedApi';

/** `unreachable` is no connection, a timeout, or a response from a proxy or a captive portal. */
export type ApiErrorCode = ErrorBody['code'] | 'unreachable';

export interface ApiError {
  apiErrorCode: ApiErrorCode;
}

export function convertFetchError(error: FetchBaseQueryError): ApiError {
  const body = typeof error.status === 'number' ? (error.data as Partial<ErrorBody> | null) : null;
  return { apiErrorCode: body?.code ?? 'unreachable' };
}

/** RTK Query reports an aborted request or a thrown exception as a `SerializedError`. */
export function getApiErrorCode(error: ApiError | SerializedError): ApiErrorCode {
  if ('apiErrorCode' in error) return error.apiErrorCode;
  return error.name === 'AbortError' ? 'unreachable' : 'internal_error';
}

export interface MutationResult {
  error?: ApiError | SerializedError;
}

/** Null if the mutation succeeded. */
export function getResultErrorCode({ error }: MutationResult): ApiErrorCode | null {
  return error === undefined ? null : getApiErrorCode(error);
}
