import { toPositionFix } from './toPositionFix';

function createLocation(fields = {}) {
  return {
    coords: { latitude: 59.91, longitude: 10.75, accuracy: 4, speed: 25, heading: 90, ...fields },
    timestamp: 1780000000123.4,
  };
}

test('converts a complete location', () => {
  expect(toPositionFix(createLocation())).toEqual({
    lat: 59.91,
    lon: 10.75,
    accuracy: 4,
    speed: 25,
    heading: 90,
    time: '2026-05-28T20:26:40.123Z',
  });
});

test.each([
  ['heading', -1, null],
  ['heading', 0, null],
  ['heading', 0.1, 0.1],
  ['speed', -1, null],
  ['speed', 0, 0],
  ['accuracy', 0, null],
])('maps a %s of %d to %p', (field, value, expected) => {
  expect(toPositionFix(createLocation({ [field]: value }))[field]).toBe(expected);
});

test('drops a location whose coordinates iOS marks as invalid', () => {
  expect(toPositionFix(createLocation({ accuracy: -1 }))).toBeNull();
});
