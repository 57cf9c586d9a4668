import type { ClientProfile } from '@hypno/contract/clients/profile';
import { adultFrom, comesOfAgeSoon } from '@hypno/contract/guardians/coming-of-age';
import { CakeIcon } from 'phosphor-react-native/src/icons/Cake';
import type { ReactNode } from 'react';
import { serverNow } from '@/api/clock';
import { Notice } from '@/ui/Notice';
import { formatDate, localDate } from '@/ui/time';

/** Tells a guardian, in the month before, that their access is about to end. */
export function GuardianNotice({ profile }: { profile: ClientProfile }): ReactNode {
  if (!profile.hasGuardian || !comesOfAgeSoon(profile.dateOfBirth, localDate(serverNow()))) return null;
  return (
    <Notice
      icon={CakeIcon}
      title={`${profile.name} turns 18 on ${formatDate(adultFrom(profile.dateOfBirth))}`}
      message={`From that day you will no longer see this profile. ${profile.practitionerName} can then invite them to take it over.`}
    />
  );
}
