import { createLinkIndex } from './linkIndex';
import { pinRoad, releaseRoad, rematchLastFix } from './matcher';
import { createDrive, createStop } from '../../../test/fixtures/drives';
import {
  createRoadLinks,
  getFinalState,
  getMeter,
  getRoadName,
  getRoadSequence,
  matchFixes,
} from '../../../test/support/matcherScenario';

const MAIN = createRoadLinks('main', '0,0 1000,0');
const PARALLEL = createRoadLinks('parallel', '0,20 200,20', { roadNumber: 7 });
const LINKS = [...MAIN, ...PARALLEL];

/** Pins `linkId` after the first fix, and returns that state and those after the other fixes. */
function matchWithPin(links, linkId, [firstFix, ...fixes]) {
  const linkIndex = createLinkIndex(links);
  const pinned = pinRoad(getFinalState(links, [firstFix]), linkIndex.getLink(linkId), linkIndex);
  return [pinned, ...matchFixes(links, fixes, pinned)];
}

test('a pin changes the match without a new fix', () => {
  const [state] = matchWithPin(LINKS, 'parallel-2', createStop([50, 0], 1));

  expect([state.match.mode, getRoadName(state), getMeter(state)]).toEqual([
    'manual',
    'parallel',
    50,
  ]);
});

test('a release returns to the automatic match without a new fix or a notice', () => {
  const [pinned] = matchWithPin(LINKS, 'parallel-2', createStop([50, 0], 1));

  const state = releaseRoad(pinned, createLinkIndex(LINKS));

  expect(state).toMatchObject({
    match: { mode: 'auto', link: { id: 'main-2' } },
    wasOverrideReleased: false,
  });
});

test('a pin follows its road across links and sections', () => {
  const nextSection = createRoadLinks('next', '200,20 400,20', { roadNumber: 7, section: 79 });

  const states = matchWithPin([...LINKS, ...nextSection], 'parallel-7', createDrive('150,0 240,0'));

  expect(states.map(getMeter)).toEqual([150, 165, 180, 195, 10, 25, 40]);
});

test('a pin follows its road beyond a roundabout that interrupts it', () => {
  const resumed = createRoadLinks('resumed', '240,20 600,20', { roadNumber: 7 });

  const states = matchWithPin([...LINKS, ...resumed], 'parallel-0', createDrive('0,0 600,0'));

  expect(getRoadSequence(states)).toEqual(['parallel', 'resumed']);
});

test('a pin does not move onto a nearer arm of the same road', () => {
  const links = [
    ...createRoadLinks('main', '0,0 100,0 400,0'),
    ...createRoadLinks('arm', '100,0 130,15 400,15', { subsection: 2 }),
  ];

  expect(
    getRoadSequence(matchWithPin(links, 'main-0', createDrive('0,12 380,12', { speed: 10 }))),
  ).toEqual(['main']);
});

test.each([
  [10, 10],
  [-2, 0],
])(
  'a pin on an arm holds %d m north of the main line, which is nearer',
  (northMeters, expectedMeter) => {
    const links = [
      ...createRoadLinks('main', '0,0 100,0 400,0'),
      ...createRoadLinks('arm', '100,0 100,100', { subsection: 2 }),
    ];

    const [state] = matchWithPin(links, 'arm-0', createStop([85, northMeters], 1));

    expect([getRoadName(state), getMeter(state)]).toEqual(['arm', expectedMeter]);
  },
);

test('a pin keeps its section inside a corner, where the next section is nearer', () => {
  const links = [
    ...createRoadLinks('first', '0,0 100,0'),
    ...createRoadLinks('second', '100,0 100,100', { section: 79 }),
  ];

  const [state] = matchWithPin(links, 'second-0', createStop([85, 10], 1));

  expect(getRoadName(state)).toBe('second');
});

