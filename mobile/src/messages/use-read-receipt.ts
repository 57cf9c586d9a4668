import type { ConversationPage } from '@hypno/contract/messages/schemas';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { emit, socket } from '@/api/socket';

/** Marks what is on screen as read, but only while this screen is in front of someone. */
export function useReadReceipt({
  conversation: { id: conversationId, unread },
  messages,
}: ConversationPage): void {
  const position = unread > 0 ? messages.at(-1)?.position : undefined;
  useFocusEffect(
    useCallback(() => {
      if (position === undefined) return;
      const report = (): void => {
        // One that fails is sent again by the next connection.
        if (AppState.currentState === 'active')
          emit('message:read', { conversationId, position }).catch(() => undefined);
      };
      report();
      socket.on('connect', report);
      const returning = AppState.addEventListener('change', report);
      return () => {
        socket.off('connect', report);
        returning.remove();
      };
    }, [conversationId, position]),
  );
}
