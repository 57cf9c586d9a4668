import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addRecording, assignItem } from '../testing/assignments';
import { arrangeBooking } from '../testing/bookings';
import { publishForm } from '../testing/forms';
import { type Known, nearlyRight, nonsense } from '../testing/malformed';
import { addClient, createPractice, signedIn } from '../testing/people';
import { serverForFile } from '../testing/per-file';

const server = serverForFile();
const SAMPLING = {
  seed: Number(process.env.MALFORMED_SEED ?? 9),
  numRuns: Number(process.env.MALFORMED_RUNS ?? 16),
};

async function practice() {
  const owner = await createPractice(server);
  const client = await addClient(server, owner);
  const booking = await arrangeBooking(server, client);
  const recording = await addRecording(owner, 5);
  const ids: Record<string, string> = {
    booking: booking.id,
    service: booking.serviceId,
    client: client.profileId,
    practitioner: owner.userId,
    conversation: (await client.get(`/conversations/${client.profileId}`)).conversation.id,
    assignment: (await assignItem(owner, client, recording)).id,
    template: (await publishForm(owner, { requiredBeforeSession: false })).id,
    library: recording.id,
    content: recording.id,
  };
  const idFor = (text: string) => Object.entries(ids).find(([kind]) => text.includes(kind))?.[1];
  const known: Known = (name) => (/Ids?$/.test(name) ? idFor(name) : undefined);
  return { owner, client, idFor, known };
}

const inAddress = (value: unknown) =>
  encodeURIComponent(Buffer.from(typeof value === 'string' ? value : JSON.stringify(value)).toString());

test('no route answers malformed input with a server error', { timeout: 600_000 }, async () => {
  const { paths } = await server.stranger.get('/openapi.json');
  const { owner, client, idFor, known } = await practice();
  const faults: string[] = [];
  let accepted = 0;

  for (const { method, url, access } of server.routes) {
    const operation = paths[url.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()] ?? {};
    const query = (operation.parameters ?? []).filter((parameter: any) => parameter.in === 'query');
    const bodySchema = operation.requestBody?.content['application/json']?.schema;
    const requests = fc.record({
      parameter: nearlyRight({ type: 'string', format: 'uuid' }, 'id', () => idFor(url)),
      query: fc.tuple(...query.map(({ name, schema }: any) => nearlyRight(schema, name, known))),
      body:
        method === 'GET'
          ? fc.constant(undefined)
          : bodySchema
            ? nearlyRight(bodySchema, '', known)
            : nonsense,
    });

    for (const [index, request] of fc.sample(requests, SAMPLING).entries()) {
      const asClient = access === 'client' || (['member', 'user'].includes(access) && index % 2 === 0);
      // A new token each time, as some routes end the one that they are called with.
      const caller =
        access === 'user'
          ? await signedIn(server, (asClient ? client : owner).email)
          : asClient
            ? client
            : owner;
      const search = request.query.map((value, at) => `${query[at].name}=${inAddress(value)}`).join('&');
      const address = `${url.replace(/:\w+/g, () => inAddress(request.parameter))}?${search}`;
      const { status } = await caller.request(method, address, request.body);
      if (status >= 500)
        faults.push(`${status} ${method} ${address} ${JSON.stringify(request.body)}`.slice(0, 500));
      if (status < 300) accepted++;
      if (status === 401)
        for (const person of [owner, client])
          Object.assign(person, { token: (await signedIn(server, person.email)).token });
    }
  }
  expect(faults).toEqual([]);
  // Otherwise the input was too wrong to reach any handler.
  expect(accepted).toBeGreaterThan(server.routes.length);
});

test('no socket event answers malformed input with a server error, or goes unanswered', async () => {
  const { owner, client, known } = await practice();
  const id = { type: 'string', format: 'uuid' };
  const properties = {
    ...{ id, bookingId: id, conversationId: id, attempt: id, body: {}, link: {}, sdp: {} },
    ...{ position: { type: 'integer' }, round: { type: 'integer' }, sitting: { type: 'integer' } },
    mode: { enum: ['enter', 'resume', 'takeOver'] },
    kind: { enum: ['offer', 'answer', 'candidate', 'stalled'] },
  };
  const payloads = fc.sample(
    nearlyRight({ properties, required: Object.keys(properties) }, '', known),
    SAMPLING,
  );
  const faults: string[] = [];
  for (const socket of [await client.connect(), await owner.connect()]) {
    for (const event of server.socketEvents) {
      for (const payload of [...payloads, Buffer.of(0, 255)]) {
        const reply = await socket.emitWithAck(event, payload);
        if (reply.status >= 500) faults.push(`${event} ${JSON.stringify(payload)}`.slice(0, 500));
      }
    }
    socket.close();
  }
  expect(faults).toEqual([]);
});
