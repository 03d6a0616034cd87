import { createLink } from '../../../test/fixtures/links';
import { COUNTY_ROAD } from '../../../test/fixtures/routing';
import { findTestRoute } from '../../../test/support/findTestRoute';
import type { RoadLink } from '../road/roadLink';

const APPROACH = createLink('approach', '0,-200 0,0');
const STRAIGHT = createLink('straight', '0,0 0,200');
const JUNCTION_PART = {
  referencePart: { kind: 'KD', number: 1, anchorMeter: 200 },
  travelDirection: 'forward',
} as const;
const RAMP = { ...JUNCTION_PART, roadType: 'ramp' } as const;

async function findActions(links: RoadLink[]) {
  const { maneuvers } = await findTestRoute([APPROACH, ...links]);
  return maneuvers.map(({ action }) => action);
}

test.each([
  ['left', '0,0 -200,0'],
  ['right', '200,0 0,0'],
])('a side road on the %s is a turn', async (side, path) => {
  expect(await findActions([STRAIGHT, createLink('side', path, COUNTY_ROAD)])).toEqual([
    { kind: 'turn', side },
  ]);
});

test('passing a side road needs no manoeuvre', async () => {
  expect(await findActions([createLink('side', '0,0 200,0', COUNTY_ROAD), STRAIGHT])).toEqual([]);
});

test('a bend without a junction needs no manoeuvre', async () => {
  expect(await findActions([createLink('bend', '0,0 200,0')])).toEqual([]);
});

test('following the road round a corner is a turn when another road goes straight on', async () => {
  expect(
    await findActions([{ ...STRAIGHT, ...COUNTY_ROAD }, createLink('corner', '0,0 200,0')]),
  ).toEqual([{ kind: 'turn', side: 'right' }]);
});

test('leaving by a ramp names its side', async () => {
  expect(await findActions([STRAIGHT, createLink('ramp', '0,0 30,200', RAMP)])).toEqual([
    { kind: 'ramp', side: 'right' },
  ]);
});

test('a short connector at a right angle does not make a ramp a turn', async () => {
  const links = [
    STRAIGHT,
    createLink('connector', '0,0 5,0', RAMP),
    createLink('ramp', '5,0 30,200', RAMP),
  ];

  expect(await findActions(links)).toEqual([{ kind: 'ramp', side: 'right' }]);
});

test('passing a ramp needs no manoeuvre', async () => {
  expect(await findActions([createLink('ramp', '0,0 30,200', RAMP), STRAIGHT])).toEqual([]);
});

test('another road at a narrow angle is a fork', async () => {
  expect(await findActions([STRAIGHT, createLink('fork', '0,0 -60,200', COUNTY_ROAD)])).toEqual([
    { kind: 'fork', side: 'left' },
  ]);
});

test.each([
  [14, 1],
  [16, 2],
])('two right turns %i m apart are %i manoeuvres', async (gapMeters, expectedCount) => {
  const links = [
    STRAIGHT,
    createLink('crossing', `0,0 ${gapMeters},0`, COUNTY_ROAD),
    createLink('onward', `${gapMeters},0 200,0`, COUNTY_ROAD),
    createLink('side', `${gapMeters},0 100,-200`, { roadCategory: 'K' }),
  ];

  expect(await findActions(links)).toHaveLength(expectedCount);
});

test('crossing the median onto the opposite carriageway is one U-turn', async () => {
  const { maneuvers } = await findTestRoute([
    { ...APPROACH, travelDirection: 'forward' },
    STRAIGHT,
    createLink('median', '0,0 -10,0', COUNTY_ROAD),
    createLink('side', '-10,0 -200,0', COUNTY_ROAD),
    createLink('opposite', '-10,-200 -10,0', { travelDirection: 'backward' }),
  ]);

  expect(maneuvers.map(({ action }) => action)).toEqual([{ kind: 'turnAround' }]);
});

test('a ferry of several links is boarded once', async () => {
  const links = [
    createLink('out', '0,0 0,900', { roadType: 'ferry' }),
    createLink('in', '0,900 0,1800', { roadType: 'ferry' }),
  ];

  expect(await findActions(links)).toEqual([{ kind: 'ferry' }]);
});

describe('in a roundabout', () => {
  const RING = ['0,0 20,20', '20,20 0,40', '0,40 -20,20', '-20,20 0,0'].map((path) =>
    createLink(path, path, { ...JUNCTION_PART, roadType: 'roundabout' }),
  );
  const EAST = createLink('east', '20,20 200,20', COUNTY_ROAD);
  const NORTH = createLink('north', '0,40 0,200');
  const WEST = createLink('west', '-20,20 -200,20', COUNTY_ROAD);

  test('the exits are counted', async () => {
    expect(await findActions([...RING, EAST, NORTH, WEST])).toEqual([
      { kind: 'roundabout', exitNumber: 3 },
      { kind: 'roundaboutExit' },
    ]);
  });

  test.each<[string, Partial<RoadLink>]>([
    ['a one-way entry', { travelDirection: 'backward' }],
    ['a cycle path', { roadType: 'footCycle' }],
  ])('%s is not an exit', async (_description, fields) => {
    const [action] = await findActions([...RING, { ...EAST, ...fields }, NORTH]);

    expect(action).toEqual({ kind: 'roundabout', exitNumber: 1 });
  });

  test('the two-way connector of a one-way entry is not an exit', async () => {
    const connector = createLink('connector', '20,20 25,20', COUNTY_ROAD);
    const entry = createLink('entry', '200,20 25,20', {
      ...COUNTY_ROAD,
      travelDirection: 'forward',
    });

    const [action] = await findActions([...RING, connector, entry, NORTH]);

    expect(action).toEqual({ kind: 'roundabout', exitNumber: 1 });
  });

  test('a destination on the ring has no exit', async () => {
    expect(await findActions(RING)).toEqual([{ kind: 'roundabout', exitNumber: null }]);
  });
});
