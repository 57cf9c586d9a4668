import { adultFrom, NOTICE_DAYS } from '@hypno/contract/guardians/coming-of-age';
import { DAY, type Day, shift } from '@hypno/contract/time';
import { readParties } from '../booking/parties';
import { atPracticeTime } from '../booking/practice-time';
import { readProfile } from '../clients/profiles';
import { handleJob } from '../platform/jobs/handlers';
import { defineJob } from '../platform/jobs/job';
import type { Work } from '../platform/work';

// Row security ends a guardian's access on the day, whether or not these jobs have run. They tell people.

const comingOfAge = defineJob<string>('coming-of-age');

async function scheduleNext(work: Work, profileId: string, stage: 'notice' | 'birthday'): Promise<void> {
  const { dateOfBirth } = await readProfile(work, profileId);
  const { timezone } = await readParties(work, { clientProfileId: profileId });
  const birthday = new Date(atPracticeTime(adultFrom(dateOfBirth), '00:00', timezone)).toISOString();
  const at = stage === 'notice' ? shift(birthday, -NOTICE_DAYS * DAY) : birthday;
  await work.schedule(comingOfAge, profileId, { at, key: profileId });
}

/** Call it for every profile that a guardian manages, when it is made. */
export function watchComingOfAge(work: Work, profileId: string): Promise<void> {
  return scheduleNext(work, profileId, 'notice');
}

const inWords = (day: Day): string =>
  new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' }).format(new Date(day));

export const comingOfAgeJob = handleJob(comingOfAge, async (work, clientProfileId) => {
  const isManaged = await work.db
    .selectFrom('clientProfiles')
    .select('id')
    .where((is) => is.and({ id: clientProfileId, hasGuardian: true }))
    .executeTakeFirst();
  if (!isManaged) return;
  const { name, dateOfBirth, isMinor } = await readProfile(work, clientProfileId);
  const parties = await readParties(work, { clientProfileId });
  work.announce('practices', [parties.clientUserId]);
  work.announce('clients', [parties.practitionerId]);
  if (!isMinor) return;

  const day = inWords(adultFrom(dateOfBirth));
  if (parties.clientEmail) {
    await work.sendMail({
      to: parties.clientEmail,
      subject: `${name} turns 18 soon`,
      text: [
        `${name} turns 18 on ${day}. From that day you will no longer see or manage their profile in the app.`,
        `${parties.practitionerName} can then invite them to take it over. Your messages and anything you wrote for yourself do not pass to them.`,
      ].join('\n\n'),
    });
  }
  await work.sendMail({
    to: parties.practitionerEmail,
    subject: 'A client turns 18 soon',
    text: [
      `One of your clients turns 18 on ${day}, and their guardian’s access ends that day.`,
      `From then you can invite them to take their profile over:\n${work.config.publicUrl}/app/client/${clientProfileId}`,
    ].join('\n\n'),
  });
  await scheduleNext(work, clientProfileId, 'birthday');
});
