import { isDatabaseFullError } from '@/storage/database';

import { reportUnexpectedError } from './reportUnexpectedError';
import { RoadRequestError } from '../api/roadRequests';
import { noticeRaised } from '../notice';
import { diskFoundFull, selectIsDiskFull } from '../slices/roadDataSlice';
import { selectTranslator } from '../slices/settingsSlice';
import type { AppThunk } from '../storeTypes';

/** For periodic work: a full disk is reported once, and a failed request only by the badge. */
export function reportRoadError(error: unknown): AppThunk<void> {
  return (dispatch, getState) => {
    if (error instanceof RoadRequestError) return;
    if (!isDatabaseFullError(error)) return dispatch(reportUnexpectedError(error));
    if (selectIsDiskFull(getState())) return;

    dispatch(diskFoundFull());
    const t = selectTranslator(getState());
    dispatch(
      noticeRaised({
        tone: 'danger',
        title: t('offlineAreas.notStored'),
        message: t('syncFailure.diskFull'),
      }),
    );
  };
}
