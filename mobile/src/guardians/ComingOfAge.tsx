import { adultFrom, comesOfAgeSoon } from '@hypno/contract/guardians/coming-of-age';
import { CakeIcon } from 'phosphor-react-native/src/icons/Cake';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { serverNow } from '@/api/clock';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { formatDate, localDate } from '@/ui/time';

/** For a practitioner: warns that a guardian's access is ending, then offers the take-over invitation. */
export function ComingOfAge({ clientProfileId }: { clientProfileId: string }): ReactNode {
  const params = { path: { id: clientProfileId } };
  const { data } = api.useQuery(
    'get',
    '/clients/{id}/take-over',
    { params },
    { meta: { topics: ['clients'] } },
  );
  const [open, setOpen] = useState(false);
  const [email, setEmail] = useState('');
  const invite = api.useMutation('post', '/clients/{id}/take-over', {
    meta: { topics: ['clients'], inlineError: true },
    onSuccess: () => setOpen(false),
  });
  if (!data?.profile.hasGuardian) return null;

  const { name, dateOfBirth, isMinor } = data.profile;
  if (isMinor) {
    if (!comesOfAgeSoon(dateOfBirth, localDate(serverNow()))) return null;
    return (
      <Notice
        icon={CakeIcon}
        title={`${name} turns 18 on ${formatDate(adultFrom(dateOfBirth))}`}
        message="Their guardian’s access ends that day. You can then invite them to take this profile over."
      />
    );
  }

  const send = (): void => invite.mutate({ params, body: { email } });
  return (
    <>
      <Notice
        icon={CakeIcon}
        tone={data.invitedEmail ? 'info' : 'warning'}
        title={`${name} has turned 18`}
        message={
          data.invitedEmail
            ? `You invited them at ${data.invitedEmail} to take this profile over.`
            : 'Their guardian’s access has ended, so nobody can book or join until they take this profile over.'
        }
      >
        <Button
          small
          label={data.invitedEmail ? 'Invite again' : 'Invite them'}
          onPress={() => setOpen(true)}
        />
      </Notice>
      <Sheet open={open} onClose={() => setOpen(false)} title={`Invite ${name}`}>
        <Text variant="detail">
          Whoever accepts gets this profile’s sessions, forms and assignments, so check the address. Their
          guardian’s messages and reflections do not pass to them.
        </Text>
        <Field
          label="Their own email"
          value={email}
          onChangeText={setEmail}
          onSubmitEditing={send}
          error={invite.error?.message}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
        />
        <Button label="Send invitation" busy={invite.isPending} onPress={send} />
      </Sheet>
    </>
  );
}
