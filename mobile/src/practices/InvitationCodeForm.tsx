import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { invitationCodeIn } from '@/signin/typed-codes';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';

export function InvitationCodeForm({ onOpened }: { onOpened?: () => void }): ReactNode {
  const [typed, setTyped] = useState('');
  const code = invitationCodeIn(typed);
  const open = (): void => {
    if (!code) return;
    onOpened?.();
    router.push(`/invite/${code}`);
  };
  return (
    <View className="gap-4">
      <Field
        label="Invitation code"
        hint="It is in the email from your practitioner. You can paste the link instead."
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={open}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
      />
      <Button label="Continue" disabled={!code} onPress={open} />
    </View>
  );
}
