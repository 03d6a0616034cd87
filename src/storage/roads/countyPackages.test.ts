import { AKERSHUS, createLinkAt, OSLO } from '../../../test/fixtures/links';
import { createDirectRoadSync, fillDisk } from '../../../test/support/directRoadSync';

const THREE_LINKS = [createLinkAt('a', 0), createLinkAt('b', 100), createLinkAt('c', 3000)];
const MANY_LINKS = Array.from({ length: 4500 }, (_, index) => createLinkAt(`${index}`, index));

function createPagedSync() {
  const sync = createDirectRoadSync(THREE_LINKS);
  sync.server.options.pageSize = 1;
  return sync;
}

test('a partial county is not complete', async () => {
  const sync = createPagedSync();

  await sync.syncPage(AKERSHUS);

  expect(await sync.isCompleteAt(0)).toBe(false);
});

test('a county is complete after its last page', async () => {
  const sync = createPagedSync();

  await sync.syncCounty(AKERSHUS);

  expect(await sync.isCompleteAt(0)).toBe(true);
});

test('a page that does not fit on the disk leaves neither links nor a cursor', async () => {
  const sync = createDirectRoadSync(MANY_LINKS);
  await sync.syncPage(AKERSHUS);
  const freeDisk = await fillDisk(sync.databaseService);
  await expect(sync.syncPage(AKERSHUS)).rejects.toThrow('disk is full');
  expect(await sync.getStoredIds()).toHaveLength(1000);

  await freeDisk();
  await sync.syncCounty(AKERSHUS);

  expect(await sync.getStoredIds()).toHaveLength(4500);
});

test('a ready county keeps all its links while it reloads', async () => {
  const sync = createPagedSync();
  await sync.syncCounty(AKERSHUS);
  sync.server.expireTokens();

  await sync.syncPage(AKERSHUS);

  expect(await sync.isCompleteAt(0)).toBe(true);
  expect(await sync.getStoredIds()).toEqual(['a', 'b', 'c']);
});

test('an interrupted update keeps a deleted link whose replacement has not arrived', async () => {
  const sync = createPagedSync();
  await sync.syncCounty(AKERSHUS);
  sync.server.deleteLinks(['a']);
  sync.server.upsertLinks([createLinkAt('replacement', 0)]);

  await sync.syncPage(AKERSHUS);

  expect(await sync.isCompleteAt(0)).toBe(true);
  expect(await sync.getStoredIds()).toEqual(['a', 'b', 'c']);
});

test('a link that is deleted and then restored during an update is kept', async () => {
  const sync = createPagedSync();
  await sync.syncCounty(AKERSHUS);
  sync.server.deleteLinks(['a', 'b']);
  await sync.syncPage(AKERSHUS);
  sync.server.upsertLinks([createLinkAt('a', 0)]);

  await sync.syncCounty(AKERSHUS);

  expect(await sync.getStoredIds()).toEqual(['a', 'c']);
});

test('a full reload deletes a link whose tombstone has expired', async () => {
  const sync = createPagedSync();
  await sync.syncCounty(AKERSHUS);
  sync.server.deleteLinks(['c']);
  sync.server.expireTokens();

  await sync.syncCounty(AKERSHUS);

  expect(await sync.getStoredIds()).toEqual(['a', 'b']);
});

test('a link that moves to a county that is not stored is dropped', async () => {
  const sync = createPagedSync();
  await sync.syncCounty(AKERSHUS);
  sync.server.upsertLinks([createLinkAt('c', 3000, { county: OSLO })]);

  await sync.syncCounty(AKERSHUS);

  expect(await sync.getStoredIds()).toEqual(['a', 'b']);
});

test.each([
  [[AKERSHUS], false],
  [[AKERSHUS, OSLO], true],
])('with the counties %j, a border tile is complete: %s', async (countyNumbers, expected) => {
  const sync = createDirectRoadSync([
    createLinkAt('a', 0),
    createLinkAt('b', 100, { county: OSLO }),
  ]);

  for (const countyNumber of countyNumbers) await sync.syncCounty(countyNumber);

  expect(await sync.isCompleteAt(0)).toBe(expected);
});

test('a deleted county is no longer complete', async () => {
  const sync = createPagedSync();
  await sync.syncCounty(AKERSHUS);
  expect(await sync.isCompleteAt(0)).toBe(true);

  await sync.roadStore.deleteCounty(AKERSHUS);

  expect(await sync.isCompleteAt(0)).toBe(false);
});

test('deleting a county keeps the links of cached tiles', async () => {
  const sync = createPagedSync();
  await sync.syncTiles(['6000:552']);
  await sync.syncCounty(AKERSHUS);

  await sync.roadStore.deleteCounty(AKERSHUS);

  expect(await sync.getStoredIds()).toEqual(['a', 'b']);
});

test('deleting a county returns its space to the system', async () => {
  const sync = createDirectRoadSync(MANY_LINKS);
  const emptyBytes = await sync.roadStore.getUsedBytes();
  await sync.syncCounty(AKERSHUS);

  await sync.roadStore.deleteCounty(AKERSHUS);

  expect(await sync.roadStore.getUsedBytes()).toBe(emptyBytes);
});
