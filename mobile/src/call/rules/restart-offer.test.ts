import { expect, test } from 'vitest';
import { withFreshPicture } from './restart-offer';

const offer =
  'a=rtcp-fb:96 ccm fir\r\na=rtcp-fb:96 nack\r\na=rtcp-fb:98 ccm fir\r\na=rtcp-fb:98 nack pli\r\n';
const without = 'a=rtcp-fb:96 nack\r\na=rtcp-fb:98 nack pli\r\n';

test('a restart offers other feedback than was agreed, and keeps resending and keyframe requests', () => {
  expect(withFreshPicture(offer, offer)).toBe(without);
  expect(withFreshPicture(offer, without)).toBe(offer);
});

test('an offer before any restart is unchanged', () => {
  expect(withFreshPicture(offer, '')).toBe(offer);
});
