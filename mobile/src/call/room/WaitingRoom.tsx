import { describeWhereabouts } from '@hypno/contract/call/lateness';
import type { RoomDetails } from '@hypno/contract/call/schemas';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { api } from '@/api/client';
import { useNow } from '@/api/clock';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ChoiceChip } from '@/ui/Chip';
import { Face } from '@/ui/Face';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { prepareAlertness, useAlertness } from '../alertness';
import { ArrivalRow } from '../ArrivalRow';
import { useCallStore } from '../call-store';
import { useArrivals } from '../queries';
import type { CallState } from '../rules/machine';
import { OwnTile, TileLabel } from './Tiles';

const LATE_CHOICES = [0, 5, 10, 15];

export function WaitingRoom({ call }: { call: CallState }): ReactNode {
  const details = useCallStore((store) => store.details);
  const isClient = call.side === 'client';
  return (
    <ScrollView tabIndex={0} className="absolute inset-0 bg-background" contentContainerStyle={{ flexGrow: 1 }}>
      <View className="w-full max-w-column grow gap-5 self-center pb-2">
        <OwnTile className="min-h-52 grow">
          {call.room && (
            <View className="absolute inset-x-3 bottom-3 items-center">
              <TileLabel icon={EyeSlashIcon} text={`${isClient ? 'Your practitioner' : 'Your client'} cannot see or hear you yet`} />
            </View>
          )}
        </OwnTile>
        {!call.room ? (
          <Text variant="heading" aria-live="polite" className="pb-6 text-center">
            Connecting…
          </Text>
        ) : isClient ? (
          <ClientWaiting details={details} />
        ) : (
          <PractitionerWaiting details={details} />
        )}
      </View>
    </ScrollView>
  );
}

function ClientWaiting({ details }: { details: RoomDetails | null }): ReactNode {
  const now = useNow(10_000);
  const { stage } = useAlertness();
  return (
    <View className="gap-4">
      <Text variant="heading" className="px-6 text-center">
        Your practitioner will let you in shortly.
      </Text>
      {details && (
        <Card className="flex-row items-center py-3">
          <Face name={details.practitionerName} size={40} />
          <Text aria-live="polite" className="flex-1">
            {describeWhereabouts(details.practitionerName, details.practitioner, details.start, now)}
          </Text>
        </Card>
      )}
      {stage === 'failed' && details ? (
        <Button
          small
          variant="ghost"
          label="The return-to-alertness recording did not download. Try again"
          onPress={() => void prepareAlertness(details.bookingId)}
        />
      ) : (
        <Text variant="small" className="px-4 text-center">
          {stage === 'downloading' && 'Downloading the return-to-alertness recording…'}
          {stage === 'ready' && 'The return-to-alertness recording is on this device.'}
          {stage === 'none' && 'Settle somewhere comfortable, and silence your notifications.'}
        </Text>
      )}
    </View>
  );
}

function PractitionerWaiting({ details }: { details: RoomDetails | null }): ReactNode {
  const arrivals = useArrivals();
  const expected = details && !arrivals.some(({ bookingId }) => bookingId === details.bookingId);
  return (
    <>
      <Section title="Waiting">
        {expected && (
          <Card className="flex-row items-center px-3 py-2">
            <Face name={details.clientName} size={40} />
            <View className="flex-1">
              <Text variant="label" numberOfLines={1}>
                {details.clientName}
              </Text>
              <Text variant="detail">Not here yet</Text>
            </View>
          </Card>
        )}
        {arrivals.map((arrival) => (
          <ArrivalRow key={arrival.bookingId} arrival={arrival} />
        ))}
      </Section>
      {details && <RunningLate details={details} />}
    </>
  );
}

function RunningLate({ details }: { details: RoomDetails }): ReactNode {
  const say = api.useMutation('put', '/bookings/{id}/running-late', { meta: { topics: ['call'] } });
  const chosen = say.isPending ? say.variables.body.minutes : details.practitioner.lateMinutes;
  return (
    <Section title="Running late?" footnote={chosen > 0 ? `${details.clientName} is told so.` : undefined}>
      <View role="radiogroup" aria-label="Running late" className="flex-row flex-wrap gap-2">
        {LATE_CHOICES.map((minutes) => (
          <ChoiceChip
            key={minutes}
            className="grow px-3"
            label={minutes === 0 ? 'On time' : `${minutes} min`}
            selected={minutes === chosen}
            onPress={() => say.mutate({ params: { path: { id: details.bookingId } }, body: { minutes } })}
          />
        ))}
      </View>
    </Section>
  );
}
