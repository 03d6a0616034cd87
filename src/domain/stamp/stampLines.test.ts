import { getStampLines } from './stampLines';
import {
  createRecordedPosition,
  SAVED_TIME,
  WORDING,
} from '../../../test/fixtures/savedReferences';

function getTexts(position, comment = '') {
  return getStampLines({ position, comment, takenAt: SAVED_TIME }, WORDING).map(({ text }) => text);
}

test('the stamp has the reference, the comment, the coordinates and the time', () => {
  expect(getTexts(createRecordedPosition(), 'Crack in railing')).toEqual([
    'EV6 S78D1 m1234',
    'Crack in railing',
    '59.91000, 10.75000 · ±5 m · 2027-01-09 09:12',
  ]);
});

test('a municipal road has its municipality number', () => {
  const position = createRecordedPosition({}, { roadCategory: 'K', roadNumber: 1794 });

  expect(getTexts(position)[0]).toBe('3205 KV1794 S78D1 m1234');
});

test('every mark is stamped', () => {
  const { road } = createRecordedPosition();
  const position = createRecordedPosition({
    quality: 'uncertain',
    road: { ...road, isPinned: true },
  });

  expect(getTexts(position)[1]).toBe('Uncertain position · Road chosen manually');
});

test('a manual position claims no accuracy', () => {
  expect(getTexts(createRecordedPosition({ quality: 'manual', fix: null })).slice(1)).toEqual([
    'Entered manually',
    '59.91000, 10.75000 · 2027-01-09 09:12',
  ]);
});

test('a last known position is marked with the time of its fix', () => {
  const fix = { time: new Date(2027, 0, 9, 8, 55).toISOString(), accuracy: null };

  expect(getTexts(createRecordedPosition({ quality: 'lastKnown', fix }))[1]).toBe(
    'Last known position · GPS 2027-01-09 08:55',
  );
});

test('a position off the road says that it has no reference', () => {
  expect(getTexts(createRecordedPosition({ road: null }))[0]).toBe('No road reference');
});

test('line breaks and control characters in a comment become spaces', () => {
  expect(getTexts(createRecordedPosition(), ' a\n\n\tb\u0000c ')[1]).toBe('a b c');
});
