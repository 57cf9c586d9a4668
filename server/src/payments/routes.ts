import { idParams } from '@hypno/contract/fields';
import {
  paymentIntentSchema,
  paymentSchema,
  paymentsPageSchema,
  paymentsQuerySchema,
  startedPaymentSchema,
} from '@hypno/contract/payments/schemas';
import { lockDiary } from '../booking/diary';
import { managesProfile } from '../booking/parties';
import type { Api } from '../platform/http/api';
import { conflict, forbidden } from '../platform/refusal';
import type { Scope } from '../platform/scope';
import { startPayment } from './intent';
import { listPayments, type PaymentRow, readPayment } from './read-payments';
import { failPayment, sendRefund, succeedPayment } from './settle';
import { sheetUrl } from './sheet';
import { readSettledPayment } from './test-provider';

function requireDirectPayment({ kind, provider }: PaymentRow): void {
  if (kind === 'refund') throw conflict('wrong_kind', 'This is a refund. Mark it as sent instead.');
  if (provider === 'test') throw conflict('test_payment', 'This is a test payment, so no money was sent.');
}

/** What staff record about money that moved outside the product. Each can be repeated safely. */
const STAFF_ACTIONS: Record<string, (scope: Scope, payment: PaymentRow) => Promise<void>> = {
  async received(scope, payment) {
    requireDirectPayment(payment);
    if (payment.status === 'failed') throw conflict('already_settled', 'This payment has been declined.');
    await succeedPayment(scope, payment);
  },
  async decline(scope, payment) {
    requireDirectPayment(payment);
    if (payment.status === 'succeeded' || payment.status === 'refunded') {
      throw conflict('already_settled', 'This payment has been received.');
    }
    await failPayment(scope, payment);
  },
  async 'refund-sent'(scope, payment) {
    if (payment.kind !== 'refund' || !payment.bookingId)
      throw conflict('wrong_kind', 'This is not a refund.');
    await sendRefund(scope, payment, payment.bookingId);
  },
};

export function paymentRoutes(app: Api): void {
  const schema = { params: idParams, response: { 200: paymentSchema } };

  app.post(
    '/payments/intent',
    {
      config: { access: 'client' },
      schema: { body: paymentIntentSchema, response: { 200: startedPaymentSchema } },
    },
    (request) =>
      request.scoped(async (scope) => {
        const payment = await startPayment(scope, request.body);
        return { ...payment, sheetUrl: sheetUrl(scope, payment.id) };
      }),
  );

  app.get('/payments/:id', { config: { access: 'member' }, schema }, (request) =>
    request.scoped((scope) => readSettledPayment(scope, request.params.id)),
  );

  app.get(
    '/payments',
    {
      config: { access: 'member' },
      schema: { querystring: paymentsQuerySchema, response: { 200: paymentsPageSchema } },
    },
    (request) => request.scoped((scope) => listPayments(scope, request.query)),
  );

  for (const [name, act] of Object.entries(STAFF_ACTIONS)) {
    app.post(`/payments/:id/${name}`, { config: { access: 'staff' }, schema }, (request) =>
      request.scoped(async (scope) => {
        await lockDiary(scope, scope.practiceId);
        const payment = await readPayment(scope, request.params.id);
        if (!scope.roles.includes('admin') && (await managesProfile(scope, payment.clientProfileId))) {
          throw forbidden('Ask an admin to record your own payments.');
        }
        await act(scope, payment);
        return readPayment(scope, payment.id);
      }),
    );
  }
}
