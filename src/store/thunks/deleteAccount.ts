import { deleteAllSavedData } from './savedThunks';
import { type ApiErrorCode, getApiErrorCode } from '../api/apiError';
import { type AccountDeletionRequest, generatedApi } from '../api/generatedApi';
import { noticeRaised } from '../notice';
import { signedOut } from '../slices/sessionSlice';
import { selectTranslator } from '../slices/settingsSlice';
import type { AppThunk } from '../storeTypes';

/**
 * Deletes the phone's data only after the server has deleted the account. Resolves to the server's
 * error code, or to null once the account is deleted.
 */
export function deleteAccount(
  userId: string,
  accountDeletionRequest: AccountDeletionRequest,
): AppThunk<Promise<ApiErrorCode | null>> {
  return async (dispatch, getState) => {
    const { error: requestError } = await dispatch(
      generatedApi.endpoints.deleteAccount.initiate({ accountDeletionRequest }, { track: false }),
    );
    if (requestError !== undefined) return getApiErrorCode(requestError);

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
    return null;
  };
}
