import { MAX_MESSAGE_LENGTH, messageLength } from '@hypno/contract/messages/limits';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { serverNow } from '@/api/clock';
import { personStore } from '@/api/person-store';
import { newId } from '@/device/ids';
import { IconButton } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Text } from '@/ui/Text';
import { messageQueue } from './message-queue';

const COUNT_DOWN_FROM = 200;

/** What has been typed and not sent, by conversation. It outlasts the screen and the app. */
const useTyped = personStore<Record<string, string | undefined>>('typed messages', {});

export function MessageInput({ conversationId }: { conversationId: string }): ReactNode {
  const typed = useTyped((all) => all[conversationId] ?? '');
  const setTyped = (text?: string): void => useTyped.setState({ [conversationId]: text });
  const body = typed.trim();
  const room = MAX_MESSAGE_LENGTH - messageLength(body);

  const send = (): void => {
    // A second tap can land before the button is drawn as disabled.
    if (!useTyped.getState()[conversationId]) return;
    const id = newId();
    void messageQueue.enqueue({ id, conversationId, body, writtenAt: serverNow() }, { key: id });
    setTyped(undefined);
  };

  return (
    <>
      {room <= COUNT_DOWN_FROM && (
        <Text variant="small" tone={room < 0 ? 'danger' : 'muted'} aria-live="polite" className="px-1">
          {room < 0
            ? `A message can have up to 4,000 characters. This has ${-room} too many.`
            : `Characters left: ${room}`}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <Field
            label="Message"
            hideLabel
            multiline
            placeholder="Write a message"
            value={typed}
            onChangeText={setTyped}
            className="max-h-36 min-h-12 rounded-3xl web:field-sizing-content"
          />
        </View>
        <IconButton
          icon={ArrowUpIcon}
          label="Send"
          variant="primary"
          size={48}
          disabled={!body || room < 0}
          onPress={send}
        />
      </View>
    </>
  );
}
