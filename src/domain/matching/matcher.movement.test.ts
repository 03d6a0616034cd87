import { createDrive, createStop } from '../../../test/fixtures/drives';
import {
  createRoadLinks,
  getFinalState,
  getMeter,
  getRoadSequence,
  joinDrives,
  matchFixes,
} from '../../../test/support/matcherScenario';

const MAIN = createRoadLinks('main', '0,0 200,0 1000,0');

const DIVIDED_ROAD = [
  ...createRoadLinks('eastbound', '0,0 300,0 1000,0', { travelDirection: 'forward' }),
  ...createRoadLinks('westbound', '0,12 300,12 1000,12', { travelDirection: 'backward' }),
];

test('a stop at a signal keeps its carriageway while the fixes drift onto the opposite one', () => {
  const fixes = joinDrives(
    createDrive('0,0 200,0', { speed: 10 }),
    ...[0, 3, 6, 9, 12].map((northMeters) => createStop([205, northMeters], 30)),
  );

  expect(getRoadSequence(matchFixes(DIVIDED_ROAD, fixes))).toEqual(['eastbound']);
});

test('the metre follows a user who moves too slowly for the receiver to report a speed', () => {
  const fixes = joinDrives(
    createDrive('105,0 90,0', { speed: 0.3, fields: { speed: 0 } }),
    createStop([90, 0], 120),
  );

  expect(Math.abs(getMeter(getFinalState(MAIN, fixes)) - 90)).toBeLessThanOrEqual(1);
});

test('a clearly wrong road is corrected while standing still', () => {
  const links = [...MAIN, ...createRoadLinks('parallel', '0,20 1000,20', { roadNumber: 7 })];
  const fixes = joinDrives(createStop([100, 20], 2), createStop([100, 0], 12));

  expect(getRoadSequence(matchFixes(links, fixes))).toEqual(['parallel', 'main']);
});

test('the metre follows a receiver whose first fixes at rest were inaccurate', () => {
  const fixes = joinDrives(
    createStop([112, 0], 2, { fields: { accuracy: 25 } }),
    createStop([100, 0], 10),
  );

  expect(Math.abs(getMeter(getFinalState(MAIN, fixes)) - 100)).toBeLessThanOrEqual(3);
});

test('a queue past a side road stays on the main road', () => {
  const links = [...MAIN, ...createRoadLinks('side', '200,0 200,200', { roadNumber: 7 })];
  const queue = [180, 190, 200, 210].flatMap((eastMeters) => [
    createStop([eastMeters, 7], 20),
    createDrive(`${eastMeters + 1},7 ${eastMeters + 9},7`, { speed: 1 }),
  ]);

  const states = matchFixes(links, joinDrives(createDrive('0,7 176,7', { speed: 8 }), ...queue));

  expect(getRoadSequence(states)).toEqual(['main']);
});

test('a U-turn on a two-way road changes the direction', () => {
  const fixes = createDrive('0,-2 200,-2 203,0 200,2 180,2', { speed: 4 });

  expect(getFinalState(MAIN, fixes).match).toMatchObject({ direction: 'descending', side: 'left' });
});

test('a U-turn through a gap in the median reaches the opposite carriageway', () => {
  const links = [...DIVIDED_ROAD, ...createRoadLinks('gap', '300,0 300,12')];

  const states = matchFixes(links, createDrive('100,0 300,0 300,12 100,12', { speed: 4 }));

  expect(getRoadSequence(states)).toEqual(['eastbound', 'gap', 'westbound']);
});

test('a U-turn through a gap that the network lacks reaches the opposite carriageway', () => {
  const fixes = joinDrives(
    createDrive('400,0 600,0 600,12', { speed: 4 }),
    createDrive('592,12 450,12', { speed: 12 }),
  );

  expect(getRoadSequence(matchFixes(DIVIDED_ROAD, fixes))).toEqual(['eastbound', 'westbound']);
});

test('reversing on a carriageway stays on it', () => {
  const fixes = joinDrives(
    createDrive('0,3 200,3', { speed: 8 }),
    createStop([204, 3], 5),
    createDrive('203,3 130,3', { speed: 2.5 }),
  );

  expect(getRoadSequence(matchFixes(DIVIDED_ROAD, fixes))).toEqual(['eastbound']);
});

describe('a work vehicle at 3 m/s', () => {
  test('turns into a side road', () => {
    const links = [...MAIN, ...createRoadLinks('side', '200,0 200,200', { roadNumber: 7 })];

    const states = matchFixes(
      links,
      createDrive('100,0 200,0 200,60', { speed: 3, error: [5, 5] }),
    );

    expect(getRoadSequence(states)).toEqual(['main', 'side']);
  });

  test('stays on a carriageway that it drives against the traffic', () => {
    const states = matchFixes(DIVIDED_ROAD, createDrive('900,0 100,0', { speed: 3 }));

    expect(getRoadSequence(states)).toEqual(['eastbound']);
  });
});

describe('beside a cycle path', () => {
  const links = [...MAIN, ...createRoadLinks('path', '0,10 1000,10', { roadType: 'footCycle' })];

  test('a car stays on the road, although the fixes are nearer to the path', () => {
    expect(getRoadSequence(matchFixes(links, createDrive('0,7 1000,7')))).toEqual(['main']);
  });

  test('a walker who leaves the road for the path gets the path', () => {
    const fixes = createDrive('0,2 100,2 104,10 150,10', { speed: 1.4 });

    expect(getRoadSequence(matchFixes(links, fixes))).toEqual(['main', 'path']);
  });

  test('a vehicle that slows to walking pace without stopping stays on the road', () => {
    const fixes = joinDrives(createDrive('0,7 90,7'), createDrive('98,7 300,7', { speed: 1.8 }));

    expect(getRoadSequence(matchFixes(links, fixes))).toEqual(['main']);
  });

  test('a driver who parks and walks over to the path gets the path within 15 m', () => {
    const fixes = joinDrives(
      createDrive('0,2 90,2'),
      createStop([97, 2], 20),
      createDrive('97,2 100,10 115,10', { speed: 1.4 }),
    );

    expect(getRoadSequence(matchFixes(links, fixes))).toEqual(['main', 'path']);
  });

  test('a plough that crosses to the path at 4.5 m/s keeps the path', () => {
    const fixes = createDrive('0,0 100,0 125,10 900,10', { speed: 4.5 });

    expect(getRoadSequence(matchFixes(links, fixes))).toEqual(['main', 'path']);
  });

  test('a walker who keeps to the verge stays on the road', () => {
    const fixes = createDrive('0,3 500,3', { speed: 1.4 });

    expect(getRoadSequence(matchFixes(links, fixes))).toEqual(['main']);
  });
});

test.each([
  [1.9, true],
  [2, false],
])('at %d m/s, ignoring the reported heading is %s', (speed, isIgnored) => {
  const links = [...MAIN, ...createRoadLinks('crossing', '100,-100 100,100', { roadNumber: 7 })];
  const [eastward, northward] = [90, 0].map((heading) =>
    matchFixes(links, createDrive('97,3 105,3', { speed, fields: { heading } })).map(
      ({ match }) => match,
    ),
  );

  expect(JSON.stringify(eastward) === JSON.stringify(northward)).toBe(isIgnored);
});
