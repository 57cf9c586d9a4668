import type { RoomState } from '@hypno/contract/call/events';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  advance,
  isAdmitted,
  RETRY_MS,
  stageOf,
  startState,
  type CallEvent,
  type CallState,
} from './machine';

const seat = (attempt: string, connected = true) => ({ attempt, connected });
const room = (version: number, changes: Partial<RoomState> = {}): CallEvent => ({
  type: 'room',
  room: {
    bookingId: 'b',
    version,
    status: 'in_progress',
    sitting: 0,
    admittedAt: null,
    seats: { client: seat('c'), practitioner: seat('p') },
    ...changes,
  },
});
const withHer = (practitioner: RoomState['seats']['practitioner']) => ({
  seats: { client: seat('c'), practitioner },
});
const flow = (flowing: boolean, link = 'c.p.0'): CallEvent => ({ type: 'flow', link, flowing });
const play = (state: CallState, now: number, ...events: CallEvent[]) =>
  events.reduce((current, event) => advance(current, event, now), state);

const entering = startState('b', 'client', 'c', 0);
const talking = play(entering, 0, room(1), flow(true));
const tick: CallEvent = { type: 'tick' };

test('a waiting client connects ahead, is not admitted, and waits however long it takes', () => {
  const waiting = play(entering, 0, room(1, { status: 'in_waiting' }), flow(true), flow(false));
  const later = play(waiting, 100 * RETRY_MS, tick);
  expect([stageOf(later), later.link, isAdmitted(later)]).toEqual(['waiting', 'c.p.0', false]);
});

test('a cut is retried for 30 seconds, then lost', () => {
  const cut = play(talking, 1000, flow(false));
  expect(stageOf(play(cut, 30_999, tick))).toBe('reconnecting');
  expect(stageOf(play(cut, 30_999, flow(true)))).toBe('talking');
  expect(play(cut, 31_000, tick).outcome).toEqual({ kind: 'lost', midSession: true });
});

test('a Rejoin that never gets through is lost again, but not mid-session', () => {
  expect(play(entering, RETRY_MS, tick).outcome).toEqual({ kind: 'lost', midSession: false });
});

test('a dropped socket leaves flowing media alone', () => {
  const next = play(talking, 100 * RETRY_MS, room(2, withHer(seat('p', false))), tick);
  expect([stageOf(next), next.link]).toEqual(['talking', talking.link]);
});

test('her stepping out is no fault, and her return makes a new link', () => {
  const alone = play(talking, 0, flow(false), room(2, withHer(null)));
  expect(stageOf(play(alone, 100 * RETRY_MS, tick))).toBe('alone');
  expect(play(alone, 0, room(3, withHer(seat('p2')))).link).toBe('c.p2.0');
});

test('her app restarting late in a cut gets the full time, and is still lost mid-session if it dies', () => {
  const restarted = play(play(talking, 0, flow(false)), 29_000, room(2, withHer(seat('p2'))));
  const died = play(restarted, 40_000, room(3, withHer(seat('p2', false))));
  expect(stageOf(died)).toBe('reconnecting');
  expect(play(died, 59_000, tick).outcome).toEqual({ kind: 'lost', midSession: true });
});

test('being sent back drops the link that carried media', () => {
  const sentBack = play(talking, 0, room(2, { status: 'in_waiting', sitting: 1 }));
  expect([stageOf(sentBack), sentBack.link, sentBack.met]).toEqual(['waiting', 'c.p.1', false]);
});

describe('in any order of events', () => {
  const anySeat = (...attempts: string[]) =>
    fc.option(
      fc.record({ attempt: fc.constantFrom(...attempts), connected: fc.constantFrom(true, true, false) }),
    );
  const anyRoom = fc.record({
    bookingId: fc.constantFrom('b', 'b', 'b', 'other'),
    version: fc.nat(40),
    status: fc.oneof(
      { weight: 20, arbitrary: fc.constantFrom('in_waiting', 'in_progress', 'in_progress') },
      { weight: 1, arbitrary: fc.constantFrom('completed', 'cancelled') },
    ),
    sitting: fc.constantFrom(0, 0, 0, 1),
    admittedAt: fc.constant(null),
    seats: fc.record({ client: anySeat('c', 'c', 'c', 'c0'), practitioner: anySeat('p', 'p', 'p2') }),
  });
  const anyEvent: fc.Arbitrary<CallEvent> = fc.oneof(
    { weight: 12, arbitrary: anyRoom.map((state): CallEvent => ({ type: 'room', room: state })) },
    {
      weight: 20,
      arbitrary: fc
        .tuple(fc.boolean(), fc.constantFrom('c.p.0', 'c.p2.0', 'c.p.1'))
        .map((args) => flow(...args)),
    },
    { weight: 10, arbitrary: fc.constant(tick) },
    { weight: 1, arbitrary: fc.constantFrom<CallEvent>({ type: 'leave' }, { type: 'replaced' }) },
  );

  function always(check: (before: CallState, event: CallEvent, after: CallState, now: number) => void) {
    const steps = fc.array(fc.tuple(anyEvent, fc.nat(6000)), { maxLength: 60, size: 'max' });
    const stages = new Set<string>();
    fc.assert(
      fc.property(steps, (history) => {
        let [state, now] = [entering, 0];
        for (const [event, pause] of history) {
          now += pause;
          const next = advance(state, event, now);
          check(state, event, next, now);
          stages.add(stageOf(next));
          state = next;
        }
      }),
      { seed: 3, numRuns: 400 },
    );
    expect(stages.size, 'the histories reach every stage').toBe(7);
  }

  test('only the newest room of this booking and this attempt admits', () => {
    always((before, event, after) => {
      if (isAdmitted(before) || !isAdmitted(after)) return;
      expect(event).toMatchObject({
        room: { bookingId: 'b', status: 'in_progress', seats: { client: { attempt: 'c' } } },
      });
      expect(after.room!.version).toBeGreaterThan(before.room?.version ?? -1);
    });
  });

  test('a repeated event changes nothing', () => {
    always((_before, event, after, now) => expect(advance(after, event, now)).toBe(after));
  });

  test('an outcome is final and holds no link', () => {
    always((before, _event, after) => {
      if (before.outcome) expect(after).toBe(before);
      if (after.outcome) expect([after.link, isAdmitted(after)]).toEqual([null, false]);
    });
  });

  test('a call is lost only after 30 seconds of trouble, and trouble never lasts longer', () => {
    always((before, _event, after, now) => {
      if (!before.outcome && after.outcome?.kind === 'lost') {
        expect(now - before.troubleSince!).toBeGreaterThanOrEqual(RETRY_MS);
      }
      if (['entering', 'connecting', 'reconnecting'].includes(stageOf(after))) {
        expect(stageOf(advance(after, tick, now + RETRY_MS))).toBe('over');
      }
    });
  });
});
