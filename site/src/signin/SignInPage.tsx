import { codeRequestSchema, verificationSchema } from '@hypno/contract/signin/schemas';
import { Button, Group, Stack, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import { type ReactElement, useState } from 'react';
import { api } from '../api/client';
import { ANNOUNCE_ERROR } from '../api/query-client';
import { setToken } from '../api/signin-store';
import { announce } from '../ui/dialogs';
import { Doorway } from '../ui/Doorway';

function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const form = useForm({
    initialValues: { email, code: '' },
    validate: schemaResolver(verificationSchema, { sync: true }),
  });
  const verify = api.useMutation('post', '/auth/verify', {
    onSuccess: ({ token }) => setToken(token),
    onError: (error: Error) => form.setFieldError('code', error.message),
  });
  const resend = api.useMutation('post', '/auth/code', {
    ...ANNOUNCE_ERROR,
    onSuccess: () => announce('A new code is on its way.'),
  });

  return (
    <Doorway title="Check your email" lead={`We sent six digits to ${email}.`}>
      <form noValidate onSubmit={form.onSubmit((body) => verify.mutate({ body }))}>
        <Stack>
          <TextInput
            label="Code"
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            {...form.getInputProps('code')}
          />
          <Button type="submit" loading={verify.isPending}>
            Sign in
          </Button>
          <Group justify="center" gap={0}>
            <Button
              variant="subtle"
              loading={resend.isPending}
              onClick={() => resend.mutate({ body: { email } })}
            >
              Send a new code
            </Button>
            <Button variant="subtle" color="quiet" onClick={onBack}>
              Change email
            </Button>
          </Group>
        </Stack>
      </form>
    </Doorway>
  );
}

export function SignInPage(): ReactElement {
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useForm({
    initialValues: { email: '' },
    validate: schemaResolver(codeRequestSchema, { sync: true }),
  });
  const send = api.useMutation('post', '/auth/code', {
    onSuccess: (_reply, { body }) => setSentTo(body.email),
    onError: (error: Error) => form.setFieldError('email', error.message),
  });

  if (sentTo) return <CodeStep email={sentTo} onBack={() => setSentTo(null)} />;
  return (
    <Doorway
      title="Manage your practice"
      lead="Sign in, or start a new practice. We email you a code, so there is no password."
    >
      <form
        noValidate
        onSubmit={form.onSubmit((values) => send.mutate({ body: codeRequestSchema.parse(values) }))}
      >
        <Stack>
          <TextInput
            label="Email"
            type="email"
            autoComplete="email"
            autoFocus
            {...form.getInputProps('email')}
          />
          <Button type="submit" loading={send.isPending}>
            Email me a code
          </Button>
        </Stack>
      </form>
    </Doorway>
  );
}
