import type { Assignment, Listen } from '@hypno/contract/assignments/schemas';
import { MINUTE } from '@hypno/contract/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '@/api/clock';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/toast';
import { saveListen, useRecentListens } from '../device-work';
import { useListeningPreferences } from '../preferences';
import { wantsAfterRating } from './after-rating';
import { usePlayer } from './player-store';
import { RatingScale } from './RatingScale';

/** The latest listen to any of these, when it is time to ask how it left them. */
export function useListenToRate(assignments: Assignment[]): { listen: Listen; assignment: Assignment } | null {
  const now = useNow(MINUTE);
  const { listens } = useRecentListens();
  const { unratedListenId } = useListeningPreferences();
  const listening = usePlayer(({ current }) => current?.state === 'playing' || current?.state === 'loading');

  const listen = listens.findLast(({ assignmentId }) => assignments.some(({ id }) => id === assignmentId));
  const assignment = assignments.find(({ id }) => id === listen?.assignmentId);
  if (listening || !listen || !assignment || listen.id === unratedListenId) return null;
  return wantsAfterRating(listen, assignment, now) ? { listen, assignment } : null;
}

export function AfterRating({ assignments }: { assignments: Assignment[] }): ReactNode {
  const toRate = useListenToRate(assignments);
  if (!toRate) return null;
  const { listen, assignment } = toRate;

  const rate = (ratingAfter: number): void => {
    saveListen({ ...listen, ratingAfter });
    toast(`Saved: ${ratingAfter} out of 10`);
  };
  return (
    <Card className="px-2 pb-2">
      <View className="gap-1 px-2">
        <Text variant="label" className="text-center">
          {assignment.endsAsleep ? 'How calm do you feel after your night?' : 'How calm do you feel now?'}
        </Text>
        <Text variant="detail" numberOfLines={2} className="text-center">
          After “{assignment.title}”
        </Text>
      </View>
      <RatingScale value={null} onChange={rate} />
      <Button
        small
        variant="ghost"
        label="Skip"
        className="self-center"
        onPress={() => useListeningPreferences.setState({ unratedListenId: listen.id })}
      />
    </Card>
  );
}
