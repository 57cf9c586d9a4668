import type { Booking } from '@hypno/contract/booking/schemas';
import type { Payment, StartedPayment } from '@hypno/contract/payments/schemas';
import { TEST_DELAY_MS } from '../src/payments/test-provider';
import type { Caller } from './caller';
import { addClient, type Client, createPractice } from './people';
import type { TestServer } from './test-server';

/** A Monday morning, when London's clocks show UTC. */
export const MONDAY = '2031-01-06T08:00:00.000Z';

/** That week's day and time: `at(0, '09:00')` is an hour after MONDAY. */
export const at = (daysOn: number, time: string) =>
  new Date(Date.parse(`2031-01-06T${time}:00Z`) + daysOn * 86_400_000).toISOString();

export const everyDay = (from: string, to: string) => ({
  weekly: [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, from, to })),
});

/** A practice that works 09:00 to 17:00 every day, with one service and one client. The clock stands at `now`. */
export async function openDiary(
  server: TestServer,
  { priceMinor = 6000, depositMinor = 3000, now = MONDAY, ...settings }: Record<string, any> = {},
) {
  server.clock.freeze(now);
  const owner = await createPractice(server, settings);
  await owner.put('/working-hours', everyDay('09:00', '17:00'));
  const service = await owner.post('/services', {
    name: 'Stop smoking',
    durationMin: 60,
    priceMinor,
    depositMinor,
  });
  const client = await addClient(server, owner);

  const request = (who: Client, start: string, more = {}) =>
    who.request('POST', '/bookings', {
      clientProfileId: who.profileId,
      serviceId: service.id,
      start,
      termsAccepted: true,
      ...more,
    });

  async function hold(start: string, who = client, more = {}): Promise<Booking> {
    const { status, body } = await request(who, start, more);
    if (status !== 200) throw new Error(body.message);
    return body;
  }

  /** With the test provider: starts the payment and waits out its delay. */
  async function pay(intent: object, who = client): Promise<Payment> {
    const { id } = await who.post('/payments/intent', intent);
    server.clock.advance(TEST_DELAY_MS);
    return who.get(`/payments/${id}`);
  }

  async function book(start: string, kind = 'full', who = client): Promise<Booking> {
    const { id } = await hold(start, who);
    await pay({ bookingId: id, kind }, who);
    return who.get(`/bookings/${id}`);
  }

  async function buyCredits(sessions: number, validDays = 90) {
    const offer = await owner.post('/packages', { name: 'Course', sessions, priceMinor: 20_000, validDays });
    return pay({ packageId: offer.id, clientProfileId: client.profileId });
  }

  return {
    owner,
    client,
    service,
    request,
    hold,
    pay,
    book,
    buyCredits,
    starts: async (who = client): Promise<string[]> =>
      (await who.get(`/slots?serviceId=${service.id}&clientProfileId=${who.profileId}`)).slots.map(
        (slot: any) => slot.start,
      ),
    credits: async () => (await client.get(`/clients/${client.profileId}/credits`)).credits,
    refunds: async (bookingId: string): Promise<Payment[]> =>
      (await owner.get(`/payments?bookingId=${bookingId}`)).payments.filter(
        ({ kind }: Payment) => kind === 'refund',
      ),
  };
}

/** Presses a button on the payment sheet, which takes no token. */
export const pressOnSheet = (stranger: Caller, payment: StartedPayment, choice: 'pay' | 'fail' | 'paid') =>
  stranger.request('POST', payment.sheetUrl, { choice });
