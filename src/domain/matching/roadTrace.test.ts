import { createLinkIndex } from './linkIndex';
import { getRoadPolyline } from './roadTrace';
import { createDrive } from '../../../test/fixtures/drives';
import { createLink, GRID_ORIGIN, parseOffsets } from '../../../test/fixtures/links';
import { createRoadLinks, getFinalState } from '../../../test/support/matcherScenario';
import { getPlaneOffset } from '../geometry/point';
import { toPoint } from '../geometry/polyline';

/** The first and last point of the polyline around the end of a drive along `path`. */
function getPolylineEnds(links, path, behindMeters, aheadMeters) {
  const { match } = getFinalState(links, createDrive(path, { speed: 10 }));
  const polyline = getRoadPolyline(match, behindMeters, aheadMeters, createLinkIndex(links));
  return [polyline[0], polyline.at(-1)]
    .map((vertex) => Object.values(getPlaneOffset(GRID_ORIGIN, toPoint(vertex))).map(Math.round))
    .join(' ');
}

const BEND = [
  ...createRoadLinks('main', '0,0 200,0 200,300'),
  ...createRoadLinks('straight', '200,0 500,0', { roadNumber: 7 }),
];

test('the polyline follows the road round a bend where another road goes straight on', () => {
  expect(getPolylineEnds(BEND, '100,0 150,0', 100, 200)).toBe('50,0 200,150');
});

test('the polyline is in the order of travel and stops where the road ends', () => {
  expect(getPolylineEnds(BEND, '150,0 100,0', 50, 500)).toBe('150,0 0,0');
});

test('the polyline continues through a link whose rounded ends coincide', () => {
  const links = [
    ...createRoadLinks('north', '0,200 0,0.01'),
    createLink('point', parseOffsets('0,0 0,0'), { startNodeId: '0,0.01' }),
    ...createRoadLinks('south', '0,0 5,-200'),
  ];

  expect(getPolylineEnds(links, '0,150 0,100', 50, 500)).toBe('0,150 5,-200');
});

test('behind a two-way road, the polyline takes the carriageway that leads into it', () => {
  const links = [
    ...createRoadLinks('eastbound', '0,-6 160,-6 200,0', { travelDirection: 'forward' }),
    ...createRoadLinks('westbound', '0,6 160,6 200,0', { travelDirection: 'backward' }),
    ...createRoadLinks('two-way', '200,0 400,0'),
  ];

  expect(getPolylineEnds(links, '250,0 300,0', 500, 50)).toBe('0,-6 350,0');
});
