import { expect, test } from 'vitest';
import { searchIn } from './search';

const names = [
  'Zoë Ångström',
  'Łukasz Weiß',
  'Siobhán O’Neill',
  'İpek Yıldız',
  'Anne-Marie Sørensen',
  '王芳',
];
const search = searchIn(names, (name) => name);

test.each([
  ['zoe', 'Zoë Ångström'],
  ['  ANGSTRÖM,  zoe ', 'Zoë Ångström'],
  ['Zoe\u0308', 'Zoë Ångström'],
  ['lukasz weiss', 'Łukasz Weiß'],
  ["o'neill", 'Siobhán O’Neill'],
  ['oneill', 'Siobhán O’Neill'],
  ['ipek yildiz', 'İpek Yıldız'],
  ['anne marie sorensen', 'Anne-Marie Sørensen'],
  ['王', '王芳'],
])('"%s" finds %s', (query, name) => {
  expect(search(query)).toEqual([name]);
});

test('nothing typed finds everyone, and a pattern is only text', () => {
  expect(search(' ')).toEqual(names);
  expect(search('.*')).toEqual([]);
});
