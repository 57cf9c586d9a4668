import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { errorMessage, isRefusal, isUnreachable } from '@/api/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { colors } from './theme';

export function Loading(): ReactNode {
  return (
    <View className="items-center py-12">
      <ActivityIndicator aria-label="Loading" color={colors.muted} />
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const retry = <Button label="Try again" variant="secondary" onPress={onRetry} />;
  if (isUnreachable(error)) {
    return (
      <EmptyState
        icon={CloudSlashIcon}
        title="This needs a connection"
        message="It will load once you are connected."
      >
        {retry}
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={WarningCircleIcon} title="This could not be loaded" message={errorMessage(error)}>
      {retry}
    </EmptyState>
  );
}

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, from the cache if need be, or else why there is none. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  // What the server now refuses is no longer this user's to see, even if a copy is at hand.
  if (query.data !== undefined && !isRefusal(query.error)) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return <Loading />;
}
