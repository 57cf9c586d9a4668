import { EVERY_DAY } from '@hypno/contract/assignments/schedule';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addActivity, addRecording, answerTo, assignItem, listenTo } from '../../testing/assignments';
import { serverForFile } from '../../testing/per-file';
import { addClient, createPractice } from '../../testing/people';

const server = serverForFile();

/** 1 March 2027 is a Monday, and London is on UTC. */
const march = (day: number, time = '22:00') => `2027-03-${String(day).padStart(2, '0')}T${time}:00.000Z`;

async function assignedOnMonday(schedule = {}) {
  server.clock.freeze(march(1, '12:00'));
  const dana = await createPractice(server);
  const sam = await addClient(server, dana);
  const recording = await addRecording(dana, 600);
  const assignment = await assignItem(dana, sam, recording, schedule);
  server.clock.freeze(march(3, '23:00'));
  return {
    dana,
    sam,
    recording,
    assignment,
    seen: () => dana.get(`/assignments/${assignment.id}`),
    progress: () => dana.get(`/clients/${sam.profileId}/progress`),
  };
}

test('the first and last minute of ten are 20%, in progress', async () => {
  const { sam, assignment, seen } = await assignedOnMonday();
  await sam.post('/listens', listenTo(assignment, march(1), [[0, 60], [540, 600]]));
  expect(await seen()).toMatchObject({ status: 'in_progress', progressSec: 120, completedAt: null });
});

test('the first half twice is 50%, in progress, whatever else the request claims', async () => {
  const { sam, assignment, seen } = await assignedOnMonday();
  await sam.post('/listens', listenTo(assignment, march(1), [[0, 300]]));
  await sam.post('/listens', listenTo(assignment, march(2), [[0, 300], [600, 900]], { completed: true }));
  expect(await seen()).toMatchObject({ status: 'in_progress', progressSec: 300 });
});

test('a one-off adds up across listens, and resumes from the latest', async () => {
  const { sam, assignment, seen } = await assignedOnMonday();
  await sam.post('/listens', listenTo(assignment, march(2), [[300, 540]]));
  await sam.post('/listens', listenTo(assignment, march(1), [[0, 300]]));
  expect(await seen()).toMatchObject({
    status: 'completed',
    completedAt: march(2, '22:04'),
    resume: { positionSec: 540 },
    occurrences: [{ day: '2027-03-02' }],
  });
});

test('finished offline on Monday and synced twice on Wednesday is one completion, on Monday', async () => {
  const { sam, assignment, progress } = await assignedOnMonday({ dueDate: '2027-03-05' });
  const listen = listenTo(assignment, march(1), [[0, 600]]);
  await Promise.all([sam.post('/listens', listen), sam.post('/listens', listen)]);
  expect(await progress()).toMatchObject({
    days: [{ day: '2027-03-01', completed: 1, counted: 1 }],
    listens: [{ day: '2027-03-01' }],
  });
});

test('each night of a repeat stands alone, and the small hours belong to the night before', async () => {
  const repeat = { weekdays: EVERY_DAY, endsOn: '2027-03-03' };
  const { sam, assignment, seen, progress } = await assignedOnMonday({ repeat });
  await sam.post('/listens', listenTo(assignment, march(2, '03:55'), [[0, 600]]));
  await sam.post('/listens', listenTo(assignment, march(2), [[0, 300]]));
  await sam.post('/listens', listenTo(assignment, march(3), [[300, 600]]));
  // Wednesday is unfinished but not over, so it is not counted yet.
  expect(await progress()).toMatchObject({ completion: { completed: 1, counted: 2 }, stillDueToday: 1 });

  server.clock.freeze(march(4, '04:00'));
  expect((await progress()).completion).toEqual({ completed: 1, counted: 3 });
  expect((await seen()).status).toBe('ended');

  await sam.post('/listens', listenTo(assignment, march(2, '23:00'), [[300, 600]]));
  await sam.post('/listens', listenTo(assignment, march(3, '23:00'), [[0, 300]]));
  expect((await seen()).status).toBe('completed');
});

