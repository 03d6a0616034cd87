import { exportReferences } from './exportThunks';
import { createPhoto, createSavedReference } from '../../../test/fixtures/savedReferences';
import { launchApp } from '../../../test/support/launchApp';

async function exportPhoto({
  sizeBytes = 3,
  freeBytes = 21e9,
  signal = new AbortController().signal,
}) {
  const { store, services } = await launchApp();
  await services.files.writeBytes('documents/photos/photo-1.jpg', Uint8Array.of(1, 2, 3));
  services.files.freeBytes = freeBytes;
  const references = [createSavedReference({ photos: [createPhoto('photo-1', { sizeBytes })] })];
  const outcome = await store.dispatch(
    exportReferences(references, { format: 'kmz', signal, onProgress() {} }),
  );
  return { outcome, services };
}

test.each([
  [4e9, 21e9, 'shared'],
  [4e9 + 1, 21e9, 'tooLarge'],
  [1e6, 1e6, 'shared'],
  [1e6 + 1, 1e6, 'noSpace'],
])('%d bytes of photos with %d bytes free give %s', async (sizeBytes, freeBytes, expected) => {
  expect((await exportPhoto({ sizeBytes, freeBytes })).outcome).toBe(expected);
});

test('a cancelled export shares nothing', async () => {
  const { outcome, services } = await exportPhoto({ signal: AbortSignal.abort() });

  expect(outcome).toBe('cancelled');
  expect(services.share.sharedFiles).toEqual([]);
});

test('the next launch deletes the exported file', async () => {
  const { services } = await exportPhoto({});

  await launchApp({ services, signsIn: false });

  expect([...services.files.contents.keys()]).toEqual(['documents/photos/photo-1.jpg']);
});
