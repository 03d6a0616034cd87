import type { UnknownAction } from '@reduxjs/toolkit';

import { type ApiErrorCode, getApiErrorCode } from '../api/apiError';
import { generatedApi, type LicenseStatus, type LoginRequest } from '../api/generatedApi';
import { requestApi } from '../api/requestApi';
import { licenseChecked, licenseCheckFailed, selectUserId } from '../slices/sessionSlice';
import type { AppThunk } from '../storeTypes';

/**
 * `deviceTimeMs` is read before the request, because the app can be suspended for days before it
 * handles the response.
 */
function createLicenseCheckedAction(status: LicenseStatus, deviceTimeMs: number): UnknownAction {
  const { token, kind, organizationName, isDomainSeatUnavailable } = status;
  const { id, email, isAdmin, licenseExpiry } = status.user;
  const serverTimeMs = Date.parse(status.serverTime);
  return licenseChecked({
    token,
    account: { id, email, isAdmin, organizationName, isDomainSeatUnavailable },
    license: {
      kind,
      expiresAtMs: Date.parse(licenseExpiry),
      checkedAtMs: serverTimeMs,
      currentTimeMs: serverTimeMs,
      deviceTimeMs,
    },
  });
}

/** Resolves to the error code, or to null on success. */
export function signIn(loginRequest: LoginRequest): AppThunk<Promise<ApiErrorCode | null>> {
  return async (dispatch, _getState, { services }) => {
    const deviceTimeMs = services.clock.getTimeMs();
    const { data, error } = await dispatch(
      generatedApi.endpoints.signIn.initiate({ loginRequest }, { track: false }),
    );
    if (error !== undefined) return getApiErrorCode(error);
    dispatch(createLicenseCheckedAction(data, deviceTimeMs));
    return null;
  };
}

/** Renews the license and the token; a failure keeps both. Resolves like `signIn`. */
export function checkLicense(): AppThunk<Promise<ApiErrorCode | null>> {
  return async (dispatch, getState, { services }) => {
    const deviceTimeMs = services.clock.getTimeMs();
    const { data, errorCode } = await dispatch(requestApi<LicenseStatus>({ url: '/license' }));
    if (errorCode !== undefined) dispatch(licenseCheckFailed());
    // The user can sign out while the request is pending.
    if (data?.user.id === selectUserId(getState())) {
      dispatch(createLicenseCheckedAction(data, deviceTimeMs));
    }
    return errorCode ?? null;
  };
}
