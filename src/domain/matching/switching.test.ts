import { createLinkIndex } from './linkIndex';
import { rematchLastFix } from './matcher';
import { createDrive, createFix, getFixTime } from '../../../test/fixtures/drives';
import {
  createRoadLinks,
  getFinalState,
  getRoadName,
  getRoadSequence,
  matchFixes,
} from '../../../test/support/matcherScenario';

const LINKS = [
  ...createRoadLinks('main', '0,0 300,0 1000,0'),
  ...createRoadLinks('north', '0,45 250,45', { roadNumber: 7 }),
  ...createRoadLinks('south', '0,-45 250,-45', { roadNumber: 8 }),
  ...createRoadLinks('side', '300,0 300,300', { roadNumber: 9 }),
];

function driveEast(speed, northOffsets) {
  return northOffsets.map((northMeters, seconds) =>
    createFix([speed * seconds, northMeters], { speed, heading: 90, time: getFixTime(seconds) }),
  );
}

test('above 5 m/s, an unconnected road wins at the third fix in which it scores best', () => {
  const states = matchFixes(LINKS, driveEast(5.1, [0, 0, 45, 45, 45]));

  expect(states.map(getRoadName)).toEqual(['main', 'main', 'main', 'main', 'north']);
});

test('at 5 m/s, the best score wins at once', () => {
  const states = matchFixes(LINKS, driveEast(5, [0, 0, 45]));

  expect(states.map(getRoadName)).toEqual(['main', 'main', 'north']);
});

test('the three fixes must be consecutive', () => {
  const states = matchFixes(LINKS, driveEast(15, [0, 0, 45, 45, 0, 45, 45]));

  expect(getRoadSequence(states)).toEqual(['main']);
});

test('the three fixes must favour one road', () => {
  const states = matchFixes(LINKS, driveEast(15, [0, 0, 45, 45, -45]));

  expect(getRoadSequence(states)).toEqual(['main']);
});

test('matching a fix again does not count as another fix', () => {
  const state = getFinalState(LINKS, driveEast(15, [0, 0, 45, 45]));

  expect(getRoadName(rematchLastFix(state, createLinkIndex(LINKS)))).toBe('main');
});

test('a road that is no longer within 50 m is left at once', () => {
  const states = matchFixes(LINKS, driveEast(15, [0, 0, 55]));

  expect(states.map(getRoadName)).toEqual(['main', 'main', 'north']);
});

test('a turn through a junction shows at the first fix after it', () => {
  const states = matchFixes(LINKS, createDrive('265,0 300,0 300,10'));

  expect(states.map(getRoadName)).toEqual(['main', 'main', 'main', 'side']);
});
