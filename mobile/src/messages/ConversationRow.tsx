import type { Conversation } from '@hypno/contract/messages/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { serverNow } from '@/api/clock';
import { useIdentity } from '@/api/identity';
import { Card } from '@/ui/Card';
import { Badge } from '@/ui/Chip';
import { Face } from '@/ui/Face';
import { Text } from '@/ui/Text';
import { formatDay, formatTime, localDate } from '@/ui/time';
import { messageQueue } from './message-queue';
import { pairCaption, routeId } from './naming';

function whenSent(sentAt: string): string {
  const now = serverNow();
  return localDate(sentAt) === localDate(now) ? formatTime(sentAt) : formatDay(sentAt, now);
}

export function ConversationRow({ conversation }: { conversation: Conversation }): ReactNode {
  const { id, partnerName, lastMessage, unread, open } = conversation;
  const caption = [pairCaption(conversation, useIdentity().role), !open && 'Ended']
    .filter(Boolean)
    .join(' · ');
  const unsent = messageQueue.usePending().findLast(({ payload }) => payload.conversationId === id);
  const preview = unsent
    ? `${unsent.refusal ? 'Not sent' : 'Queued'}: ${unsent.payload.body}`
    : lastMessage
      ? `${lastMessage.mine ? 'You: ' : ''}${lastMessage.preview}`
      : 'Write your first message';

  return (
    <Card
      className="mb-2 flex-row items-center"
      aria-label={[partnerName, caption, unread > 0 && `${unread} unread`, preview]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.push(`/conversation/${routeId(conversation)}`)}
    >
      <Face name={partnerName} size={48} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-baseline gap-2">
          <Text variant="label" numberOfLines={1} className="flex-1">
            {partnerName}
          </Text>
          {lastMessage && <Text variant="small">{whenSent(lastMessage.sentAt)}</Text>}
        </View>
        {caption !== '' && <Text variant="small">{caption}</Text>}
        <View className="flex-row items-center gap-2">
          <Text
            variant="detail"
            tone={unsent?.refusal ? 'danger' : unread > 0 ? 'foreground' : 'muted'}
            numberOfLines={1}
            className="flex-1"
          >
            {preview}
          </Text>
          <Badge count={unread} />
        </View>
      </View>
    </Card>
  );
}
