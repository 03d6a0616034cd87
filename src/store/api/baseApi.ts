import {
  type BaseQueryFn,
  createApi,
  type FetchArgs,
  fetchBaseQuery,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query/react';

import type { Services } from '@/services/services';

const baseQuery: BaseQueryFn<FetchArgs, unknown, FetchBaseQueryError> = (args, api, options) => {
  const { http } = (api.extra as { services: Services }).services;
  const { token } = (api.getState() as { session: { token: string | null } }).session;
  const headers = token === null ? undefined : { Authorization: `Bearer ${token}` };
  return fetchBaseQuery({
    baseUrl: http.baseUrl,
    fetchFn: (request) => http.fetch(request as Request),
    headers,
  })(args, api, options);
};

export const baseApi = createApi({ baseQuery, endpoints: () => ({}) });
