import { percentHeard } from '@hypno/contract/assignments/ranges';
import { expect, test } from 'vitest';
import type { AudioStatus } from '@/device/player-types';
import { HeardTracker } from './heard-tracker';

function player(durationSec = 600) {
  const tracker = new HeardTracker(durationSec);
  let clock = 0;
  const report = (state: AudioStatus['state'], positionSec: number, afterSec = 0.5) =>
    tracker.observe({ state, positionSec, rate: 1 }, (clock += afterSec * 1000));
  const play = (from: number, to: number) => {
    for (let position = from; position <= to; position += 0.5) report('playing', position);
  };
  return { tracker, report, play };
}

test('scrubbing from the first minute to the last, as a lock screen does, gives 20%', () => {
  const { tracker, play } = player();
  play(0, 60);
  play(540, 600);
  expect(tracker.ranges).toEqual([
    { from: 0, to: 60 },
    { from: 540, to: 600 },
  ]);
  expect(percentHeard(tracker.ranges, 600)).toBe(20);
});

test('hearing the first half twice gives 50%', () => {
  const { tracker, play } = player();
  play(0, 300);
  play(0, 300);
  expect(percentHeard(tracker.ranges, 600)).toBe(50);
});

test('a seek made during a long pause adds nothing', () => {
  const { tracker, play, report } = player();
  play(0, 10);
  report('paused', 10);
  report('playing', 200, 3600);
  play(200, 210);
  expect(tracker.ranges).toEqual([
    { from: 0, to: 10 },
    { from: 200, to: 210 },
  ]);
});

test('creeping forward by tiny seeks adds nothing', () => {
  const { tracker, report } = player();
  for (let position = 1; position < 600; position++) {
    tracker.jumpTo(position, 0);
    report('playing', position, 0);
  }
  expect(tracker.ranges).toEqual([]);
});

test('pauses, buffering and a minute without events leave no holes', () => {
  const { tracker, play, report } = player();
  play(0, 10);
  report('paused', 10.3);
  report('playing', 10.4, 90);
  report('loading', 10.8);
  report('playing', 11.2, 8);
  report('playing', 71.2, 60);
  expect(tracker.ranges).toEqual([{ from: 0, to: 71 }]);
});

test('a very short recording played to its end is heard in full', () => {
  const { tracker, play, report } = player(3);
  play(0, 2);
  report('ended', 2.45);
  expect(percentHeard(tracker.ranges, 3)).toBe(100);
});

test('a late first report loses nothing, and a skip while buffering adds nothing', () => {
  const { tracker, report } = player();
  report('loading', 0);
  report('playing', 4, 4);
  report('loading', 4);
  report('loading', 14, 20);
  report('playing', 14);
  expect(tracker.ranges).toEqual([{ from: 0, to: 4 }]);
});
