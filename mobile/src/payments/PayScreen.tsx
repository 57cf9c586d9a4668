import type { Payment, PaymentIntent } from '@hypno/contract/payments/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import { CreditCardIcon } from 'phosphor-react-native/src/icons/CreditCard';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { View } from 'react-native';
import { isRefusal } from '@/api/errors';
import { refreshTopics } from '@/api/query-client';
import { HoldCountdown } from '@/booking/HoldCountdown';
import { NeedsConnection } from '@/booking/NeedsConnection';
import { useBooking } from '@/booking/queries';
import { HostedPage } from '@/device/HostedPage';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { useBottomRoom } from '@/ui/frame';
import { goBack } from '@/ui/navigation';
import { QueryState } from '@/ui/QueryState';
import { Screen } from '@/ui/Screen';
import { toast } from '@/ui/toast';
import { usePayment } from './use-payment';

type Params = Pick<PaymentIntent, 'bookingId' | 'kind' | 'packageId' | 'clientProfileId'>;

async function finish({ kind, bookingId, status }: Payment): Promise<void> {
  await refreshTopics('booking', 'payments');
  if (kind === 'deposit' || kind === 'full') return router.replace(`/booking/${bookingId}?booked=1`);
  if (status === 'pending') toast('Thank you. The practice will confirm when it arrives.');
  else toast(bookingId ? 'Your balance is paid.' : 'Your credits are ready to use.', { tone: 'success' });
  if (bookingId) router.replace(`/booking/${bookingId}`);
  else goBack('/packages');
}

/** The Payment Sheet: a page that the server draws, for a session, a balance or a package. */
export function PayScreen(): ReactNode {
  const { bookingId, kind, packageId, clientProfileId } = useLocalSearchParams<Params>();
  const { sheet, payment, tryAgain } = usePayment({ bookingId, kind, packageId, clientProfileId });
  const paddingBottom = useBottomRoom();
  const booking = useBooking(bookingId).data;

  const isOver =
    payment?.status === 'succeeded' || (payment?.status === 'pending' && payment.claimedAt !== null);
  const onOver = useEffectEvent(() => void (payment && finish(payment)));
  useEffect(() => {
    if (isOver) onOver();
  }, [isOver]);

  const leave = (): void => (bookingId ? router.replace(`/booking/${bookingId}`) : goBack('/packages'));
  const holdEnded = booking?.cancelReason === 'hold_ended';
  const chooseAgain = (
    <Button
      label="Choose a time again"
      onPress={() => router.replace(`/book?serviceId=${booking?.serviceId}`)}
    />
  );

  const body = (): ReactNode => {
    if (isRefusal(sheet.error)) {
      return (
        <EmptyState icon={WarningCircleIcon} title="This cannot be paid now" message={sheet.error.message}>
          {!holdEnded && <Button label="Go back" variant="secondary" onPress={leave} />}
        </EmptyState>
      );
    }
    if (payment?.status === 'failed') {
      return (
        <EmptyState
          icon={WarningCircleIcon}
          title="The payment did not go through"
          message="Nothing was charged."
        >
          {!holdEnded && <Button label="Try again" onPress={tryAgain} />}
          {booking?.status === 'pending_payment' && (
            <Button label="Other choices" variant="secondary" onPress={leave} />
          )}
        </EmptyState>
      );
    }
    return (
      <QueryState query={sheet}>
        {(url) => (
          <HostedPage
            url={url}
            title="Payment sheet"
            behind={(open) => (
              <EmptyState
                icon={CreditCardIcon}
                title="Finish on the payment page"
                message="This screen moves on by itself once you have."
              >
                <Button label="Open the payment page" onPress={open} />
              </EmptyState>
            )}
          />
        )}
      </QueryState>
    );
  };

  return (
    <Screen title="Payment" scroll={false} onBack={leave} footer={holdEnded && chooseAgain}>
      <View className="gap-3 px-4">
        {sheet.data !== undefined && <NeedsConnection doing="Paying" />}
        {booking?.holdExpiresAt && (booking.status === 'pending_payment' || holdEnded) ? (
          <HoldCountdown until={booking.holdExpiresAt} />
        ) : null}
      </View>
      <View className="flex-1" style={{ paddingBottom: holdEnded ? 0 : paddingBottom }}>
        {body()}
      </View>
    </Screen>
  );
}
