import { expect, test } from 'vitest';
import { digitsOf, invitationCodeIn } from './typed-codes';

test.each([
  '042917',
  ' 042 917\n',
  '042-917',
  '０４２９１７',
  'Your code is 042917\n\nIt works once, for 10 minutes.',
])('the sign-in code is found in %j', (typed) => expect(digitsOf(typed)).toBe('042917'));

test.each([
  'ABCD2345',
  ' abcd–2345 ',
  'https://practice.example/invite/ABCD2345?from=mail',
  'hypnotherapy://invite/abcd2345',
])('the invitation code is found in %j', (typed) => expect(invitationCodeIn(typed)).toBe('ABCD2345'));
