import { expect, test } from 'vitest';
import { describeWhereabouts } from './lateness';

const at = (time: string) => `2027-03-01T${time}:00Z`;

test.each([
  ['away', 0, false, '09:55', 'Ada is not here yet.'],
  ['away', 0, false, '10:20', 'Ada is not here yet.'],
  ['here', 0, false, '09:55', 'Ada is here and getting ready.'],
  ['busy', 0, false, '09:55', 'Ada is with someone else at the moment.'],
  ['busy', 0, true, '09:55', 'Ada is with someone else at the moment.'],
  ['busy', 0, true, '10:00', 'Ada is running about 5 minutes late.'],
  ['busy', 0, true, '10:07', 'Ada is running about 10 minutes late.'],
  ['away', 15, false, '09:55', 'Ada is running about 15 minutes late.'],
  ['busy', 15, true, '10:02', 'Ada is running about 15 minutes late.'],
  ['away', 10, false, '10:11', 'Ada is running about 15 minutes late.'],
] as const)('%s, said %i, overrunning %s, at %s', (place, lateMinutes, overrunning, now, sentence) => {
  expect(describeWhereabouts('Ada', { place, lateMinutes, overrunning }, at('10:00'), at(now))).toBe(
    sentence,
  );
});
