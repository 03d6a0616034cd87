import fc from 'fast-check';

import { getLinkCost } from './cost';
import { searchPath } from './searchPath';
import { createLink } from '../../../test/fixtures/links';
import { createRandom, getRandomInteger } from '../../../test/fixtures/random';
import { getDijkstraCost } from '../../../test/support/dijkstra';
import {
  createRoadSource,
  findTestRoute,
  type TestRouteOptions,
} from '../../../test/support/findTestRoute';
import { getPolylineBounds } from '../geometry/polyline';
import { ROAD_CATEGORIES, type RoadLink } from '../road/roadLink';

const START = createLink('start', '-100,0 0,0');
const END = createLink('end', '400,0 500,0');
const DETOUR = createLink('detour', '0,0 200,100 400,0');

async function findLinkIds(links: RoadLink[], options?: TestRouteOptions) {
  const { steps } = await findTestRoute(links, options);
  return steps.map(({ link }) => link.id);
}

test('takes the shorter of two equal roads', async () => {
  expect(await findLinkIds([START, DETOUR, createLink('direct', '0,0 400,0'), END])).toEqual([
    'start',
    'direct',
    'end',
  ]);
});

test.each<[string, Partial<RoadLink>]>([
  ['a one-way road against its direction', { travelDirection: 'backward' }],
  ['a cycle path', { roadType: 'footCycle' }],
  ['a road under construction', { phase: 'A' }],
  ['a smaller road', { roadCategory: 'K' }],
  ['a private road', { roadCategory: 'P' }],
  ['a lay-by', { referencePart: { kind: 'SD', number: 1, anchorMeter: 0 } }],
])('makes a short detour around %s', async (_description, fields) => {
  const links = [START, DETOUR, createLink('direct', '0,0 400,0', fields), END];

  expect(await findLinkIds(links)).toEqual(['start', 'detour', 'end']);
});

test('uses a road without a reference', async () => {
  const unnumbered = createLink('unnumbered', '0,0 400,0', { roadCategory: null, phase: null });

  expect(await findLinkIds([START, unnumbered, END])).toEqual(['start', 'unnumbered', 'end']);
});

test('links that cross without a node are not connected', async () => {
  await expect(findLinkIds([START, createLink('bridge', '-50,-50 -50,50')])).rejects.toThrow(
    'unreachable',
  );
});

describe('with the destination behind the vehicle', () => {
  const BEHIND = createLink('behind', '-200,0 -100,0');
  const createLoop = (northMeters: number) =>
    createLink('loop', `0,0 0,${northMeters} -100,${northMeters} -100,0`);

  test('continues around a short loop', async () => {
    expect(await findLinkIds([START, createLoop(440), BEHIND], { direction: 'ascending' })).toEqual(
      ['start', 'loop', 'behind'],
    );
  });

  test('turns around when that saves more than 1 km', async () => {
    expect(await findLinkIds([START, createLoop(460), BEHIND], { direction: 'ascending' })).toEqual(
      ['start', 'behind'],
    );
  });

  test('starts either way when the direction is unknown', async () => {
    expect(await findLinkIds([START, createLoop(50), BEHIND])).toEqual(['start', 'behind']);
  });

  test('returns to its own one-way link around a loop', async () => {
    const oneWay: RoadLink = { ...START, travelDirection: 'forward' };

    expect(await findLinkIds([oneWay, createLoop(900), oneWay], { toFraction: 0.1 })).toEqual([
      'start',
      'loop',
      'start',
    ]);
  });
});

test.each([
  [449_000, 'found'],
  [451_000, 'tooFar'],
])('with %i nodes loaded before the last block, the result is %s', async (nodeCount, expected) => {
  const distant = createLink('distant', '9000,0 9100,0');
  const source = await createRoadSource([START, createLink('long', '0,0 9000,0'), distant]);
  const [edge] = await source.getEdgesInBounds(getPolylineBounds(distant.geometry));
  const sideRoads = Array.from({ length: nodeCount }, (_, index) => ({
    ...edge,
    startNodeId: distant.startNodeId,
    endNodeId: String(index),
  }));
  const getEdgesInBounds = jest
    .fn(source.getEdgesInBounds)
    .mockImplementationOnce(async (bounds) =>
      sideRoads.concat(await source.getEdgesInBounds(bounds)),
    );

  const path = await searchPath(
    { ...source, getEdgesInBounds },
    { link: START, fraction: 0.5, direction: null },
    { link: distant, fraction: 0 },
  );

  expect(typeof path === 'string' ? path : 'found').toBe(expected);
});

describe('on a lattice with random categories and one-way roads', () => {
  const SIZE = 30;
  const random = createRandom(1);
  const links = Array.from({ length: 2 * SIZE * SIZE }, (_, index) => {
    const east = (Math.floor(index / 2) % SIZE) * 700;
    const north = Math.floor(index / 2 / SIZE) * 700;
    const end = index % 2 === 0 ? [east + 700, north] : [east, north + 700];
    return createLink(`link-${index}`, `${east},${north} ${end}`, {
      roadCategory: ROAD_CATEGORIES[getRandomInteger(random, 0, 5)],
      travelDirection: (['both', 'both', 'both', 'forward', 'backward'] as const)[
        getRandomInteger(random, 0, 4)
      ],
    });
  });
  const island = createLink('island', '20300,20300 20400,20400', { startNodeId: 'quay' });
  const pendingSource = createRoadSource([...links, island]);

  test("the cost equals Dijkstra's", async () => {
    const source = await pendingSource;
    const weightedLinks = links.map((link) => ({ ...link, cost: getLinkCost(link) }));
    const positions = fc.record({
      link: fc.constantFrom(...links),
      fraction: fc.constantFrom(0.2, 0.7),
    });

    await fc.assert(
      fc.asyncProperty(positions, positions, async (origin, destination) => {
        const path = await searchPath(source, { ...origin, direction: null }, destination);
        const cost = typeof path === 'string' ? -1 : path.cost;
        expect(cost).toBeCloseTo(getDijkstraCost(weightedLinks, origin, destination) ?? -1, 0);
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  test('an isolated destination is recognized from its own block', async () => {
    const source = await pendingSource;
    const getEdgesInBounds = jest.fn(source.getEdgesInBounds);

    await searchPath(
      { ...source, getEdgesInBounds },
      { link: links[100], fraction: 0, direction: null },
      { link: island, fraction: 0 },
    );

    expect(getEdgesInBounds).toHaveBeenCalledTimes(1);
  });
});
