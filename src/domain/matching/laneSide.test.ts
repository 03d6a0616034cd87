import { createDrive, createStop } from '../../../test/fixtures/drives';
import { createRoadLinks, getFinalState, joinDrives } from '../../../test/support/matcherScenario';

function getSide(fixes, fields) {
  return getFinalState(createRoadLinks('main', '0,0 500,0', fields), fixes).match.side;
}

test.each([
  ['100,4 200,4', 'right'],
  ['200,-4 100,-4', 'left'],
])('driving %s on a two-way road is on the %s, whatever the offset', (path, expectedSide) => {
  expect(getSide(createDrive(path))).toBe(expectedSide);
});

test('a vehicle keeps its side when it stops', () => {
  expect(getSide(joinDrives(createDrive('200,0 110,0'), createStop([103, 0], 120)))).toBe('left');
});

describe('after parking on the right', () => {
  const parking = [createDrive('10,-3 100,-3'), createStop([107, -3], 20)];

  test('crossing the road on foot gives the left side', () => {
    expect(getSide(joinDrives(...parking, createDrive('107,-3 107,6', { speed: 1 })))).toBe('left');
  });

  test.each([
    [4, 'right'],
    [6, null],
  ])('%d m at walking pace near the centre line gives %s', (meters, expectedSide) => {
    const walk = createDrive(`107,-3 ${107 + meters},-3`, { speed: 1 });

    expect(getSide(joinDrives(...parking, walk))).toBe(expectedSide);
  });
});

test('the side is unknown at rest on a two-way road before any movement', () => {
  expect(getSide(createStop([100, 0], 5))).toBeNull();
});

test.each([
  ['forward', 'right'],
  ['backward', 'left'],
])('the %s carriageway is on the %s', (travelDirection, expectedSide) => {
  expect(getSide(createStop([100, 0], 1), { travelDirection })).toBe(expectedSide);
});

test.each([
  [5.1, 'left'],
  [4.9, null],
  [-4.9, null],
  [-5.1, 'right'],
])(
  'walking %d m north of the centre line at an accuracy of 5 m gives %s',
  (northMeters, expectedSide) => {
    const fixes = createDrive('100,0 130,0', { speed: 1.4, error: [0, northMeters] });

    expect(getSide(fixes)).toBe(expectedSide);
  },
);
