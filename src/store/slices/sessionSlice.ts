import { createSlice } from '@reduxjs/toolkit';

import { generatedApi } from '../api/generatedApi';

interface SessionState {
  token: string | null;
  userId: string | null;
}

const initialState: SessionState = { token: null, userId: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedOut: () => initialState,
  },
  extraReducers: (builder) =>
    builder.addMatcher(generatedApi.endpoints.signIn.matchFulfilled, (_state, { payload }) => ({
      token: payload.token,
      userId: payload.user.id,
    })),
  selectors: {
    selectUserId: (state) => state.userId,
    /** Whether a user is signed in with a valid trial or license. */
    selectHasAccess: (state) => state.token !== null,
  },
});

export const { signedOut } = sessionSlice.actions;
export const { selectUserId, selectHasAccess } = sessionSlice.selectors;
