import { groupByDay } from './groupByDay';
import { createSavedReference } from '../../../test/fixtures/savedReferences';

test('a day starts at local midnight', () => {
  const references = [
    createSavedReference({ id: 'noon', createdAt: new Date(2027, 0, 9, 12).toISOString() }),
    createSavedReference({ id: 'midnight', createdAt: new Date(2027, 0, 9).toISOString() }),
    createSavedReference({ id: 'evening', createdAt: new Date(2027, 0, 8, 23, 59).toISOString() }),
  ];

  const ids = groupByDay(references).map((group) => group.references.map(({ id }) => id));

  expect(ids).toEqual([['noon', 'midnight'], ['evening']]);
});
