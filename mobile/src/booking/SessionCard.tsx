import { canJoin } from '@hypno/contract/booking/join-window';
import type { Booking } from '@hypno/contract/booking/schemas';
import { router } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useNow } from '@/api/clock';
import { JoinButton } from '@/call/JoinButton';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { colors } from '@/ui/theme';
import { ChangeButtons } from './ChangeButtons';
import { Flags } from './Flags';
import { SessionSummary } from './SessionSummary';

export function SessionCard({ booking, past }: { booking: Booking; past: boolean }): ReactNode {
  const open = (): void => router.push(`/booking/${booking.id}`);
  const now = useNow(60_000);
  return (
    <Card className="mb-3">
      <Pressable role="button" onPress={open} className="gap-3 active:opacity-70">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <SessionSummary {...booking} quiet={past} />
          </View>
          <CaretRightIcon size={16} color={colors.muted} weight="bold" />
        </View>
        <Flags booking={booking} />
      </Pressable>
      {canJoin(booking, now) && <JoinButton booking={booking} />}
      {booking.status === 'pending_payment' && <Button small label="Finish paying" onPress={open} />}
      <ChangeButtons key={booking.id} booking={booking} />
    </Card>
  );
}
