import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatMoney, MAX_AMOUNT_MINOR, plainAmount } from './money';
import { parsePrice } from './parse-price';

test.each([
  [6000, 'GBP', '£60.00'],
  [1667, 'GBP', '£16.67'],
  [6000, 'JPY', 'JP¥6,000'],
  [12_505, 'KWD', 'KWD\u00a012.505'],
  [150_000, 'HUF', 'HUF\u00a01,500.00'],
])('%i %s shows as %s', (amountMinor, currency, shown) => {
  expect(formatMoney(amountMinor, currency, 'en-GB')).toBe(shown);
});

describe('a typed price', () => {
  test.each([
    ...['60', '60.00', '60,00', '£60', ' £ 60.0 ', '60 gbp', '60.', '60,-', '６０'].map(
      (typed) => [typed, 'GBP', 6000] as const,
    ),
    ['.5', 'GBP', 50],
    ['19.99', 'GBP', 1999],
    ['0', 'GBP', 0],
    ['1,200', 'GBP', 120_000],
    ['1,200.50', 'GBP', 120_050],
    ['1.200,50 €', 'EUR', 120_050],
    ['1\u202f200,50', 'EUR', 120_050],
    ['CHF 1’200.50', 'CHF', 120_050],
    ['kr. 600', 'DKK', 60_000],
    ['₹1,20,000', 'INR', 12_000_000],
    ['￥6,000', 'JPY', 6000],
    ['6000.00', 'JPY', 6000],
    ['12.500', 'KWD', 12_500],
    ['12,5', 'KWD', 12_500],
    ['0,750', 'KWD', 750],
  ])('"%s" in %s is %i', (typed, currency, amountMinor) => {
    expect(parsePrice(typed, currency)).toEqual({ ok: true, amountMinor });
  });

  test.each([
    ['1.200', 'EUR', 'Enter 1200 or 1.20.'],
    ['12,500', 'KWD', 'Enter 12500 or 12.500.'],
    ['60.5', 'JPY', 'no decimal places'],
    ['60.1234', 'GBP', '2 decimal places'],
    ['$60', 'GBP', 'Amounts are in GBP'],
    ['60k', 'GBP', 'Amounts are in GBP'],
    ['-£60', 'GBP', 'negative'],
    ['', 'GBP', 'like 60.00'],
    ['sixty', 'JPY', 'like 60.'],
    ['60 50', 'GBP', 'in figures'],
    ['1.2.3', 'GBP', 'in figures'],
    ['50-60', 'GBP', 'in figures'],
    ['99999999999', 'GBP', 'at most'],
  ])('"%s" in %s is refused with its reason', (typed, currency, reason) => {
    expect(parsePrice(typed, currency)).toEqual({ ok: false, message: expect.stringContaining(reason) });
  });

  test('every amount that we show reads back as itself', () => {
    const amounts = fc.integer({ min: 0, max: MAX_AMOUNT_MINOR });
    fc.assert(
      fc.property(amounts, fc.constantFrom('GBP', 'JPY', 'KWD'), (amountMinor, currency) => {
        for (const shown of [plainAmount(amountMinor, currency), formatMoney(amountMinor, currency, 'en')]) {
          expect(parsePrice(shown, currency)).toEqual({ ok: true, amountMinor });
        }
      }),
      { seed: 4217 },
    );
  });
});
