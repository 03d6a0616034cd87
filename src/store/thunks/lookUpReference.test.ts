import { parseReference } from '@/domain/reference/parseReference';
import type { RoadReference } from '@/domain/reference/roadReference';

import { lookUpReference } from './lookUpReference';
import { createFix } from '../../../test/fixtures/drives';
import { createLink } from '../../../test/fixtures/links';
import { BRIDGE_LOOP_LINKS, DISTANT_LINKS } from '../../../test/fixtures/routing';
import { launchApp } from '../../../test/support/launchApp';

async function launchWithRoads() {
  const app = await launchApp({
    cachedLinks: [...BRIDGE_LOOP_LINKS, createLink('near', '0,100 100,100', { roadCategory: 'K' })],
    serverLinks: [
      ...DISTANT_LINKS,
      createLink('far', '30000,100 30100,100', {
        roadCategory: 'K',
        county: 33,
        municipalityNumber: 3312,
      }),
    ],
  });
  const lookUpText = (text: string) =>
    app.store.dispatch(
      lookUpReference((parseReference(text) as { reference: RoadReference }).reference),
    );
  return { ...app, lookUpText };
}

test('a stored reference needs no request', async () => {
  const { lookUpText, services } = await launchWithRoads();

  await lookUpText('EV6 S78D1 m700');

  expect(services.roadServer.requests.map((url) => url.pathname)).not.toContain('/roads/reference');
});

test('the server finds a reference outside the stored roads', async () => {
  const { lookUpText } = await launchWithRoads();

  expect(await lookUpText('EV6 S79D1 m35000')).toMatchObject({
    points: [{ link: { id: 'distant-3' } }],
  });
});

test('a municipal road without a municipality is also sought in the counties that are not stored', async () => {
  const { lookUpText } = await launchWithRoads();

  expect(await lookUpText('KV6 S78D1 m50')).toHaveProperty('points.length', 2);
});

test('a miss on a server that lacks a county is not "not found"', async () => {
  const { lookUpText, services } = await launchWithRoads();
  services.roadServer.options.unimportedCounties = [46];

  expect(await lookUpText('EV39 S1D1 m5')).toEqual({ status: 'unavailable' });
});

test.each([
  ['EV6 S78D1 m2001', 'notFound'],
  ['3205 KV7 S1D1 m5', 'notFound'],
  ['KV6 S78D1 m50', 'found'],
  ['EV6 S79D1 m35000', 'unavailable'],
  ['3312 KV6 S78D1 m50', 'unavailable'],
])('offline, %s is %s', async (text, status) => {
  const { lookUpText, services } = await launchWithRoads();
  services.network.setCondition('offline');

  expect(await lookUpText(text)).toMatchObject({ status });
});

test('offline, a metre beyond the cached part of a subsection is unavailable', async () => {
  const { lookUpText, services, playFixes } = await launchWithRoads();
  await playFixes([createFix([7000, 0])]);
  services.network.setCondition('offline');

  expect(await lookUpText('EV6 S79D1 m5000')).toMatchObject({ status: 'found' });
  expect(await lookUpText('EV6 S79D1 m35000')).toEqual({ status: 'unavailable' });
});
