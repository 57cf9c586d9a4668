import { expect, test } from 'vitest';
import { checkInSchema } from './schemas';

const phone = checkInSchema.shape.phone;

test.each([
  [' +44 7700 900123 ', '+44 7700 900123'],
  ['(555) 010-4477', '(555) 010-4477'],
  ['(+49) 030/123456', '(+49) 030/123456'],
  ['06.12.34.56.78', '06.12.34.56.78'],
  ['\u202a+1\u00a0555\u2011010\u20134477\u202c', '+1 555-010-4477'],
  ['０９０－１２３４－５６７８', '090-1234-5678'],
])('the phone number %j is kept as %j', (typed, kept) => {
  expect(phone.parse(typed)).toBe(kept);
});

test.each(['', '   ', '12345', 'ask my mum', '0770 090 0123;ext', '*21*0770090012#'])(
  '%j is refused',
  (typed) => {
    expect(phone.safeParse(typed).error?.issues[0]?.message).toMatch(/^Enter a phone number/);
  },
);
