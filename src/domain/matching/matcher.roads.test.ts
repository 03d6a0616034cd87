import { createDrive, createFix } from '../../../test/fixtures/drives';
import {
  createRoadLinks,
  getFinalState,
  getMeter,
  getRoadName,
  getRoadSequence,
  joinDrives,
  matchFixes,
} from '../../../test/support/matcherScenario';

const MAIN = createRoadLinks('main', '0,0 400,0 2000,0');

test('the metre advances with the vehicle across short links', () => {
  const states = matchFixes(MAIN, createDrive('5,0 80,0'));

  expect(states.map(getMeter)).toEqual([5, 20, 35, 50, 65, 80]);
});

describe('an overpass', () => {
  const links = [
    ...MAIN,
    ...createRoadLinks('bridge', '500,-300 500,300', { roadNumber: 7, structureType: 'bridge' }),
  ];

  test.each([25, 4])('is not matched while passing under it at %d m/s', (speed) => {
    const states = matchFixes(links, createDrive('300,0 700,0', { speed, error: [0, 8] }));

    expect(getRoadSequence(states)).toEqual(['main']);
  });

  test.each([25, 4])('stays matched while passing over it at %d m/s', (speed) => {
    const states = matchFixes(links, createDrive('500,-200 500,200', { speed, error: [8, 0] }));

    expect(getRoadSequence(states)).toEqual(['bridge']);
  });
});

test('a parallel road 15 m away is not matched while the error leans 10 m towards it for a minute', () => {
  const links = [...MAIN, ...createRoadLinks('parallel', '0,15 2000,15', { roadNumber: 7 })];

  const states = matchFixes(
    links,
    createDrive('0,0 450,0 525,10 1425,10 1500,0 1700,0', { fields: { heading: 90 } }),
  );

  expect(getRoadSequence(states)).toEqual(['main']);
});

describe('an exit ramp', () => {
  const ramp = createRoadLinks('ramp', '400,0 550,-15 650,-50', {
    roadType: 'ramp',
    travelDirection: 'forward',
    referencePart: { kind: 'KD', number: 1, anchorMeter: 400 },
  });

  test('is matched when taken, although the error leans towards the main road', () => {
    const fixes = createDrive('0,0 400,0 550,-15 650,-50', { speed: 20, error: [0, 6] });

    const states = matchFixes([...MAIN, ...ramp], fixes);

    expect(getRoadSequence(states.slice(22))).toEqual(['ramp']);
  });

  test('that adjoins the main road is recognized by the braking', () => {
    const exitLane = createRoadLinks('lane', '400,0 480,-5 900,-5', {
      roadNumber: 7,
      roadType: 'ramp',
    });
    const braking = Array.from({ length: 13 }, (_, seconds) =>
      createFix([475 + 25 * seconds - seconds ** 2 / 2, -2], { speed: 25 - seconds, heading: 90 }),
    );
    const fixes = joinDrives(createDrive('0,-2 450,-2', { speed: 25 }), braking);

    expect(getRoadSequence(matchFixes([...MAIN, ...exitLane], fixes))).toEqual(['main', 'lane']);
  });

  test('is not matched when passed, although the error leans towards it', () => {
    const fixes = createDrive('0,0 800,0', { speed: 20, error: [0, -6] });

    expect(getRoadSequence(matchFixes([...MAIN, ...ramp], fixes))).toEqual(['main']);
  });
});

test('a roundabout is followed past two exits to the third', () => {
  const links = [
    ...createRoadLinks('roundabout', '-14,0 -10,-10 0,-14 10,-10 14,0 10,10 0,14 -10,10 -14,0', {
      roadType: 'roundabout',
      travelDirection: 'forward',
    }),
    ...createRoadLinks('west', '-200,0 -14,0', { roadNumber: 1 }),
    ...createRoadLinks('south', '0,-14 0,-200', { roadNumber: 2 }),
    ...createRoadLinks('east', '14,0 200,0', { roadNumber: 3 }),
    ...createRoadLinks('north', '0,14 0,200', { roadNumber: 4 }),
  ];
  const path = '-150,0 -14,0 -10,-10 0,-14 10,-10 14,0 10,10 0,14 0,150';

  const states = matchFixes(links, createDrive(path, { speed: 7, error: [4, -4] }));

  expect(getRoadSequence(states)).toEqual(['west', 'roundabout', 'north']);
});

