import { getDistanceMeters } from '@/domain/geometry/point';
import { toVertex } from '@/domain/geometry/polyline';

import { replayDrive, simulateDrive } from './drives';
import { getFixTime } from '../../../test/fixtures/drives';
import { getGridPoint, GRID_ORIGIN } from '../../../test/fixtures/links';

const DRIVE = {
  speedMetersPerSecond: 10,
  path: [toVertex(GRID_ORIGIN), toVertex(getGridPoint(45, 0))],
  tunnelRanges: [[15, 35]],
};

test('a simulated drive advances at its speed and has no signal in a tunnel', () => {
  const fixes = [...simulateDrive(DRIVE, 0, { speedFactor: 1, accuracyMeters: 0 })];
  const distances = fixes.map((fix) => fix && Math.round(getDistanceMeters(GRID_ORIGIN, fix)));
  expect(distances).toEqual([0, 10, null, null, 40]);
});

test('68% of simulated fixes lie within their reported accuracy', () => {
  const track = simulateDrive(DRIVE, 0, { speedFactor: 0, accuracyMeters: 10 });
  const fixes = Array.from({ length: 20_000 }, () => track.next().value);
  const accurateFixes = fixes.filter((fix) => getDistanceMeters(GRID_ORIGIN, fix) <= 10);
  expect(accurateFixes.length / fixes.length).toBeCloseTo(0.68, 1);
});

test('a recorded drive keeps the gaps between its fixes', () => {
  const fixes = [0, 1, 4].map((second) => ({ speed: second, time: getFixTime(second) }));
  expect([...replayDrive({ fixes })]).toEqual([
    { speed: 0 },
    { speed: 1 },
    null,
    null,
    { speed: 4 },
  ]);
});
