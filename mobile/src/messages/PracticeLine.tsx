import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import { useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useIdentity } from '@/api/identity';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { colors } from '@/ui/theme';

const WHEN_UNSET = 'Messages may not be read straight away. In a crisis, call your local emergency number.';

/** What the practice says about reply times and crises. It stays in sight, and a long one opens in full. */
export function PracticeLine(): ReactNode {
  const line = useIdentity().practice.crisisLine || WHEN_UNSET;
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setOpen(true)}
        className="mx-4 mb-1 min-h-11 flex-row items-center gap-3 rounded-xl bg-surface px-3 py-2 active:bg-default"
      >
        <LifebuoyIcon size={20} color={colors.info} />
        <Text variant="small" numberOfLines={3} className="flex-1">
          {line}
        </Text>
      </Pressable>
      <Sheet open={open} onClose={() => setOpen(false)} title="Replies and urgent help">
        <Text selectable>{line}</Text>
      </Sheet>
    </>
  );
}
