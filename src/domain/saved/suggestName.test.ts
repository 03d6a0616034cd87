import { suggestName } from './suggestName';
import { createRecordedPosition } from '../../../test/fixtures/savedReferences';

test.each([
  ['Drammensveien m1234', createRecordedPosition({}, { streetName: 'Drammensveien' })],
  ['EV6 m1234', createRecordedPosition()],
  [null, createRecordedPosition({ road: null })],
])('without a comment the name is %s', (expectedName, position) => {
  expect(suggestName(position, '')).toBe(expectedName);
});

test('a comment of 80 characters is the name', () => {
  expect(suggestName(createRecordedPosition(), 'a'.repeat(80))).toBe('a'.repeat(80));
});

test('a longer comment is cut without splitting an emoji', () => {
  expect(suggestName(createRecordedPosition(), `${'a'.repeat(78)}🚧b`)).toBe(`${'a'.repeat(78)}…`);
});