test('the day is the client’s own, not the practice’s', async () => {
  const { sam, assignment, progress } = await assignedOnMonday();
  await sam.put(`/clients/${sam.profileId}/device-sync`, { utcOffsetMin: 780 });
  await sam.post('/listens', listenTo(assignment, march(2, '19:00'), [[0, 600]], { utcOffsetMin: 780 }));
  expect(await progress()).toMatchObject({
    today: '2027-03-04',
    days: [{ day: '2027-03-03', completed: 1 }],
    syncedAt: march(3, '23:00'),
  });
});

test('any order or repetition of syncs gives the same progress', async () => {
  const { dana, sam, recording, assignment } = await assignedOnMonday();
  await dana.post(`/assignments/${assignment.id}/withdraw`);
  const anyCopy = fc.record({
    sitting: fc.nat(3),
    from: fc.constantFrom(0, 100, 300),
    to: fc.constantFrom(350, 500, 600),
    ratingAfter: fc.option(fc.nat(10)),
  });
  const deliveries = fc.array(anyCopy, { minLength: 2, maxLength: 5 }).chain((drawn) => {
    const copies = drawn.map((copy, revision) => ({ ...copy, revision }));
    return fc.tuple(fc.constant(copies), fc.shuffledSubarray([...copies, ...copies], { minLength: copies.length * 2 }));
  });

  async function outcome(copies: { sitting: number; from: number; to: number }[], repeats: boolean) {
    server.clock.freeze(march(1, '12:00'));
    const repeat = repeats ? { weekdays: EVERY_DAY, endsOn: '2027-03-02' } : null;
    const fresh = await assignItem(dana, sam, recording, { repeat });
    server.clock.freeze(march(3));
    for (const { sitting, from, to, ...fields } of copies) {
      const startedAt = march(1 + (sitting % 2), `2${sitting}:00`);
      const id = `00000000-0000-4000-8000-00000000000${sitting}`;
      await sam.post('/listens', listenTo(fresh, startedAt, [[from, to]], { ...fields, id }));
    }
    const { status, occurrences, resume, completedAt } = await dana.get(`/assignments/${fresh.id}`);
    const { listens, days } = await dana.get(`/clients/${sam.profileId}/progress`);
    await server.db.deleteFrom('assignments').where('id', '=', fresh.id).execute();
    return { status, occurrences, resume, completedAt, days, listens: listens.map(({ assignmentId, ...rest }: any) => rest) };
  }

  await fc.assert(
    fc.asyncProperty(deliveries, fc.boolean(), async ([inOrder, shuffled], repeats) => {
      expect(await outcome(shuffled, repeats)).toEqual(await outcome(inOrder, repeats));
    }),
    { seed: 11, numRuns: 12 },
  );
});

test('an answer completes an activity once, and is stored encrypted', async () => {
  const { dana, sam } = await assignedOnMonday();
  const activity = await assignItem(dana, sam, await addActivity(dana));
  const answer = answerTo(activity, march(3), '  A walk by the canal \n');
  await sam.post('/activity-answers', answer);
  await sam.post('/activity-answers', answer);

  expect(await dana.get(`/assignments/${activity.id}`)).toMatchObject({
    status: 'completed',
    response: 'A walk by the canal',
  });
  expect((await dana.get(`/assignments/${activity.id}/answers`)).answers).toHaveLength(1);
  expect(JSON.stringify(await server.db.selectFrom('activityAnswers').selectAll().execute())).not.toContain('canal');
});

test('work that makes no sense is refused with its reason', async () => {
  const { dana, sam, assignment } = await assignedOnMonday();
  const activity = await assignItem(dana, sam, await addActivity(dana));
  const listen = (...details: Parameters<typeof listenTo>) => sam.post('/listens', listenTo(...details));

  await expect(listen(assignment, march(9), [[0, 600]])).rejects.toThrow('dated in the future');
  await expect(listen(assignment, march(1), [[60, 0]])).rejects.toThrow('ends after it starts');
  await expect(listen(assignment, march(1), [], { ratingAfter: 11 })).rejects.toThrow('from 0 to 10');
  await expect(listen(activity, march(3), [[0, 5]])).rejects.toThrow('not a recording');
  await expect(sam.post('/activity-answers', answerTo(activity, march(3), ' \n'))).rejects.toThrow('Write a few words');
  await expect(sam.post('/activity-answers', answerTo(assignment, march(3), 'Done'))).rejects.toThrow('not an activity');
});
