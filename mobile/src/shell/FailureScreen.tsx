import type { ErrorBoundaryProps } from 'expo-router';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { reportError } from '@/device/crash-reports';
import { remedyForMissingCode } from '@/device/missing-code';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { goHome } from '@/ui/navigation';
import { KitProvider } from './KitProvider';

export function FailureScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => reportError(error), [error]);
  const fetchAgain = remedyForMissingCode(error);
  return (
    <View className="flex-1 justify-center bg-background">
      <EmptyState
        icon={WarningCircleIcon}
        title={fetchAgain ? 'This screen needs a connection' : 'This screen stopped working'}
        message="What you had saved is safe."
      >
        <Button label="Try again" onPress={fetchAgain ?? retry} />
        <Button
          label="Go to the start"
          variant="secondary"
          onPress={() => {
            goHome();
            void retry();
          }}
        />
      </EmptyState>
    </View>
  );
}

/** For a failure of the root layout, whose providers and navigator are gone with it. */
export function RootFailureScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => reportError(error), [error]);
  return (
    <KitProvider>
      <View className="flex-1 justify-center bg-background">
        <EmptyState
          icon={WarningCircleIcon}
          title="The app stopped working"
          message="What you had saved is safe."
        >
          <Button label="Try again" onPress={remedyForMissingCode(error) ?? retry} />
        </EmptyState>
      </View>
    </KitProvider>
  );
}
