import { getCountyState, isStorageLow } from './county';

const COUNTY = { number: 32, name: 'Akershus', storageBytes: 60e6, changeToken: 'a' };
const READY_PACKAGE = {
  pendingTask: null,
  lastSyncAt: '2027-01-01T00:00:00.000Z',
  lastChangeToken: 'a',
};

test.each([
  ['2027-01-08T00:00:00.000Z', 'ready'],
  ['2027-01-08T00:00:00.001Z', 'stale'],
])('a county that was synced on 1 January is at %s %s', (now, expectedState) => {
  expect(getCountyState(COUNTY, READY_PACKAGE, undefined, Date.parse(now))).toBe(expectedState);
});

test('a county with upstream changes is stale at once', () => {
  const now = Date.parse(READY_PACKAGE.lastSyncAt);

  expect(getCountyState({ ...COUNTY, changeToken: 'b' }, READY_PACKAGE, undefined, now)).toBe(
    'stale',
  );
});

test.each([
  [199_999_999, true],
  [200_000_000, false],
])('with %i free bytes, low storage is %s', (freeBytes, expected) => {
  expect(isStorageLow(freeBytes, COUNTY)).toBe(expected);
});

test('storage is low when the county is larger than the free space', () => {
  expect(isStorageLow(220e6, { ...COUNTY, storageBytes: 230e6 })).toBe(true);
});
