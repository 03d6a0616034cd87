import { parseReference } from '@/domain/reference/parseReference';
import { recordManualPosition } from '@/domain/saved/recordedPosition';

import { resolveEnteredReference } from './resolveEnteredReference';
import { JUNCTION_LINKS } from '../../../test/fixtures/junction';
import { createLink, getGridPoint } from '../../../test/fixtures/links';
import { launchApp } from '../../../test/support/launchApp';

async function resolveLinkId(text, launchOptions, lastLink = null) {
  const { store } = await launchApp(launchOptions);
  const snapshot = {
    status: 'unconfirmed',
    suggestion: lastLink && recordManualPosition({ link: lastLink, fraction: 0 }),
    approximatePoint: getGridPoint(0, 0),
  };
  const { position } = await store.dispatch(
    resolveEnteredReference(parseReference(text).reference, snapshot),
  );
  return position.road.linkId;
}

test('a corrected metre stays in its own tube, though the other is nearer', async () => {
  const ownTube = createLink('own', '0,0 400,60', { travelDirection: 'forward' });
  const otherTube = createLink('other', '-30,-10 370,20', { travelDirection: 'backward' });

  expect(
    await resolveLinkId('EV6 S78D1 m300', { cachedLinks: [otherTube, ownTube] }, ownTube),
  ).toBe('own');
});

test('a municipal road without its municipality is the nearest of that number', async () => {
  const links = [
    createLink('far', '0,3000 400,3000', { roadCategory: 'K', municipalityNumber: 3201 }),
    createLink('near', '0,100 400,100', { roadCategory: 'K' }),
  ];

  expect(await resolveLinkId('KV6 S78D1 m300', { cachedLinks: links })).toBe('near');
});

test('a reference that the phone lacks is found through the server', async () => {
  expect(await resolveLinkId('EV6 S78D1 m1500', { serverLinks: JUNCTION_LINKS })).toBe('main-2');
});
