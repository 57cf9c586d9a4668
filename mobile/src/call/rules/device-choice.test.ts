import { expect, test } from 'vitest';
import { describeFallback, newcomer, pickDevice } from './device-choice';

const builtIn = { id: 'a', label: 'Built-in' };
const headset = { id: 'b', label: 'Headset' };

test('the remembered device is used while it is there', () => {
  expect(pickDevice([builtIn, headset], 'b')).toBe(headset);
  expect(pickDevice([builtIn], 'b')).toBe(builtIn);
  expect(pickDevice([], 'b')).toBeUndefined();
});

test('only losing the device in use is worth a word', () => {
  expect(describeFallback('microphone', headset, [builtIn], builtIn)).toBe(
    'Headset was disconnected. Now using Built-in.',
  );
  expect(describeFallback('camera', builtIn, [], undefined)).toBe(
    'Built-in was disconnected. There is no other camera.',
  );
  expect(describeFallback('microphone', builtIn, [builtIn, headset], headset)).toBeNull();
});

test('a headset is a newcomer when it is connected, not when the list is first read', () => {
  expect(newcomer([builtIn], [headset, builtIn])).toBe(headset);
  expect(newcomer([], [headset, builtIn])).toBeUndefined();
  expect(newcomer([headset, builtIn], [builtIn])).toBeUndefined();
});
