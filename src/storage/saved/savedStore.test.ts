import { openSavedStore } from './savedStore';
import { createMemoryDatabaseService } from '../../../dev/fakes/memoryDatabase';
import { createMemoryFiles } from '../../../dev/fakes/memoryFiles';
import {
  createPhoto,
  createRecordedPosition,
  createSavedReference,
  SAVED_TIME,
} from '../../../test/fixtures/savedReferences';

const REFERENCE = createSavedReference();
const PHOTO = createPhoto('photo-1');
const IMAGES = { photo: Uint8Array.of(1, 2, 3), thumbnail: Uint8Array.of(4) };
const PHOTO_PATHS = ['documents/photos/photo-1.jpg', 'documents/thumbnails/photo-1.jpg'];
const DRAFT = {
  id: 'photo-1',
  userId: 'user-1',
  takenAt: SAVED_TIME,
  snapshot: { status: 'recorded', position: createRecordedPosition() },
  comment: 'Crack in railing',
  savedRefId: null,
};

async function createStoreWithDraft() {
  const files = createMemoryFiles();
  const store = openSavedStore(createMemoryDatabaseService(), files);
  await files.writeBytes('documents/captures/photo-1.jpg', Uint8Array.of(9));
  await store.storeDraft(DRAFT);

  async function getRemainingPaths() {
    await store.deleteObsoleteFiles();
    return [...files.contents.keys()];
  }

  return { store, files, getRemainingPaths };
}

test('a photo replaces its draft', async () => {
  const { store, getRemainingPaths } = await createStoreWithDraft();

  await store.addPhoto(PHOTO, IMAGES, REFERENCE);

  expect(await store.loadRecords('user-1')).toEqual({
    references: [{ ...REFERENCE, photos: [PHOTO] }],
    draft: null,
  });
  expect(await getRemainingPaths()).toEqual(PHOTO_PATHS);
});

test('another user gets neither the references nor the draft', async () => {
  const { store } = await createStoreWithDraft();
  await store.addReference(REFERENCE);

  expect(await store.loadRecords('user-2')).toEqual({ references: [], draft: null });
});

test('a failed file write leaves the draft and no entry', async () => {
  const { store, files } = await createStoreWithDraft();
  files.freeBytes = 0;

  await expect(store.addPhoto(PHOTO, IMAGES, REFERENCE)).rejects.toThrow('ENOSPC');

  expect(await store.loadRecords('user-1')).toEqual({ references: [], draft: DRAFT });
});

test('a failure between the files and the row leaves the draft and no entry', async () => {
  const { store } = await createStoreWithDraft();

  await expect(
    store.addPhoto({ ...PHOTO, savedRefId: 'missing' }, IMAGES, REFERENCE),
  ).rejects.toThrow('FOREIGN KEY');

  expect(await store.loadRecords('user-1')).toEqual({ references: [], draft: DRAFT });
});

test('discarding a draft also deletes the files of an interrupted save', async () => {
  const { store, files, getRemainingPaths } = await createStoreWithDraft();
  await files.writeBytes(PHOTO_PATHS[0], IMAGES.photo);

  await store.discardDraft('photo-1');

  expect(await getRemainingPaths()).toEqual([]);
});

test('discarding a draft that has become a photo keeps the photo', async () => {
  const { store, getRemainingPaths } = await createStoreWithDraft();
  await store.addPhoto(PHOTO, IMAGES, REFERENCE);

  await store.discardDraft('photo-1');

  expect(await getRemainingPaths()).toEqual(PHOTO_PATHS);
});

test('a draft that has become a photo is not stored again', async () => {
  const { store } = await createStoreWithDraft();
  await store.addPhoto(PHOTO, IMAGES, REFERENCE);

  await store.storeDraft(DRAFT);

  expect((await store.loadRecords('user-1')).draft).toBeNull();
});

test('deleting a reference deletes its photo files', async () => {
  const { store, getRemainingPaths } = await createStoreWithDraft();
  await store.addPhoto(PHOTO, IMAGES, REFERENCE);

  await store.deleteReferences(['reference-1']);

  expect(await getRemainingPaths()).toEqual([]);
});

test('deleting a photo keeps the other photos of its reference', async () => {
  const { store, getRemainingPaths } = await createStoreWithDraft();
  await store.addPhoto(PHOTO, IMAGES, REFERENCE);
  await store.addPhoto(createPhoto('photo-2'), IMAGES, null);

  await store.deletePhoto('photo-2');

  expect(await getRemainingPaths()).toEqual(PHOTO_PATHS);
});
