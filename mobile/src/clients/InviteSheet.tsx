import { zodResolver } from '@hookform/resolvers/zod';
import { INVITATION_DAYS, newInvitationSchema } from '@hypno/contract/clients/invitations';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { api } from '@/api/client';
import { errorMessage } from '@/api/errors';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { toast } from '@/ui/toast';
import { shareInvitation } from './share-invitation';

export function InviteSheet({ open, onClose }: { open: boolean; onClose: () => void }): ReactNode {
  const form = useForm({ resolver: zodResolver(newInvitationSchema), defaultValues: { email: '' } });
  const invite = api.useMutation('post', '/invitations', {
    meta: { topics: ['clients'] },
    onError: (error) => form.setError('email', { message: errorMessage(error) }),
    onSuccess(invitation, { body }) {
      form.reset();
      if (body.byMail) toast(`Invitation sent to ${invitation.email}`, { tone: 'success' });
      // iOS dismisses a share sheet along with the sheet that it was opened from.
      void (body.byMail ? Promise.resolve() : shareInvitation(invitation)).then(onClose);
    },
  });
  const send = (byMail: boolean): void =>
    void form.handleSubmit(({ email }) => invite.mutate({ body: { email, byMail } }))();
  const sending = (byMail: boolean): boolean => invite.isPending && invite.variables.body.byMail === byMail;

  return (
    <Sheet open={open} onClose={onClose} title="Invite a client">
      <Controller
        control={form.control}
        name="email"
        render={({ field, fieldState }) => (
          <Field
            label="Email address"
            hint={`For a child, use the parent’s address. The invitation works for this address only, for ${INVITATION_DAYS} days.`}
            placeholder="name@example.com"
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => send(true)}
            error={fieldState.error?.message}
          />
        )}
      />
      <View className="gap-2">
        <Button
          label="Send invitation"
          icon={EnvelopeSimpleIcon}
          busy={sending(true)}
          onPress={() => send(true)}
        />
        <Button
          label="Share a link instead"
          variant="secondary"
          icon={ExportIcon}
          busy={sending(false)}
          onPress={() => send(false)}
        />
      </View>
    </Sheet>
  );
}
