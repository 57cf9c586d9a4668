import { expect, it } from 'vitest';
import { answerErrors, givenAnswers } from './answers';
import type { FormAnswer } from './submissions';
import type { FormField } from './templates';

const field = (shape: Partial<FormField>): FormField => ({
  key: 'it',
  label: 'It',
  type: 'text',
  required: true,
  page: 1,
  ...shape,
});
const errorOf = (shape: Partial<FormField>, answer: FormAnswer) =>
  [...answerErrors([field(shape)], { it: answer }).values()][0];
const yesNo = ['Yes', 'No'];

it.each<[Partial<FormField>, FormAnswer]>([
  [{}, 'Zoë <b>李</b> 🌙'],
  [{ required: false }, '  '],
  [{ type: 'date' }, ' 2016-02-29 '],
  [{ type: 'date', datePart: 'month' }, '03'],
  [{ type: 'checkbox' }, true],
  [{ type: 'checkbox', required: false }, false],
  [{ type: 'checkbox', options: yesNo }, 'No'],
  [{ type: 'choice', options: yesNo, multiple: true }, yesNo],
  [{ type: 'signature' }, { typedName: 'Zoë' }],
  [
    { type: 'signature' },
    {
      strokes: [
        [
          { x: 5, y: 5 },
          { x: 90, y: 40 },
        ],
      ],
    },
  ],
])('accepts for %j the answer %j', (shape, answer) => {
  expect(errorOf(shape, answer)).toBeUndefined();
});

it.each<[Partial<FormField>, FormAnswer, string]>([
  [{}, ' \n\u00A0\u200B', 'is needed'],
  [{}, true, 'in words'],
  [{ type: 'date' }, '2015-02-29', 'not a real date'],
  [{ type: 'date', required: false }, '2015-13-01', 'not a real date'],
  [{ type: 'date' }, '2015-03', 'not a real date'],
  [{ type: 'date', datePart: 'day' }, '32', '1 to 31'],
  [{ type: 'checkbox' }, false, 'ticked'],
  [{ type: 'checkbox' }, 'false', 'Tick the box'],
  [{ type: 'choice', options: yesNo }, 'Maybe', 'listed'],
  [{ type: 'choice', options: yesNo }, yesNo, 'listed'],
  [{ type: 'signature' }, 'Zoë', 'Sign here'],
  [{ type: 'signature' }, { typedName: '   ' }, 'Sign here'],
  [{ type: 'signature' }, { strokes: [] }, 'Sign here'],
  [
    { type: 'signature' },
    {
      strokes: [
        [],
        [
          { x: 5, y: 5 },
          { x: 6, y: 5 },
        ],
      ],
    },
    'Sign here',
  ],
])('refuses for %j the answer %j', (shape, answer, error) => {
  expect(errorOf(shape, answer)).toContain(error);
});

it('finds a field called "constructor" unanswered', () => {
  expect([...answerErrors([field({ key: 'constructor' })], {}).values()]).toEqual(['This answer is needed.']);
});

it('keeps answers as typed, without blanks or answers to other questions', () => {
  const fields = [field({ key: 'name' }), field({ key: 'notes' })];
  expect(givenAnswers(fields, { name: ' Zoë ', notes: ' ', removed: 'x' })).toEqual({ name: ' Zoë ' });
});
