import type { FormField } from '@hypno/contract/forms/templates';
import { expect, test } from 'vitest';
import { countLookalikes, linesOf, moveField, placeField, replaceField, withType } from './field-list';

const field = (key: string, page: number): FormField => ({
  key,
  page,
  label: key,
  type: 'text',
  required: false,
});
const fields = [field('a', 1), field('b', 1), field('c', 3)];
const order = (list: FormField[]) => list.map(({ key }) => key).join('');

test('a new field goes last on its page', () => {
  expect(order(placeField(fields, field('x', 1)))).toBe('abxc');
  expect(order(placeField(fields, field('x', 3)))).toBe('abcx');
  expect(order(placeField([field('c', 3)], field('x', 1)))).toBe('xc');
});

test('an edited field keeps its place unless its page changes', () => {
  expect(replaceField(fields, { ...field('a', 1), label: 'Name' })[0]?.label).toBe('Name');
  expect(order(replaceField(fields, field('a', 3)))).toBe('bca');
});

test('a field moves only within its page', () => {
  expect(order(moveField(fields, fields[1]!, -1))).toBe('bac');
  expect(order(moveField(fields, fields[1]!, 1))).toBe('abc');
  expect(order(moveField(fields, fields[0]!, -1))).toBe('abc');
});

test('a change of type keeps the flag and drops the choices', () => {
  const choice = {
    ...field('a', 1),
    type: 'choice' as const,
    options: ['Yes'],
    multiple: true,
    flagged: true,
  };
  expect(withType(choice, 'text')).toEqual({ ...field('a', 1), flagged: true });
});

test('fields look alike when they share a label and a page', () => {
  expect(
    countLookalikes([...fields, { ...field('x', 1), label: 'a' }, { ...field('y', 3), label: 'b' }]),
  ).toBe(2);
});

test('choices pasted with blank lines and Windows line ends', () => {
  expect(linesOf(' Yes \r\n\r\nNo\r\n')).toEqual(['Yes', 'No']);
});
