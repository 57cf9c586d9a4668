import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/ui/Screen';
import { SharedReflections } from './SharedReflections';
import { useSharedReflections } from './use-shared-reflections';

export function SharedReflectionsScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={useSharedReflections(id).data?.pages[0]?.clientName ?? 'Reflections'}>
      <SharedReflections clientProfileId={id} />
    </Screen>
  );
}
