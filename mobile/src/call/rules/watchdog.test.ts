import { expect, test } from 'vitest';
import { observePackets, startWatch } from './watchdog';

/** Samples are [time, packets]. */
const flowingAfter = (expectSound: boolean, ...samples: [number, number][]) =>
  samples.reduce((watch, [now, packets]) => observePackets(watch, packets, expectSound, now), startWatch(0))
    .flowing;

test('nothing flows until a packet arrives', () => {
  expect(flowingAfter(true, [200, 0])).toBe(false);
  expect(flowingAfter(true, [200, 1])).toBe(true);
});

test('a second without packets is a cut, and one packet ends it', () => {
  expect(flowingAfter(true, [0, 9], [300, 9], [600, 9], [999, 9])).toBe(true);
  expect(flowingAfter(true, [0, 9], [300, 9], [600, 9], [1000, 9])).toBe(false);
  expect(flowingAfter(true, [0, 9], [300, 9], [600, 9], [1000, 9], [1100, 10])).toBe(true);
});

test('someone with no microphone gets longer', () => {
  expect(flowingAfter(false, [0, 9], [1000, 9], [2000, 9], [3000, 9])).toBe(true);
  expect(flowingAfter(false, [0, 9], [1000, 9], [2000, 9], [4000, 9])).toBe(false);
});

test('a pause of this device is not a cut', () => {
  expect(flowingAfter(true, [0, 9], [5000, 9])).toBe(true);
});

test('a counter that starts again is followed', () => {
  expect(flowingAfter(true, [0, 900], [300, 4], [600, 8], [900, 12], [1200, 16])).toBe(true);
});
