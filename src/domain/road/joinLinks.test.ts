import { joinLinks } from './joinLinks';
import { createLink } from '../../../test/fixtures/links';

const first = createLink('first', '0,0 10,0');
const second = createLink('second', '10,0 20,0');

function getVertexCounts(links) {
  return joinLinks(links).map(({ polyline }) => polyline.length);
}

test('joins consecutive links in any order', () => {
  expect(joinLinks([second, first])).toEqual([
    { id: 'first', polyline: [...first.geometry, second.geometry[1]] },
  ]);
});

test('a branch becomes a line of its own', () => {
  expect(getVertexCounts([first, second, createLink('branch', '10,0 10,10')])).toEqual([3, 2]);
});

test('a ring becomes one closed line', () => {
  expect(getVertexCounts([first, second, createLink('return', '20,0 10,10 0,0')])).toEqual([5]);
});
