import { weeklyHoursSchema } from '@hypno/contract/booking/hours';
import { expect, test } from 'vitest';
import { nextStretch } from './week';

test('a day that is turned on takes the hours set last', () => {
  expect(nextStretch([], 2)).toEqual({ weekday: 2, from: '09:00', to: '17:00' });
  expect(nextStretch([{ weekday: 1, from: '10:00', to: '14:30' }], 6)).toEqual({
    weekday: 6,
    from: '10:00',
    to: '14:30',
  });
});

test.each(['12:00', '23:30', '24:00', ''])('a stretch added after one ending at "%s" is valid', (to) => {
  expect(weeklyHoursSchema.safeParse(nextStretch([{ weekday: 1, from: '09:00', to }], 1)).success).toBe(true);
});
