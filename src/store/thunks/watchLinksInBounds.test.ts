import { getBoundsAround } from '@/domain/geometry/bounds';

import { watchLinksInBounds } from './watchLinksInBounds';
import { createLink, getGridPoint } from '../../../test/fixtures/links';
import { launchApp } from '../../../test/support/launchApp';
import { storeCompleteLinks } from '../../../test/support/storeCompleteLinks';

test.each([
  ['inside the bounds is reported', 0, [[], ['new']]],
  ['outside the bounds causes no report', 5000, [[]]],
])('a link stored %s', async (_title, east, expectedIds) => {
  const { store, advanceClock } = await launchApp();
  const reportedIds = [];
  const link = createLink('new', [
    [east, 0],
    [east, 50],
  ]);
  store.dispatch(
    watchLinksInBounds(getBoundsAround(getGridPoint(0, 0), 200), (links) =>
      reportedIds.push(links.map(({ id }) => id)),
    ),
  );

  await store.dispatch((_dispatch, _getState, { storage }) =>
    storeCompleteLinks(storage.roads, [link]),
  );
  await advanceClock(0);

  expect(reportedIds).toEqual(expectedIds);
});
