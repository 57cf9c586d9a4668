import { useState, type ReactNode } from 'react';
import { Image, View } from 'react-native';
import { api } from '@/api/client';
import { errorMessage } from '@/api/errors';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

interface WelcomeStepProps {
  invited: boolean;
  email: string;
  onEmail: (email: string) => void;
  onSent: () => void;
}

export function WelcomeStep({ invited, email, onEmail, onSent }: WelcomeStepProps): ReactNode {
  const sendCode = api.useMutation('post', '/auth/code', { meta: { inlineError: true }, onSuccess: onSent });
  const [sentTo, setSentTo] = useState('');
  const submit = (): void => {
    if (sendCode.isPending) return;
    setSentTo(email);
    sendCode.mutate({ body: { email } });
  };

  return (
    <Screen onBack={false}>
      <View className="w-full max-w-100 grow justify-center gap-6 self-center py-6">
        <View className="items-center gap-2 pb-2">
          <Image aria-hidden source={require('../../assets/mark.png')} style={{ width: 112, height: 112 }} />
          <Text variant="title" className="pt-4 text-center">
            {invited ? 'You’re invited' : 'Welcome'}
          </Text>
          <Text tone="muted" className="text-center">
            {invited
              ? 'Sign in with the address that your invitation was sent to.'
              : 'A private space for your hypnotherapy sessions, and the days between them.'}
          </Text>
        </View>
        <View className="gap-4">
          <Field
            label="Email"
            value={email}
            onChangeText={onEmail}
            onSubmitEditing={submit}
            error={sendCode.error && email === sentTo ? errorMessage(sendCode.error) : undefined}
            placeholder="name@example.com"
            keyboardType="email-address"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
          />
          <Button label="Email me a code" busy={sendCode.isPending} onPress={submit} />
        </View>
        <Text variant="detail" className="text-center">
          {invited
            ? 'There is no password to remember.'
            : 'Have an invitation code? Sign in first, and we’ll ask for it next.'}
        </Text>
      </View>
    </Screen>
  );
}
