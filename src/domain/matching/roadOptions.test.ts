import { createLinkIndex } from './linkIndex';
import { INITIAL_MATCHER_STATE } from './matcher';
import { getRoadOptions } from './roadOptions';
import { createFix } from '../../../test/fixtures/drives';
import { createRoadLinks, getFinalState } from '../../../test/support/matcherScenario';

const LINKS = [
  ...createRoadLinks('eastbound', '0,0 100,0 500,0', { travelDirection: 'forward' }),
  ...createRoadLinks('westbound', '0,12 500,12', { travelDirection: 'backward' }),
  ...createRoadLinks('ramp', '100,0 150,-16 500,-16', {
    referencePart: { kind: 'KD', number: 1, anchorMeter: 100 },
  }),
  ...createRoadLinks('path', '0,25 500,25', { roadType: 'footCycle' }),
  ...createRoadLinks('street', '0,60 500,60', { roadCategory: 'K' }),
];

function getOptionsAt(offset, previousOptions, links = LINKS) {
  const state = getFinalState(links, [createFix(offset)]);
  return getRoadOptions(state, createLinkIndex(links), previousOptions);
}

function getNames(options) {
  return options.map(({ link }) => link.streetName);
}

test('each road and carriageway within 50 m has one option, nearest first', () => {
  expect(getNames(getOptionsAt([170, 0]))).toEqual(['eastbound', 'westbound', 'ramp', 'path']);
});

test.each([
  [49.9, ['street']],
  [50.1, []],
])('a road %d m away gives the options %p', (distanceMeters, expectedNames) => {
  expect(getNames(getOptionsAt([170, 60 + distanceMeters]))).toEqual(expectedNames);
});

test('only the option of the matched road is marked', () => {
  expect(getNames(getOptionsAt([170, 0]).filter(({ isMatched }) => isMatched))).toEqual([
    'eastbound',
  ]);
});

test('a one-way option has the bearing of its traffic', () => {
  const bearings = getOptionsAt([170, 0]).map((option) => option.travelBearingDegrees);

  expect(bearings).toEqual([90, 270, null, null]);
});

test('earlier options keep their order, and a new road is appended', () => {
  const options = getOptionsAt([200, 24], getOptionsAt([170, 0]));

  expect(getNames(options)).toEqual(['eastbound', 'westbound', 'ramp', 'path', 'street']);
});

test('earlier options keep their keys on other links of their roads', () => {
  const previousOptions = getOptionsAt([170, 0]);

  const options = getOptionsAt([210, 0], previousOptions);

  expect(options.map(({ key }) => key)).toEqual(previousOptions.map(({ key }) => key));
});

test('a road that a roundabout interrupts has one option', () => {
  const links = [
    ...createRoadLinks('before', '0,0 100,0'),
    ...createRoadLinks('after', '130,0 300,0'),
  ];

  expect(getNames(getOptionsAt([110, 0], [], links))).toEqual(['before']);
});

test.each([
  [180, ['two-way']],
  [240, ['eastbound', 'westbound']],
])('at %d m, a road that divides at 200 m has the options %p', (eastMeters, expectedNames) => {
  const links = [
    ...createRoadLinks('two-way', '0,0 200,0'),
    ...createRoadLinks('eastbound', '200,0 230,-5 400,-5', { travelDirection: 'forward' }),
    ...createRoadLinks('westbound', '200,0 230,5 400,5', { travelDirection: 'backward' }),
  ];

  expect(getNames(getOptionsAt([eastMeters, -2], [], links))).toEqual(expectedNames);
});

test('municipal roads with one number in two municipalities have an option each', () => {
  const links = [
    ...createRoadLinks('west', '0,0 100,0', { roadCategory: 'K', municipalityNumber: 3201 }),
    ...createRoadLinks('east', '100,0 200,0', { roadCategory: 'K', municipalityNumber: 3203 }),
  ];

  expect(getNames(getOptionsAt([90, 0], [], links))).toEqual(['west', 'east']);
});

test('two roads without a number have an option each', () => {
  const unnumbered = { roadNumber: null, section: null, subsection: null };
  const links = [
    ...createRoadLinks('south', '0,0 100,0', { ...unnumbered, sequenceId: 1 }),
    ...createRoadLinks('north', '0,20 100,20', { ...unnumbered, sequenceId: 2 }),
  ];

  expect(getNames(getOptionsAt([50, 0], [], links))).toEqual(['south', 'north']);
});

test('there are no options before the first fix', () => {
  expect(getRoadOptions(INITIAL_MATCHER_STATE, createLinkIndex(LINKS))).toEqual([]);
});
