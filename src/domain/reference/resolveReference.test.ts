import { parseReference } from './parseReference';
import { resolveReference } from './resolveReference';
import type { RoadReference } from './roadReference';
import { createLink, getGridPoint } from '../../../test/fixtures/links';
import { getDistanceMeters } from '../geometry/point';
import type { RoadLink } from '../road/roadLink';

const FIRST = createLink('first', '0,0 100,0', { fromMeter: 1000.4, toMeter: 1100.4 });
const SECOND = createLink('second', '100,0 300,0', { fromMeter: 1100.4, toMeter: 1299.6 });
const RAMP = createLink('ramp', '100,0 100,80', {
  referencePart: { kind: 'KD', number: 2, anchorMeter: 1100.4 },
});
const MUNICIPAL_ROADS = [
  createLink('here', '0,0 100,0', { roadCategory: 'K', municipalityNumber: 3205 }),
  createLink('there', '0,9000 100,9000', { roadCategory: 'K', municipalityNumber: 3201 }),
];

function resolveText(text: string, links: RoadLink[]) {
  return resolveReference((parseReference(text) as { reference: RoadReference }).reference, links);
}

function findPoints(text: string, links: RoadLink[]) {
  const resolution = resolveText(text, links);
  return resolution.status === 'found' ? resolution.points : [];
}

function findLinkIds(text: string, links: RoadLink[]) {
  return findPoints(text, links).map(({ link }) => link.id);
}

test('interpolates the metre along its link', () => {
  const [{ point }] = findPoints('EV6 S78D1 m1200', [FIRST, SECOND]);

  expect(getDistanceMeters(point, getGridPoint(200, 0))).toBeCloseTo(0);
});

test('two links that meet at the metre give one point', () => {
  expect(findLinkIds('EV6 S78D1 m1100', [SECOND, FIRST])).toEqual(['first']);
});

test.each([
  [999, []],
  [1000, ['first']],
  [1300, ['second']],
  [1301, []],
])('the rounded ends of the line count: m%i is on %j', (meter, expected) => {
  expect(findLinkIds(`EV6 S78D1 m${meter}`, [FIRST, SECOND])).toEqual(expected);
});

test('each carriageway gives a point', () => {
  const links = [
    createLink('east', '0,0 100,0', { travelDirection: 'forward' }),
    createLink('west', '0,1 100,1', { travelDirection: 'backward' }),
  ];

  expect(findLinkIds('EV6 S78D1 m50', links)).toEqual(['east', 'west']);
});

test('a municipal road without a municipality gives a point in each', () => {
  expect(findLinkIds('KV6 S78D1 m50', MUNICIPAL_ROADS)).toEqual(['here', 'there']);
});

test('a municipality selects its road', () => {
  expect(findLinkIds('3201 KV6 S78D1 m50', MUNICIPAL_ROADS)).toEqual(['there']);
});

test('a junction part is found by its own metre', () => {
  expect(findLinkIds('EV6 S78D1 m1100 KD2 m40', [FIRST, SECOND, RAMP])).toEqual(['ramp']);
});

test("a metre off the main line gives that line's range, without its parts", () => {
  expect(resolveText('EV6 S78D1 m40', [SECOND, RAMP, FIRST])).toEqual({
    status: 'notFound',
    meterRange: { fromMeter: 1000, toMeter: 1300 },
  });
});

test.each([
  'EV6 S78D2 m1050',
  'EA6 S78D1 m1050',
  'EV6 S78D1 m1102 KD2 m40',
  'EV6 S78D1 m1100 SD2 m40',
])('%s names no line', (text) => {
  expect(resolveText(text, [FIRST, RAMP])).toEqual({ status: 'notFound', meterRange: null });
});
