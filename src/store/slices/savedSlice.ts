import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type {
  Photo,
  PhotoDraft,
  ReferenceText,
  SavedReference,
} from '@/domain/saved/savedReference';

interface SavedStatus {
  /** The user whose records the slice holds. */
  userId: string | null;
  status: 'loading' | 'ready' | 'failed';
  draft: PhotoDraft | null;
}

const adapter = createEntityAdapter<SavedReference>({
  // ISO 8601 times in UTC sort as text.
  sortComparer: (first, second) =>
    Number(second.createdAt > first.createdAt) - Number(second.createdAt < first.createdAt),
});
const { selectAll, selectById, selectTotal } = adapter.getSelectors();

const initialState = adapter.getInitialState<SavedStatus>({
  userId: null,
  status: 'loading',
  draft: null,
});

/** A copy of the signed-in user's records. A reference or photo enters it only once it is stored. */
export const savedSlice = createSlice({
  name: 'saved',
  initialState,
  reducers: {
    savedLoadStarted: (_state, { payload }: PayloadAction<string | null>) => ({
      ...initialState,
      userId: payload,
    }),
    savedLoadCompleted(
      state,
      { payload }: PayloadAction<{ references: SavedReference[]; draft: PhotoDraft | null }>,
    ) {
      // Immer does not traverse a frozen object, which would take longer than the query.
      adapter.setAll(
        state,
        payload.references.map((reference) => Object.freeze(reference)),
      );
      state.draft = payload.draft;
      state.status = 'ready';
    },
    savedLoadFailed(state) {
      state.status = 'failed';
    },
    referenceAdded(state, { payload }: PayloadAction<SavedReference>) {
      if (payload.userId === state.userId) adapter.addOne(state, payload);
    },
    referenceEdited(
      state,
      { payload }: PayloadAction<ReferenceText & Pick<SavedReference, 'id' | 'updatedAt'>>,
    ) {
      adapter.updateOne(state, { id: payload.id, changes: payload });
    },
    referencesDeleted(state, { payload }: PayloadAction<string[]>) {
      adapter.removeMany(state, payload);
    },
    photoAdded(state, { payload }: PayloadAction<Photo>) {
      state.entities[payload.savedRefId]?.photos.push(payload);
      if (state.draft?.id === payload.id) state.draft = null;
    },
    photoDeleted(state, { payload }: PayloadAction<Photo>) {
      const reference = state.entities[payload.savedRefId];
      if (reference) reference.photos = reference.photos.filter(({ id }) => id !== payload.id);
    },
    draftChanged(state, { payload }: PayloadAction<PhotoDraft>) {
      if (payload.userId === state.userId) state.draft = payload;
    },
    draftDiscarded(state) {
      state.draft = null;
    },
  },
  selectors: {
    selectSavedStatus: (state) => state.status,
    /** Newest first. */
    selectSavedReferences: (state) => selectAll(state),
    selectSavedReferenceCount: (state) => selectTotal(state),
    selectSavedReference: (state, id: string | null): SavedReference | null =>
      id === null ? null : (selectById(state, id) ?? null),
    selectPhotoDraft: (state) => state.draft,
  },
});

export const {
  savedLoadStarted,
  savedLoadCompleted,
  savedLoadFailed,
  referenceAdded,
  referenceEdited,
  referencesDeleted,
  photoAdded,
  photoDeleted,
  draftChanged,
  draftDiscarded,
} = savedSlice.actions;
export const {
  selectSavedStatus,
  selectSavedReferences,
  selectSavedReferenceCount,
  selectSavedReference,
  selectPhotoDraft,
} = savedSlice.selectors;
