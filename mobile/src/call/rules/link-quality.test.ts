import { expect, test } from 'vitest';
import { freshGauge, gaugeQuality } from './link-quality';

/** Each character is two seconds: `.` clean, `x` a fifth lost, `s` slow, `_` cut. Gives each quality's initial. */
function qualities(windows: string) {
  const counters = { soundPackets: 0, soundPacketsLost: 0, roundTripMs: 80 };
  let gauge = gaugeQuality(freshGauge, counters, 0);
  return [...windows]
    .map((window, index) => {
      const lost = { x: 20, _: 100 }[window] ?? 0;
      counters.soundPacketsLost += lost;
      counters.soundPackets += 100 - lost;
      counters.roundTripMs = window === 's' ? 1500 : 80;
      gauge = gaugeQuality(gauge, window === '_' ? null : counters, (index + 1) * 2000);
      return gauge.quality[0];
    })
    .join('');
}

test.each([
  ['a blip changes nothing', '.x.x.', 'ggggg'],
  ['lasting loss shrinks the picture, then stops it', 'xxxxx', 'gwwpp'],
  ['so does a queue that holds sound back', 'ssss', 'gwwp'],
  ['a cut is not a weak link', '.___x..', 'ggggggg'],
  ['the picture returns slowly', 'xx.......', 'gwwwwwwwg'],
  ['and more slowly after each relapse', 'xx.......xx.........', 'gwwwwwwwggwwwwwwwwwg'],
])('%s', (_name, windows, expected) => {
  expect(qualities(windows)).toBe(expected);
});
