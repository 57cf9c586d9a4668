import type { Booking } from '@hypno/contract/booking/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { api } from '@/api/client';
import { useOnline } from '@/api/connection';
import { Button } from '@/ui/Button';
import { PaymentChoice, usePaymentChoice } from './PaymentChoice';

/** For a hold whose payment was left or failed. */
export function FinishPaying({ booking }: { booking: Booking }): ReactNode {
  const { id } = booking;
  const choice = usePaymentChoice(booking);
  const online = useOnline();
  const spend = api.useMutation('post', '/bookings/{id}/credit', {
    meta: { topics: ['booking', 'payments'] },
    onSuccess: () => router.setParams({ booked: '1' }),
  });
  const { way } = choice;
  if (!way) return null;

  const pay = (): void =>
    way.kind === 'credit'
      ? spend.mutate({ params: { path: { id } } })
      : router.replace(`/pay?bookingId=${id}&kind=${way.kind}`);
  return (
    <View className="gap-3">
      <PaymentChoice {...choice} />
      <Button label={way.action} disabled={!online} busy={spend.isPending} onPress={pay} />
    </View>
  );
}
