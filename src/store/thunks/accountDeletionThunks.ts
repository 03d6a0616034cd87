import { deleteAllSavedData } from './savedThunks';
import { type ApiErrorCode, getResultErrorCode } from '../api/apiError';
import { type AccountDeletionRequest, generatedApi } from '../api/generatedApi';
import { noticeRaised } from '../notice';
import { accountDeleted, licenseInvalidated, signedOut } from '../slices/sessionSlice';
import { selectTranslator } from '../slices/settingsSlice';
import type { AppThunk } from '../storeTypes';

/** Resolves to the error code, or to null once the server has deleted the account. */
export function deleteAccount(
  userId: string,
  accountDeletionRequest: AccountDeletionRequest,
): AppThunk<Promise<ApiErrorCode | null>> {
  return async (dispatch) => {
    const errorCode = await dispatch(
      generatedApi.endpoints.deleteAccount.initiate({ accountDeletionRequest }, { track: false }),
    ).then(getResultErrorCode);
    if (errorCode === null) dispatch(accountDeleted(userId));
    // If only the response was lost, the license check reports the deletion.
    if (errorCode === 'unreachable') dispatch(licenseInvalidated());
    return errorCode === 'account_deleted' ? null : errorCode;
  };
}

/** Signs out last, so that the next launch repeats an interrupted removal. */
export function removeDeletedAccount(userId: string): AppThunk {
  return async (dispatch, getState) => {
    const t = selectTranslator(getState());
    const title = t('deleteAccount.deleted');
    try {
      await dispatch(deleteAllSavedData(userId));
      dispatch(noticeRaised({ tone: 'success', title }));
    } catch (error) {
      console.error(error);
      dispatch(noticeRaised({ tone: 'warning', title, message: t('deleteAccount.dataRemains') }));
    }
    dispatch(signedOut());
  };
}
