import { expect, test } from 'vitest';
import { withoutMessage } from './crash-scrubbing';

test('a report keeps the kind of error and its frames, and none of its words', () => {
  const { message, stack } = withoutMessage(new TypeError('Could not read "I panicked\n    at work:9:30"'));
  expect(message).toBe('TypeError');
  expect(stack).toContain('crash-scrubbing.test.ts');
  expect(stack).not.toMatch(/panicked|at work/);
});

test('a thrown value is not quoted', () => {
  expect(withoutMessage({ body: 'I panicked' }).stack).not.toContain('panicked');
});
