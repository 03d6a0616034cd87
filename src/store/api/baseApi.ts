import {
  type BaseQueryApi,
  type BaseQueryFn,
  createApi,
  type FetchArgs,
  fetchBaseQuery,
} from '@reduxjs/toolkit/query/react';

import type { Services } from '@/services/services';

import { type ApiError, convertFetchError } from './apiError';
import {
  accountDeleted,
  licenseInvalidated,
  selectSession,
  signedOut,
  tokenRejected,
} from '../slices/sessionSlice';
import { selectLanguage } from '../slices/settingsSlice';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface ApiRequest extends Pick<FetchArgs, 'url' | 'method' | 'params' | 'body'> {
  timeoutMs?: number;
}

/** `RootState` is derived from this module, so it cannot be used here. */
type State = Parameters<typeof selectSession>[0] & Parameters<typeof selectLanguage>[0];

type FetchResult = Awaited<ReturnType<ReturnType<typeof fetchBaseQuery>>>;

async function fetchWithTimeout(
  { timeoutMs = DEFAULT_TIMEOUT_MS, ...request }: ApiRequest,
  token: string | null,
  api: BaseQueryApi,
): Promise<FetchResult> {
  const { clock, http } = (api.extra as { services: Services }).services;
  const fetchJson = fetchBaseQuery({
    baseUrl: http.baseUrl,
    fetchFn: (input) => http.fetch(input as Request),
  });
  const headers = {
    'Accept-Language': selectLanguage(api.getState() as State),
    Authorization: token === null ? undefined : `Bearer ${token}`,
  };

  const controller = new AbortController();
  const cancelTimer = clock.setTimer(timeoutMs, () => controller.abort());
  api.signal.addEventListener('abort', () => controller.abort());
  try {
    return await fetchJson({ ...request, headers, signal: controller.signal }, api, {});
  } finally {
    cancelTimer();
  }
}

/** Never retries: downloads, look-ahead and the license check have schedules of their own. */
const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (request, api) => {
  const token = selectSession(api.getState() as State)?.token ?? null;
  const { data, error } = await fetchWithTimeout(request, token, api);
  if (error === undefined) return { data };

  const apiError = convertFetchError(error);
  const session = selectSession(api.getState() as State);
  // A late response to a previous token says nothing about the current session.
  if (session?.token !== token) return { error: apiError };
  if (apiError.apiErrorCode === 'account_deleted') {
    api.dispatch(accountDeleted(session.account.id));
  } else if (error.status === 401) {
    api.dispatch(signedOut());
    api.dispatch(tokenRejected(session.account.email));
  } else if (['license_expired', 'not_administrator'].includes(apiError.apiErrorCode)) {
    api.dispatch(licenseInvalidated());
  }
  return { error: apiError };
};

export const baseApi = createApi({
  baseQuery,
  // Whatever has to outlive a screen is in SQLite or the secure store.
  keepUnusedDataFor: 0,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
