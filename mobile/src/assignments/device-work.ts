import type { Listen, NewAnswer } from '@hypno/contract/assignments/schemas';
import { defineWrite } from '@/api/pending-writes';
import { personStore } from '@/api/person-store';
import { refreshTopics } from '@/api/query-client';

const LISTENS_REMEMBERED = 60;

export const listenWrites = defineWrite<Listen>('listen', (body, { client }) => client.POST('/listens', { body }));

export const answerWrites = defineWrite<NewAnswer>('activity-answer', async (body, { client }) => {
  await client.POST('/activity-answers', { body });
  await refreshTopics('assignments');
});

/** Oldest first. They outlive their sync, so that one can be carried on with, or rated the next morning. */
export const useRecentListens = personStore('recent-listens', { listens: [] as Listen[] });

export function forgetListen(id: string): void {
  useRecentListens.setState(({ listens }) => ({ listens: listens.filter((listen) => listen.id !== id) }));
}

/** Stores and sends the listen as its next revision. */
export function saveListen(changed: Omit<Listen, 'revision'>, practiceId?: string): void {
  const { listens } = useRecentListens.getState();
  const others = listens.filter(({ id }) => id !== changed.id);
  const listen = { ...changed, revision: (listens.find(({ id }) => id === changed.id)?.revision ?? 0) + 1 };
  const inOrder = [...others, listen].sort((a, b) => a.lastHeardAt.localeCompare(b.lastHeardAt));
  useRecentListens.setState({ listens: inOrder.slice(-LISTENS_REMEMBERED) });
  void listenWrites.enqueue(listen, { key: listen.id, practiceId });
}

export function deviceUtcOffsetMin(at: string): number {
  return -new Date(at).getTimezoneOffset();
}
