import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Text } from './Text';
import { colors } from './theme';
import { dismissToast, useToast } from './toast';

const icons = { foreground: InfoIcon, success: CheckCircleIcon, danger: WarningCircleIcon };

export function ToastView(): ReactNode {
  const current = useToast((state) => state.current);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!current) return;
    AccessibilityInfo.announceForAccessibility(current.message);
    const timer = setTimeout(dismissToast, current.tone === 'danger' || current.action ? 8000 : 4000);
    return () => clearTimeout(timer);
  }, [current]);

  if (!current) return null;
  const { message, tone, action } = current;
  const Glyph = icons[tone];
  return (
    <View
      pointerEvents={action ? 'box-none' : 'none'}
      className="absolute inset-x-4 items-center"
      style={{ top: top + 8 }}
    >
      <View
        role="alert"
        className="min-h-13 max-w-column flex-row items-center gap-3 rounded-card border border-pressed bg-surface-tertiary px-4 py-2 shadow-lg"
      >
        <Glyph size={22} color={colors[tone]} weight="fill" />
        <Text variant="detail" tone="foreground" className="shrink">
          {message}
        </Text>
        {action && (
          <Button
            small
            variant="ghost"
            label={action.label}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}
