import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { advanceLicenseTime, getLicenseValidity } from '@/domain/license/license';
import type { Session } from '@/storage/sessionStorage';

interface SessionState {
  current: Session | null;
  /** The address whose token the server rejected, until the next sign-in. */
  rejectedEmail: string | null;
}

type AccessLevel = 'signedOut' | 'locked' | 'active';

const initialState: SessionState = { current: null, rejectedEmail: null };

function getAccessLevel({ current }: SessionState): AccessLevel {
  if (current === null) return 'signedOut';
  return getLicenseValidity(current.license) === 'valid' ? 'active' : 'locked';
}

/** A response has shown that the stored license or role is out of date. */
export const licenseInvalidated = createAction('session/licenseInvalidated');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored(state, { payload }: PayloadAction<Session>) {
      state.current = payload;
    },
    licenseChecked: (state, { payload }: PayloadAction<Omit<Session, 'dismissedNoticeIds'>>) => ({
      current: { dismissedNoticeIds: [], ...state.current, ...payload },
      rejectedEmail: null,
    }),
    deviceTimeRead({ current }, { payload: deviceTimeMs }: PayloadAction<number>) {
      if (current !== null) current.license = advanceLicenseTime(current.license, deviceTimeMs);
    },
    licenseNoticeDismissed({ current }, { payload: noticeId }: PayloadAction<string>) {
      current?.dismissedNoticeIds.push(noticeId);
    },
    signedOut: () => initialState,
    /** Follows `signedOut` when the server has ended the session. */
    tokenRejected(state, { payload: email }: PayloadAction<string>) {
      state.rejectedEmail = email;
    },
  },
  selectors: {
    selectSession: (state) => state.current,
    selectAccount: (state) => state.current?.account ?? null,
    selectUserId: (state) => state.current?.account.id ?? null,
    selectRejectedEmail: (state) => state.rejectedEmail,
    selectAccessLevel: getAccessLevel,
    /** Whether a user is signed in with a valid trial or license. */
    selectHasAccess: (state) => getAccessLevel(state) === 'active',
  },
});

export const {
  sessionRestored,
  licenseChecked,
  deviceTimeRead,
  licenseNoticeDismissed,
  tokenRejected,
  signedOut,
} = sessionSlice.actions;
export const {
  selectSession,
  selectAccount,
  selectUserId,
  selectRejectedEmail,
  selectAccessLevel,
  selectHasAccess,
} = sessionSlice.selectors;
