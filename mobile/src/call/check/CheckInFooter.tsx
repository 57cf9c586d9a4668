import { zodResolver } from '@hookform/resolvers/zod';
import { checkInSchema, type CheckIn, type RoomDetails } from '@hypno/contract/call/schemas';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { api } from '@/api/client';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { ListGroup, SwitchRow } from '@/ui/List';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { colors } from '@/ui/theme';
import { useCheckIn } from '../queries';

const blank: CheckIn = { phone: '', emergencyName: '', emergencyPhone: '', location: '', playAlertnessRecording: false };

const fields = [
  { name: 'phone', label: 'Your phone number', inputMode: 'tel', autoComplete: 'tel' },
  { name: 'location', label: 'Where you are today', placeholder: 'Address', autoComplete: 'street-address' },
  { name: 'emergencyName', label: 'Emergency contact', placeholder: 'Name', autoCapitalize: 'words' },
  { name: 'emergencyPhone', label: 'Their phone number', inputMode: 'tel' },
] as const;

interface CheckInFooterProps {
  details: RoomDetails;
  label: string;
  disabled: boolean;
  /** Called once the check-in is saved. */
  onPress: () => void;
}

/** The button that enters the room. It confirms last time's answers, shown above it, or asks for the first. */
export function CheckInFooter({ details, label, disabled, onPress }: CheckInFooterProps): ReactNode {
  const [editing, setEditing] = useState(false);
  const saved = useCheckIn(details.bookingId);
  const answers = saved.data?.answers;
  const hasRecording = Boolean(api.useQuery('get', '/library/return-to-alertness').data?.item);
  // Kept out here, so that closing the sheet loses nothing that was typed.
  const form = useForm({
    resolver: zodResolver(checkInSchema),
    values: answers ?? blank,
    resetOptions: { keepDirtyValues: true },
  });
  const save = api.useMutation('put', '/bookings/{id}/check-in', {
    onSuccess() {
      setEditing(false);
      onPress();
    },
  });
  const submit = form.handleSubmit(
    (body) => save.mutate({ params: { path: { id: details.bookingId } }, body }),
    () => setEditing(true),
  );

  return (
    <>
      {answers && <Summary answers={form.watch()} hasRecording={hasRecording} onChange={() => setEditing(true)} />}
      <Button
        label={label}
        disabled={disabled || saved.isLoading || editing}
        busy={save.isPending && !editing}
        onPress={answers ? submit : () => setEditing(true)}
      />
      <Sheet open={editing} title="Check in" onClose={() => setEditing(false)}>
        <Text variant="detail" className="px-1">
          So that {details.practitionerName} can reach you if the call drops, or get help to you in an emergency.
          Next time it is one tap.
        </Text>
        {fields.map(({ name, ...input }) => (
          <Controller
            key={name}
            name={name}
            control={form.control}
            render={({ field: { ref, value, onChange, onBlur }, fieldState: { error } }) => (
              <Field {...input} ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} error={error?.message} />
            )}
          />
        ))}
        {hasRecording && (
          <Controller
            name="playAlertnessRecording"
            control={form.control}
            render={({ field: { value, onChange } }) => (
              <ListGroup>
                <SwitchRow
                  title="Play a recording if the call is lost"
                  detail="It gently brings you back to full alertness."
                  value={value}
                  onChange={onChange}
                />
              </ListGroup>
            )}
          />
        )}
        <Button label="Check in and enter" disabled={disabled} busy={save.isPending} onPress={submit} />
      </Sheet>
    </>
  );
}

function Summary(props: { answers: CheckIn; hasRecording: boolean; onChange: () => void }): ReactNode {
  const { location, phone, emergencyName, playAlertnessRecording } = props.answers;
  return (
    <Pressable
      role="button"
      onPress={props.onChange}
      className="flex-row items-center gap-3 rounded-card border border-border bg-surface px-4 py-2 active:bg-default"
    >
      <MapPinIcon size={22} color={colors.muted} />
      <View className="flex-1">
        <Text numberOfLines={1}>{location}</Text>
        <Text variant="small" numberOfLines={2}>
          {phone} · Emergency: {emergencyName}
          {props.hasRecording && ` · Recording if the call is lost: ${playAlertnessRecording ? 'yes' : 'no'}`}
        </Text>
      </View>
      <Text variant="detail" tone="accent" className="font-semibold">
        Change
      </Text>
    </Pressable>
  );
}
