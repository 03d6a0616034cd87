import { createLinkAt } from '../../../test/fixtures/links';
import { createDirectRoadSync } from '../../../test/support/directRoadSync';

// The two tiles meet 558 m east of the grid origin.
const WEST_TILE = '6000:552';
const EAST_TILE = '6000:553';

function createRoadlessTileKeys(tileCount) {
  return Array.from({ length: tileCount }, (_, row) => `${row}:0`);
}

test('a position is not complete within 50 m of a missing tile', async () => {
  const sync = createDirectRoadSync([]);

  await sync.syncTiles([WEST_TILE]);

  expect([await sync.isCompleteAt(505), await sync.isCompleteAt(510)]).toEqual([true, false]);
});

test('a tile of a county that the server has not imported is not cached', async () => {
  const sync = createDirectRoadSync([createLinkAt('a', 0)]);
  sync.server.options.unimportedCounties = [32];

  await sync.syncTiles([WEST_TILE]);

  expect(await sync.isCompleteAt(0)).toBe(false);
});

test('a refresh of several tiles starts from the oldest token', async () => {
  const sync = createDirectRoadSync([createLinkAt('west', 0), createLinkAt('east', 1000)]);
  await sync.syncTiles([WEST_TILE]);
  sync.server.deleteLinks(['west']);
  await sync.syncTiles([EAST_TILE]);

  await sync.syncTiles([EAST_TILE, WEST_TILE]);

  expect(await sync.getStoredIds()).toEqual(['east']);
});

test('a refresh with an expired token replaces the content of the tile', async () => {
  const sync = createDirectRoadSync([createLinkAt('kept', 0), createLinkAt('deleted', 100)]);
  await sync.syncTiles([WEST_TILE]);
  sync.server.deleteLinks(['deleted']);
  sync.server.expireTokens();

  await sync.syncTiles([WEST_TILE]);

  expect(await sync.getStoredIds()).toEqual(['kept']);
});

test.each([
  ['a cached tile', (sync) => sync.syncTiles([WEST_TILE])],
  ['a ready county', (sync) => sync.syncCounty(32)],
])('%s is incomplete where the sync of another tile deleted a link', async (_, storeWestTile) => {
  const sync = createDirectRoadSync([createLinkAt('shared', 550)]);
  await storeWestTile(sync);
  sync.server.deleteLinks(['shared']);

  await sync.syncTiles([EAST_TILE]);

  expect([await sync.isCompleteAt(0), await sync.isCompleteAt(1000)]).toEqual([false, true]);
});

test.each([
  ['geometry', createLinkAt('shared', 600), [WEST_TILE]],
  ['street name', createLinkAt('shared', 550, { streetName: 'Ny veg' }), []],
])(
  'a new %s of a shared link invalidates only tiles that it may have left',
  async (_, link, expected) => {
    const sync = createDirectRoadSync([createLinkAt('shared', 550)]);
    await sync.syncTiles([WEST_TILE]);
    sync.server.upsertLinks([link]);

    await sync.syncTiles([EAST_TILE]);

    expect(await sync.roadStore.getInvalidatedTiles()).toEqual(expected);
  },
);

test('a county update makes an invalidated tile complete again', async () => {
  const sync = createDirectRoadSync([createLinkAt('shared', 550)]);
  await sync.syncCounty(32);
  sync.server.deleteLinks(['shared']);
  await sync.syncTiles([EAST_TILE]);

  await sync.syncCounty(32);

  expect(await sync.isCompleteAt(0)).toBe(true);
});

test.each([
  [1999, ['a']],
  [2000, []],
])('after %i newer tiles, the links of a tile are %j', async (tileCount, expectedIds) => {
  const sync = createDirectRoadSync([createLinkAt('a', 0)]);
  await sync.syncTiles([WEST_TILE]);

  await sync.syncTiles(createRoadlessTileKeys(tileCount));

  expect(await sync.getStoredIds()).toEqual(expectedIds);
});

test('evicting a tile keeps the links of a stored county', async () => {
  const sync = createDirectRoadSync([createLinkAt('a', 0)]);
  await sync.syncTiles([WEST_TILE]);
  await sync.syncCounty(32);

  await sync.syncTiles(createRoadlessTileKeys(2000));

  expect(await sync.getStoredIds()).toEqual(['a']);
});

test('a border tile of a stored county is not evicted', async () => {
  const sync = createDirectRoadSync([createLinkAt('a', 0), createLinkAt('b', 100, { county: 3 })]);
  await sync.syncCounty(32);
  await sync.syncTiles([WEST_TILE]);

  await sync.syncTiles(createRoadlessTileKeys(2000));

  expect(await sync.isCompleteAt(0)).toBe(true);
});

test('a slow tile response does not restore a link that a county update deletes', async () => {
  const sync = createDirectRoadSync([createLinkAt('a', 0)]);
  await sync.syncCounty(32);
  let countyUpdate;

  await sync.roadStore.syncTiles(
    [WEST_TILE],
    async () => {
      const response = sync.server.getCorridor([WEST_TILE], null);
      sync.server.deleteLinks(['a']);
      countyUpdate = sync.syncCounty(32);
      await new Promise(setImmediate);
      return response;
    },
    1000,
  );
  await countyUpdate;

  expect(await sync.getStoredIds()).toEqual([]);
});
