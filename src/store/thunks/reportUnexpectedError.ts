import { noticeRaised } from '../notice';
import { selectTranslator } from '../slices/settingsSlice';
import type { AppThunk } from '../storeTypes';

/** Logs an error that no feature has a specific message for, and tells the user. */
export function reportUnexpectedError(error: unknown): AppThunk<void> {
  return (dispatch, getState) => {
    const t = selectTranslator(getState());
    console.error(error);
    dispatch(
      noticeRaised({
        tone: 'danger',
        title: t('common.failureTitle'),
        message: t('common.failureMessage'),
      }),
    );
  };
}
