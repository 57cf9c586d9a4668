import { expect, it } from 'vitest';
import { toBubbles } from './bubbles';

const message = (id: string, senderUserId: string, sentAt: string, readAt: string | null = null) => ({
  id,
  conversationId: 'c',
  position: 1,
  senderUserId,
  body: id,
  sentAt,
  readAt,
});

it('groups a person’s messages until the day, the sender or the receipt changes', () => {
  const sent = [
    message('a', 'her', '2027-01-05T23:58'),
    message('b', 'her', '2027-01-06T00:00'),
    message('c', 'her', '2027-01-06T00:01'),
    message('d', 'me', '2027-01-06T00:02', '2027-01-06T00:02'),
    message('e', 'me', '2027-01-06T00:03'),
  ];
  expect(
    toBubbles(sent, [], 'me').map(({ startsDay, endsRun, state }) => [startsDay, endsRun, state]),
  ).toEqual([
    [true, true, 'sent'],
    [true, false, 'sent'],
    [false, true, 'sent'],
    [false, true, 'read'],
    [false, true, 'sent'],
  ]);
});

it('shows a message once when it has arrived but is still in the queue', () => {
  const unsent = ['a', 'b'].map((id) => ({ id, body: id, writtenAt: '2027-01-06T10:00' }));
  expect(toBubbles([message('a', 'me', '2027-01-06T10:00')], unsent, 'me')).toMatchObject([
    { id: 'a', state: 'sent' },
    { id: 'b', state: 'queued' },
  ]);
});
