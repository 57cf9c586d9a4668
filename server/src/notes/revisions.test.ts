import { MINUTE, shift } from '@hypno/contract/time';
import { expect, test } from 'vitest';
import { keepsRevision } from './revisions';

const createdAt = '2027-03-01T10:00:00.000Z';
const body = 'Settled quickly with the staircase induction.';
const stored = { body, version: { phone: 4 }, createdAt };

test.each([
  ['typing on', `${body} Slept`, 'phone', 1, false],
  ['mending a word', body.replace('quickly', 'slowly'), 'phone', 1, false],
  ['typing on after five minutes', `${body} Slept`, 'phone', 5, true],
  ['coming back to it', `${body} Slept`, 'later', 1, true],
  ['deleting a sentence', 'Settled', 'phone', 1, true],
  ['pasting something longer over it', 'x'.repeat(200), 'phone', 1, true],
  ['saving the same text', body, 'later', 9, false],
])('%s', (_, edited, editorId, minutes, kept) => {
  const edit = { body: edited, version: { ...stored.version, [editorId]: 5 } };
  expect(keepsRevision(stored, edit, shift(createdAt, minutes * MINUTE))).toBe(kept);
});