test('the metre follows hairpins whose next leg is nearer to the fixes', () => {
  const path = '0,0 200,0 207,7 200,14 100,14 93,21 100,28 200,28';
  const fixes = createDrive(path, { speed: 8, error: [0, 8], fields: { accuracy: 8 } });

  const meters = matchFixes(createRoadLinks('pass', path), fixes).map(getMeter);

  const errors = meters.map((meter, index) => Math.abs(meter - 8 * index));
  expect(Math.max(...errors)).toBeLessThan(5);
});

test('a bend reveals the GPS error along the road, which is then removed from the metre', () => {
  const path = '0,0 0,300 100,300';
  const fixes = createDrive('0,0 0,300 30,300', {
    speed: 10,
    error: [7, 0],
    fields: { accuracy: 10 },
  });

  const state = getFinalState(createRoadLinks('main', path), fixes);

  expect(Math.abs(getMeter(state) - 330)).toBeLessThanOrEqual(2);
});

describe('a tunnel beneath a surface road', () => {
  const links = [
    ...createRoadLinks('tunnel', '0,0 1000,0', { structureType: 'tunnel' }),
    ...createRoadLinks('surface', '0,4 1000,4', { roadCategory: 'K' }),
    ...createRoadLinks('exit', '1000,0 1300,0'),
  ];

  test('is not matched while fixes arrive, although it is as near', () => {
    expect(getRoadSequence(matchFixes(links, createDrive('100,2 900,2')))).toEqual(['surface']);
  });

  test('is followed across a gap in the fixes to its own exit', () => {
    const entrance = createRoadLinks('entrance', '-300,0 0,0');
    const neighbour = createRoadLinks('neighbour', '1000,10 1300,10', { roadNumber: 7 });
    const fixes = [
      ...createDrive('-300,0 -20,0', { speed: 20 }),
      ...createDrive('1020,5 1200,5', { speed: 20, startSeconds: 66 }),
    ];

    const states = matchFixes([...neighbour, ...entrance, ...links], fixes);

    expect(getRoadSequence(states)).toEqual(['entrance', 'exit']);
  });
});

test('the metre jumps where a separately metred carriageway joins the two-way road', () => {
  const links = [
    ...createRoadLinks('two-way', '0,0 200,0'),
    ...createRoadLinks('eastbound', '200,0 240,-10 500,-10', {
      fromMeter: 200,
      travelDirection: 'forward',
    }),
    ...createRoadLinks('westbound', '200,0 500,0', {
      fromMeter: 5000,
      travelDirection: 'backward',
    }),
  ];

  const states = matchFixes(links, createDrive('270,0 170,0', { speed: 20 }));

  expect(states.map(getMeter)).toEqual([5070, 5050, 5030, 5010, 190, 170]);
});

test('leaving the network gives no match, and returning to another road matches it', () => {
  const links = [...MAIN, ...createRoadLinks('north', '0,200 1000,200', { roadNumber: 7 })];

  const states = matchFixes(links, createDrive('0,0 200,0 200,200 400,200', { speed: 8 }));

  expect(getRoadSequence(states)).toEqual(['main', null, 'north']);
});

test('a wrong first match is corrected within 15 s', () => {
  const links = [...MAIN, ...createRoadLinks('parallel', '0,20 2000,20', { roadNumber: 7 })];

  const states = matchFixes(
    links,
    joinDrives(createDrive('0,20 15,20'), createDrive('30,0 240,0')),
  );

  expect(getRoadSequence(states)).toEqual(['parallel', 'main']);
});

test('a multipath burst onto a parallel road does not move the match', () => {
  const links = [...MAIN, ...createRoadLinks('parallel', '0,25 2000,25', { roadNumber: 7 })];
  const fixes = joinDrives(
    createDrive('0,0 300,0'),
    createDrive('315,25 375,25'),
    createDrive('390,0 600,0'),
  );

  expect(getRoadSequence(matchFixes(links, fixes))).toEqual(['main']);
});

test.each([
  [49.9, 'main'],
  [50.1, null],
])('a fix %d m from the only road matches %s', (distanceMeters, expectedName) => {
  const state = getFinalState(MAIN, createDrive(`0,${distanceMeters} 100,${distanceMeters}`));

  expect(getRoadName(state)).toBe(expectedName);
});

test.each([
  [49.9, 'main'],
  [50.1, null],
])('an inaccurate fix %d m from the matched road matches %s', (distanceMeters, expectedName) => {
  const fixes = createDrive(`100,45 190,${distanceMeters}`, { fields: { accuracy: 40 } });

  expect(getRoadName(getFinalState(MAIN, fixes))).toBe(expectedName);
});
