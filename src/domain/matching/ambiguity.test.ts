import { createLinkIndex } from './linkIndex';
import { pinRoad } from './matcher';
import { createDrive } from '../../../test/fixtures/drives';
import { createRoadLinks, getFinalState, matchFixes } from '../../../test/support/matcherScenario';

const MAIN = createRoadLinks('main', '0,0 300,0 2000,0');
const LINKS = [...MAIN, ...createRoadLinks('parallel', '0,12 2000,12', { roadNumber: 7 })];

function getOfferedKeys(states) {
  return [...new Set(states.map(({ alternative }) => alternative?.key))];
}

test('midway between two roads, the other one is offered', () => {
  const { match, alternative } = getFinalState(LINKS, createDrive('0,5.8 100,5.8'));

  expect([match.link.streetName, alternative.link.streetName]).toEqual(['main', 'parallel']);
});

test('midway between two roads, the confidence is about a half', () => {
  expect(getFinalState(LINKS, createDrive('0,6 100,6')).match.confidence).toBeCloseTo(0.5, 1);
});

test('on one of two roads, the match is confident and nothing is offered', () => {
  const state = getFinalState(LINKS, createDrive('0,0 300,0'));

  expect(state).toMatchObject({ match: { confidence: expect.closeTo(1) }, alternative: null });
});

test('far from the only road, the confidence is low', () => {
  expect(getFinalState(MAIN, createDrive('0,45 300,45')).match.confidence).toBeLessThan(0.5);
});

test('the offer holds still while the fixes wander between the roads', () => {
  const fixes = createDrive('0,5.8 100,5.8 200,4.5 300,7 400,4.5 500,7', {
    fields: { heading: 90 },
  });

  expect(getOfferedKeys(matchFixes(LINKS, fixes).slice(2))).toEqual(['parallel-0']);
});

test('the offer ends once the fixes have settled on one road', () => {
  const fixes = createDrive('0,5.8 100,5.8 300,0 900,0', { fields: { heading: 90 } });

  expect(getFinalState(LINKS, fixes).alternative).toBeNull();
});

test('nothing is offered while passing from one road to the next', () => {
  const links = [...MAIN, ...createRoadLinks('side', '300,0 300,300', { roadNumber: 7 })];

  const states = matchFixes(links, createDrive('200,0 300,0 300,100', { speed: 3 }));

  expect(getOfferedKeys(states)).toEqual([undefined]);
});

test('pinning the offered road ends the offer', () => {
  const state = getFinalState(LINKS, createDrive('0,5.8 100,5.8'));

  expect(pinRoad(state, state.alternative.link, createLinkIndex(LINKS)).alternative).toBeNull();
});
