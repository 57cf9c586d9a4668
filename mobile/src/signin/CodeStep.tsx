import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactNode } from 'react';
import { signIn } from '@/api/account';
import { api, client, dataOf } from '@/api/client';
import { errorMessage } from '@/api/errors';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/toast';
import { CodeField } from './CodeField';
import { CODE_LENGTH } from './typed-codes';

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactNode {
  const [code, setCode] = useState('');
  // A code works once, so its token is kept in case the connection drops before the app has opened.
  const token = useRef<string>(undefined);
  const verify = useMutation({
    meta: { inlineError: true },
    mutationFn: async (digits: string) => {
      token.current ??= (await dataOf(client.POST('/auth/verify', { body: { email, code: digits } }))).token;
      await signIn(token.current);
    },
  });
  const resend = api.useMutation('post', '/auth/code', {
    onSuccess: () => {
      setCode('');
      verify.reset();
      toast('A new code is on its way.', { tone: 'success' });
    },
  });

  const submit = (digits = code): void => {
    if (!verify.isPending) verify.mutate(digits);
  };

  return (
    <Screen title="Check your email" onBack={onBack}>
      <Text tone="muted">
        We sent a code to <Text className="font-semibold">{email.trim()}</Text>. It works for 10 minutes.
      </Text>
      <CodeField
        value={code}
        error={verify.error && verify.variables === code ? errorMessage(verify.error) : undefined}
        onSubmit={() => submit()}
        onChange={(digits) => {
          setCode(digits);
          if (digits.length === CODE_LENGTH && digits !== code) submit(digits);
        }}
      />
      <Button label="Sign in" busy={verify.isPending} onPress={submit} />
      <Button
        label="Send a new code"
        variant="ghost"
        busy={resend.isPending}
        onPress={() => resend.mutate({ body: { email } })}
      />
    </Screen>
  );
}
