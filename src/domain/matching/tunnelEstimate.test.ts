import { createLinkIndex } from './linkIndex';
import { estimateTunnelPosition } from './tunnelEstimate';
import { createDrive } from '../../../test/fixtures/drives';
import { createRoadLinks, getFinalState } from '../../../test/support/matcherScenario';
import { getLinkMeter } from '../reference/roadReference';

const LINKS = [
  ...createRoadLinks('west', '0,0 200,0'),
  ...createRoadLinks('tunnel', '200,0 700,0 1200,0', { fromMeter: 200, structureType: 'tunnel' }),
  ...createRoadLinks('east', '1200,0 1400,0', { fromMeter: 1200 }),
];

function estimateAfterDrive(path, elapsedSeconds, links = LINKS) {
  const { match } = getFinalState(links, createDrive(path, { speed: 20 }));
  return estimateTunnelPosition(match, 20, elapsedSeconds, createLinkIndex(links));
}

test('the estimate advances at the entry speed from a last fix before the portal', () => {
  expect(getLinkMeter(estimateAfterDrive('5,0 185,0', 10))).toBe(385);
});

test('the estimate descends for a vehicle that enters from the other end', () => {
  expect(getLinkMeter(estimateAfterDrive('1395,0 1215,0', 10))).toBe(1015);
});

test('the estimate enters a tunnel that starts just beyond a junction', () => {
  const links = [
    ...createRoadLinks('street', '-100,0 0,0 100,0', { roadNumber: 7 }),
    ...createRoadLinks('approach', '0,0 0,20'),
    ...createRoadLinks('tunnel', '0,20 0,500', { fromMeter: 20, structureType: 'tunnel' }),
  ];

  expect(getLinkMeter(estimateAfterDrive('-95,0 -15,0', 10, links))).toBe(185);
});

test('an estimate can be advanced again', () => {
  const estimate = estimateAfterDrive('5,0 185,0', 5);

  expect(getLinkMeter(estimateTunnelPosition(estimate, 20, 3, createLinkIndex(LINKS)))).toBe(345);
});

test('the estimate stops at the exit', () => {
  expect(getLinkMeter(estimateAfterDrive('5,0 185,0', 300))).toBe(1200);
});

test('the estimate stops at a fork', () => {
  const branch = createRoadLinks('branch', '700,0 900,-60', {
    roadNumber: 7,
    structureType: 'tunnel',
  });

  expect(getLinkMeter(estimateAfterDrive('5,0 185,0', 40, [...LINKS, ...branch]))).toBe(700);
});

test('the estimate passes a ramp that only joins the tunnel', () => {
  const ramp = createRoadLinks('ramp', '500,-60 700,0', {
    travelDirection: 'forward',
    structureType: 'tunnel',
  });

  expect(getLinkMeter(estimateAfterDrive('5,0 185,0', 40, [...LINKS, ...ramp]))).toBe(985);
});

test.each([
  ['ended 95 m before the portal', '5,0 105,0'],
  ['lead away from the portal', '1205,0 1245,0'],
])('there is no estimate if the fixes %s', (_description, path) => {
  expect(estimateAfterDrive(path, 10)).toBeNull();
});
