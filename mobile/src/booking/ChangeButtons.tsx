import type { Booking } from '@hypno/contract/booking/schemas';
import { nextStatus } from '@hypno/contract/booking/status';
import { isPastCutoff } from '@hypno/contract/booking/terms';
import { msBetween } from '@hypno/contract/time';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '@/api/clock';
import { useOnline } from '@/api/connection';
import { useIdentity } from '@/api/identity';
import { Button } from '@/ui/Button';
import { useTimeLabels } from '@/ui/use-time-labels';
import { MoveSheet } from './MoveSheet';
import { useCancel } from './use-cancel';

/** Move and Cancel, each while this user can still do it. */
export function ChangeButtons({ booking }: { booking: Booking }): ReactNode {
  const isClient = useIdentity().role === 'client';
  const now = useNow(60_000);
  const when = useTimeLabels().dayAndTime(booking.start);
  const online = useOnline();
  const [moving, setMoving] = useState(false);
  const { cancel, busy } = useCancel(booking);

  const canCancel = nextStatus(booking.status, 'cancel') && !(isClient && msBetween(now, booking.end) <= 0);
  const canMove = booking.status === 'confirmed' && !(isClient && isPastCutoff(booking.start, booking, now));
  if (!canCancel) return null;
  const look = { small: true, variant: 'secondary', disabled: !online, className: 'grow basis-28' } as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      {canMove && (
        <Button {...look} label="Move" accessibilityLabel={`Move: ${when}`} onPress={() => setMoving(true)} />
      )}
      <Button {...look} label="Cancel" accessibilityLabel={`Cancel: ${when}`} busy={busy} onPress={cancel} />
      {moving && <MoveSheet booking={booking} onClose={() => setMoving(false)} />}
    </View>
  );
}
