import { expect, test } from 'vitest';
import { readPulse } from './pulse';

const pulse = { microphone: 'muted', camera: true, quality: 'weak' };

test('a pulse is read, less anything unknown', () => {
  expect(readPulse(JSON.stringify({ ...pulse, extra: 1 }))).toEqual(pulse);
});

test.each(['', 'null', '{', '[]', JSON.stringify({ ...pulse, quality: 'toString' })])(
  '%j is ignored',
  (text) => {
    expect(readPulse(text)).toBeNull();
  },
);
