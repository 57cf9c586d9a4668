import { DONE } from '@hypno/contract/fields';
import { amountToPay } from '@hypno/contract/payments/amounts';
import { DAY, type Instant, msBetween, shift } from '@hypno/contract/time';
import { z } from 'zod';
import { lockDiary } from '../booking/diary';
import { readBooking } from '../booking/read-bookings';
import type { Api } from '../platform/http/api';
import type { Platform } from '../platform/platform';
import { Refusal } from '../platform/refusal';
import { asMember, type Scope } from '../platform/scope';
import type { SheetContent } from './provider';
import { providers } from './providers';
import { type PaymentRow, readPayment } from './read-payments';
import { SHEET_POLICY, sheetPage } from './sheet-page';
import { readSettledPayment } from './test-provider';

/** The sheet opens in a browser, which has no token. Its address lets one person reach one payment. */
interface Pass {
  paymentId: string;
  userId: string;
  practiceId: string;
  until: Instant;
}

export function sheetUrl({ cipher, userId, practiceId, now }: Scope, paymentId: string): string {
  const pass: Pass = { paymentId, userId, practiceId, until: shift(now, DAY) };
  return `/pay/${cipher.encrypt(JSON.stringify(pass))}`;
}

function openPass({ cipher, clock }: Platform, sealed: string): Pass {
  const expired = new Refusal(404, 'not_found', 'This page has expired. Open it again from the app.');
  let pass: Pass;
  try {
    pass = JSON.parse(cipher.decrypt(sealed)) as Pass;
  } catch {
    throw expired;
  }
  if (!pass.paymentId || !(msBetween(clock.now(), pass.until) > 0)) throw expired;
  return pass;
}

const BACK = 'You can close this page and go back to the app.';

/** What the sheet says when there is nothing left to choose on it. */
async function lastWord(scope: Scope, payment: PaymentRow): Promise<SheetContent | undefined> {
  const { status, kind, provider, bookingId } = payment;
  if (status === 'failed') return { heading: 'The payment did not go through', text: BACK };
  if (status !== 'pending')
    return { heading: provider === 'test' ? 'Test payment made' : 'Paid', text: BACK };
  if (payment.claimedAt) {
    return {
      heading: 'Thank you',
      text: `The practice will confirm when it arrives. ${BACK}`,
      showsReference: true,
    };
  }
  if (!bookingId || payment.succeedsAt || kind === 'package' || kind === 'refund') return undefined;

  const booking = await readBooking(scope, bookingId);
  if (amountToPay(booking, kind) === payment.amountMinor) return undefined;
  if (booking.cancelReason !== 'hold_ended')
    return { heading: 'This payment is no longer needed', text: BACK };
  return {
    heading: 'This time is no longer held',
    text: 'If you have already paid, give your practitioner this reference. If not, choose a time again in the app.',
    showsReference: true,
  };
}

async function renderSheet(platform: Platform, sealed: string): Promise<string> {
  const pass = openPass(platform, sealed);
  return asMember(platform, pass, async (scope) => {
    const payment = await readSettledPayment(scope, pass.paymentId);
    const content =
      (await lastWord(scope, payment)) ?? (await providers[payment.provider].sheet(scope, payment));
    return sheetPage(content, payment);
  });
}

export function sheetRoutes(app: Api, platform: Platform): void {
  const config = { access: 'public' } as const;
  const params = z.object({ pass: z.string() });

  app.get('/pay/:pass', { config, schema: { hide: true, params } }, async (request, reply) => {
    const page = await renderSheet(platform, request.params.pass).catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
      reply.status(error.status);
      return sheetPage({ heading: 'This cannot be paid here', text: error.message });
    });
    return reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', SHEET_POLICY)
      .header('x-frame-options', 'SAMEORIGIN')
      .header('referrer-policy', 'no-referrer')
      .send(page);
  });

  app.post(
    '/pay/:pass',
    { config, schema: { hide: true, params, body: z.object({ choice: z.enum(['pay', 'fail', 'paid']) }) } },
    async (request) => {
      const pass = openPass(platform, request.params.pass);
      await asMember(platform, pass, async (scope) => {
        await lockDiary(scope, scope.practiceId);
        const payment = await readPayment(scope, pass.paymentId);
        if (await lastWord(scope, payment)) return;
        await providers[payment.provider].choose(scope, payment, request.body.choice);
      });
      return DONE;
    },
  );
}
