import { type ApiErrorCode, getApiErrorCode } from './apiError';
import { type ApiRequest, baseApi } from './baseApi';
import type { AppThunk } from '../storeTypes';

type ApiResult<Data> =
  { data: Data; errorCode?: undefined } | { data?: undefined; errorCode: ApiErrorCode };

const { sendRequest } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    sendRequest: build.mutation<unknown, ApiRequest>({ query: (request) => request }),
  }),
}).endpoints;

/**
 * Sends `request` without storing the response in Redux, where Immer would freeze every road link.
 * Aborting `signal` gives the error code `unreachable`.
 */
export function requestApi<Data>(
  request: ApiRequest,
  signal?: AbortSignal,
): AppThunk<Promise<ApiResult<Data>>> {
  return async (dispatch) => {
    if (signal?.aborted) return { errorCode: 'unreachable' };
    const pendingRequest = dispatch(sendRequest.initiate(request, { track: false }));
    const abortRequest = (): void => pendingRequest.abort();
    signal?.addEventListener('abort', abortRequest);
    const { data, error } = await pendingRequest;
    signal?.removeEventListener('abort', abortRequest);
    return error === undefined ? { data: data as Data } : { errorCode: getApiErrorCode(error) };
  };
}
