import type { Service } from '@hypno/contract/booking/services';
import { DAY, shift } from '@hypno/contract/time';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { serverNow } from '@/api/clock';
import { Button } from '@/ui/Button';
import { ListGroup, Row } from '@/ui/List';
import { QueryState } from '@/ui/QueryState';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useTimeLabels } from '@/ui/use-time-labels';
import { FreeTimes } from './FreeTimes';
import { useOfferedServices, useSuggestion } from './queries';
import { ServiceList } from './ServiceList';
import { ADD_HOURS } from './wording';

/** Lets a practitioner propose a time, which the client then reviews and books. */
export function SuggestSession({ clientProfileId }: { clientProfileId: string }): ReactNode {
  const labels = useTimeLabels();
  const [open, setOpen] = useState(false);
  const suggestion = useSuggestion(clientProfileId).data;
  const withdraw = api.useMutation('delete', '/clients/{id}/suggested-session', {
    meta: { topics: ['booking'] },
  });
  return (
    <>
      <ListGroup footnote={suggestion ? 'They see it on Home. It is not held until they book.' : undefined}>
        {suggestion ? (
          <Row
            icon={CalendarCheckIcon}
            title="Session suggested"
            detail={`${labels.dayAndTime(suggestion.start)} · ${suggestion.serviceName}`}
            trailing={
              <Button
                small
                variant="ghost"
                label="Withdraw"
                busy={withdraw.isPending}
                onPress={() => withdraw.mutate({ params: { path: { id: clientProfileId } } })}
              />
            }
          />
        ) : (
          <Row icon={CalendarPlusIcon} title="Suggest a next session" onPress={() => setOpen(true)} />
        )}
      </ListGroup>
      <Sheet open={open} onClose={() => setOpen(false)} title="Suggest a session">
        <Choices clientProfileId={clientProfileId} onDone={() => setOpen(false)} />
      </Sheet>
    </>
  );
}

function Choices({ clientProfileId, onDone }: { clientProfileId: string; onDone: () => void }): ReactNode {
  const services = useOfferedServices();
  const [picked, pick] = useState<Service>();
  const service = picked ?? (services.data?.length === 1 ? services.data[0] : undefined);
  const suggest = api.useMutation('put', '/clients/{id}/suggested-session', {
    meta: { topics: ['booking'] },
    onSuccess: onDone,
  });

  if (!service) {
    return (
      <QueryState query={services}>
        {(offered) => (
          <ServiceList services={offered} onPick={pick} advice="Add a service on the practice website." />
        )}
      </QueryState>
    );
  }
  return (
    <>
      <Text variant="detail" className="px-1">
        {service.name}
      </Text>
      <FreeTimes
        serviceId={service.id}
        clientProfileId={clientProfileId}
        near={shift(serverNow(), 7 * DAY)}
        advice={ADD_HOURS}
        onPick={({ start }) =>
          suggest.mutate({
            params: { path: { id: clientProfileId } },
            body: { serviceId: service.id, start },
          })
        }
      />
    </>
  );
}
