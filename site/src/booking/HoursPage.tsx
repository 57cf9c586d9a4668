import { CalendarBlankIcon } from '@phosphor-icons/react/dist/csr/CalendarBlank';
import { type ReactElement, useState } from 'react';
import { api } from '../api/client';
import { useStaff } from '../api/use-staff';
import { PractitionerField, usePractitioners } from '../practices/PractitionerField';
import { Loaded } from '../ui/Loaded';
import { NothingYet } from '../ui/NothingYet';
import { Page } from '../ui/Page';
import { TimeOffList } from './TimeOffList';
import { WeekEditor } from './WeekEditor';

function HoursOf({ practitionerId }: { practitionerId: string }): ReactElement {
  // Never from the cache: an old copy would be edited and saved over the newer one.
  const hours = api.useQuery(
    'get',
    '/working-hours',
    { params: { query: { practitionerId } } },
    { gcTime: 0 },
  );
  return (
    <>
      <Loaded query={hours}>
        {({ weekly }) => <WeekEditor practitionerId={practitionerId} saved={weekly} />}
      </Loaded>
      <TimeOffList practitionerId={practitionerId} />
    </>
  );
}

export function HoursPage(): ReactElement {
  const { user, roles, practice } = useStaff();
  const practitioners = usePractitioners();
  const [chosenId, setChosenId] = useState(roles.includes('practitioner') ? user.id : undefined);
  const practitionerId = chosenId ?? practitioners?.[0]?.id;

  return (
    <Page
      title="Working hours"
      lead={`When clients can book, in ${practice.timezone.replaceAll('_', ' ')} time.`}
      actions={
        practitioners &&
        practitioners.length > 1 && (
          <PractitionerField
            among={practitioners}
            value={practitionerId}
            onChange={({ target }) => setChosenId(target.value)}
          />
        )
      }
    >
      {practitionerId && <HoursOf key={practitionerId} practitionerId={practitionerId} />}
      {practitioners?.length === 0 && (
        <NothingYet
          icon={CalendarBlankIcon}
          title="No practitioners yet"
          text="Invite one under Team, and then set their hours here."
        />
      )}
    </Page>
  );
}