describe('a pin on a section that starts beyond a roundabout', () => {
  const links = [
    ...createRoadLinks('before', '0,0 100,0'),
    ...createRoadLinks('beyond', '130,0 300,0', { section: 79 }),
  ];

  test('shows that section while the user approaches it on the nearer one', () => {
    const states = matchWithPin(links, 'beyond-0', createDrive('90,0 200,0', { speed: 5 }));

    expect(getRoadSequence(states)).toEqual(['beyond']);
  });

  test('follows the road once the user has moved away by more than the accuracy', () => {
    const states = matchWithPin(links, 'beyond-0', createDrive('90,0 82,0', { speed: 4 }));

    expect(states.map(getRoadName)).toEqual(['beyond', 'beyond', 'before']);
  });
});

test('a pin takes the carriageway of the travel direction where a road resumes divided', () => {
  const links = [
    ...createRoadLinks('two-way', '0,0 200,0'),
    ...createRoadLinks('eastbound', '230,-6 600,-6', { travelDirection: 'forward' }),
    ...createRoadLinks('westbound', '230,6 600,6', { travelDirection: 'backward' }),
  ];

  const states = matchWithPin(links, 'two-way-0', createDrive('0,2 600,2'));

  expect(getRoadSequence(states)).toEqual(['two-way', 'eastbound']);
});

test('a pin moves to the links that a sync put in place of its road', () => {
  const [pinned] = matchWithPin(LINKS, 'parallel-2', createStop([50, 0], 1));
  const resurveyed = createRoadLinks('resurveyed', '0,21 200,21', { roadNumber: 7 });

  const state = rematchLastFix(pinned, createLinkIndex([...MAIN, ...resurveyed]));

  expect(getRoadName(state)).toBe('resurveyed');
});

describe('on a road that divides', () => {
  const links = [
    ...createRoadLinks('two-way', '0,0 200,0'),
    ...createRoadLinks('eastbound', '200,0 240,-6 600,-6', { travelDirection: 'forward' }),
    ...createRoadLinks('westbound', '200,0 240,6 600,6', { travelDirection: 'backward' }),
  ];

  test('a pin takes the carriageway of the travel direction, not the nearer one', () => {
    const states = matchWithPin(links, 'two-way-0', createDrive('0,6 600,6'));

    expect(getRoadSequence(states)).toEqual(['two-way', 'eastbound']);
  });

  test('a pin keeps a carriageway that the vehicle is not on', () => {
    const states = matchWithPin(links, 'westbound-3', createDrive('250,-6 600,-6'));

    expect(getRoadSequence(states)).toEqual(['westbound']);
  });
});

describe('automatic release', () => {
  /** Fixes `distanceMeters` from the pinned road, of which the last is `seconds` after the first. */
  function createDistantStop(distanceMeters, seconds, options) {
    return createStop([50, 20 + distanceMeters], seconds + 1, { startSeconds: 1, ...options });
  }

  function matchAfterPin(...stops) {
    return matchWithPin(LINKS, 'parallel-2', [...createStop([50, 0], 1), ...stops.flat()]);
  }

  test.each([
    [100.1, 10, undefined],
    [100.1, 9, 'manual'],
    [99.9, 60, 'manual'],
  ])('%d m away for %d s leaves the mode %s', (distanceMeters, seconds, expectedMode) => {
    const states = matchAfterPin(createDistantStop(distanceMeters, seconds));

    expect(states.at(-1).match?.mode).toBe(expectedMode);
  });

  test('is reported by exactly one state', () => {
    const states = matchAfterPin(createDistantStop(101, 20));

    expect(states.filter((state) => state.wasOverrideReleased)).toEqual([states[11]]);
  });

  test('starts counting again after a fix near the road', () => {
    const states = matchAfterPin(
      createDistantStop(101, 8),
      createDistantStop(99, 0, { startSeconds: 10 }),
      createDistantStop(101, 8, { startSeconds: 11 }),
    );

    expect(states.at(-1).match.mode).toBe('manual');
  });

  test.each([
    [30, true],
    [31, false],
  ])('with an accuracy of %d m is %s', (accuracy, isReleased) => {
    const states = matchAfterPin(createDistantStop(150, 20, { fields: { accuracy } }));

    expect(states.some((state) => state.wasOverrideReleased)).toBe(isReleased);
  });
});
