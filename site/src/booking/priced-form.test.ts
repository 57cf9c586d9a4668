import { newServiceSchema } from '@hypno/contract/booking/services';
import { expect, test } from 'vitest';
import { readPricedForm } from './priced-form';

const read = (priceMinor: string, depositMinor = '') =>
  readPricedForm(newServiceSchema, { name: 'Session', durationMin: 60, priceMinor, depositMinor }, 'GBP');

test.each(['60', '60.00', '60,00', '£60'])('%s is sixty pounds', (typed) => {
  expect(read(typed).body).toMatchObject({ priceMinor: 6000, depositMinor: 0 });
});

test('each error belongs to its own field', () => {
  expect(read('60', '70').errors).toEqual({ depositMinor: 'The deposit cannot be more than the price.' });
  expect(read('', '10').errors).toEqual({ priceMinor: expect.stringContaining('in figures') });
  expect(read('60', '$10').errors).toEqual({ depositMinor: expect.stringContaining('GBP') });
});
