import { describeCompletion } from '@hypno/contract/assignments/completion';
import { isOpen } from '@hypno/contract/booking/status';
import { formatMoney } from '@hypno/contract/payments/money';
import type { DaySession } from '@hypno/contract/today/schemas';
import type { Icon } from 'phosphor-react-native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { HeadphonesIcon } from 'phosphor-react-native/src/icons/Headphones';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { WalletIcon } from 'phosphor-react-native/src/icons/Wallet';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/ui/Text';
import { colors, type Tone } from '@/ui/theme';

/** Whether the client is ready, and what has happened since last time. Only what needs her is in colour. */
export function SessionFacts({ session }: { session: DaySession }): ReactNode {
  const { status, formsComplete, balanceDueMinor, previousStart } = session;
  if (status === 'cancelled' || status === 'no_show') return null;
  const homework = { completed: session.homeworkCompleted, counted: session.homeworkCounted };
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1">
      {formsComplete ? (
        <Fact icon={CheckCircleIcon} label="Forms complete" />
      ) : (
        <Fact icon={WarningCircleIcon} label="Forms missing" tone={isOpen(status) ? 'warning' : 'muted'} />
      )}
      {balanceDueMinor > 0 && (
        <Fact
          icon={WalletIcon}
          label={`${formatMoney(balanceDueMinor, session.currency)} unpaid`}
          tone="warning"
        />
      )}
      {previousStart === null && <Fact icon={SparkleIcon} label="First visit" tone="info" />}
      {isOpen(status) && homework.counted > 0 && (
        <Fact icon={HeadphonesIcon} label={`Homework ${describeCompletion(homework)}`} />
      )}
    </View>
  );
}

function Fact({ icon: Glyph, label, tone = 'muted' }: { icon: Icon; label: string; tone?: Tone }): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Glyph size={15} color={colors[tone]} weight="bold" />
      <Text variant="small" tone={tone} className="shrink font-medium">
        {label}
      </Text>
    </View>
  );
}
