import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { advanceLicenseTime, getLicenseValidity, getLockTimeMs } from '@/domain/license/license';
import type { Session } from '@/storage/sessionStorage';

/** The text of the quote form. */
export type QuoteDraft = Record<'company' | 'seats' | 'message', string>;

interface SessionState {
  current: Session | null;
  /** The address whose token the server rejected, until the next sign-in. */
  rejectedEmail: string | null;
  /** The license's `currentTimeMs` when a check last failed, or 0 after a successful check. */
  checkFailedAtMs: number;
  /** Kept here, because a change of access can unmount the form. */
  quoteDraft: QuoteDraft | null;
}

type AccessLevel = 'signedOut' | 'locked' | 'active';

const initialState: SessionState = {
  current: null,
  rejectedEmail: null,
  checkFailedAtMs: 0,
  quoteDraft: null,
};

function getAccessLevel({ current }: SessionState): AccessLevel {
  if (current === null) return 'signedOut';
  return getLicenseValidity(current.license) === 'valid' ? 'active' : 'locked';
}

function isLockUnchecked({ current, checkFailedAtMs }: SessionState): boolean {
  if (current === null) return false;
  const { checkedAtMs, currentTimeMs } = current.license;
  const lockTimeMs = getLockTimeMs(current.license);
  return Math.max(checkedAtMs, checkFailedAtMs) < lockTimeMs && lockTimeMs <= currentTimeMs;
}

/** A response has shown that the stored license or role is out of date. */
export const licenseInvalidated = createAction('session/licenseInvalidated');

/** The server has reported that the account with this user id is deleted. */
export const accountDeleted = createAction<string>('session/accountDeleted');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored(state, { payload }: PayloadAction<Session>) {
      state.current = payload;
    },
    licenseChecked(state, { payload }: PayloadAction<Omit<Session, 'dismissedNoticeIds'>>) {
      state.current = { dismissedNoticeIds: [], ...state.current, ...payload };
      state.rejectedEmail = null;
      state.checkFailedAtMs = 0;
    },
    licenseCheckFailed(state) {
      if (state.current !== null) state.checkFailedAtMs = state.current.license.currentTimeMs;
    },
    quoteDraftChanged(state, { payload }: PayloadAction<QuoteDraft | null>) {
      state.quoteDraft = payload;
    },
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
    /** Whether the stored license has locked the app and no check has finished since. */
    selectIsLockUnchecked: isLockUnchecked,
    selectQuoteDraft: (state) => state.quoteDraft,
  },
});

export const {
  sessionRestored,
  licenseChecked,
  licenseCheckFailed,
  quoteDraftChanged,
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
  selectIsLockUnchecked,
  selectQuoteDraft,
} = sessionSlice.selectors;
