import { searchReferences } from './searchReferences';
import {
  createPhoto,
  createRecordedPosition,
  createSavedReference,
} from '../../../test/fixtures/savedReferences';

const REFERENCES = [
  createSavedReference({ id: 'sign', name: 'Ødelagt skilt', note: 'Behind the bus stop' }),
  createSavedReference({
    id: 'culvert',
    name: 'Blocked culvert',
    position: createRecordedPosition(
      {},
      { roadCategory: 'F', roadNumber: 162, fromMeter: 0, streetName: 'Kirkeveien' },
    ),
    photos: [createPhoto('photo-1', { comment: 'Inlet full of gravel' })],
  }),
];

test.each([
  ['  ', ['sign', 'culvert']],
  ['ØDELAGT', ['sign']],
  ['stop bus', ['sign']],
  ['gravel', ['culvert']],
  ['kirkev', ['culvert']],
  ['E6', ['sign']],
  ['Fv. 162', ['culvert']],
  ['EV6 S78D1 m1234', ['sign']],
  ['ev6s78d1m1234', ['sign']],
  ['skilt gravel', []],
  ['(*', []],
])('the query "%s" finds %j', (query, expectedIds) => {
  expect(searchReferences(REFERENCES, query).map(({ id }) => id)).toEqual(expectedIds);
});
