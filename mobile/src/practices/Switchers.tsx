import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { chooseProfile, useIdentity } from '@/api/identity';
import { Face, PracticeMark } from '@/ui/Face';
import { ChoiceRow, ListGroup } from '@/ui/List';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { colors } from '@/ui/theme';
import { PracticeChoices } from './PracticeChoices';

/** Says which practice is open and whom a guardian is acting for, where there is more than one of either. */
export function Switchers(): ReactNode {
  const identity = useIdentity();
  const { practice, practices, profile, profiles } = identity;
  const [open, setOpen] = useState<'practice' | 'profile' | null>(null);
  const close = (): void => setOpen(null);

  const isGuardian = profile !== null && profiles.some(({ hasGuardian }) => hasGuardian);
  if (practices.length < 2 && !isGuardian) return null;
  return (
    <View className="flex-row gap-2">
      {practices.length > 1 && (
        <SwitchButton name={practice.name} purpose="Switch practice" onPress={() => setOpen('practice')}>
          <PracticeMark name={practice.name} size={26} />
        </SwitchButton>
      )}
      {isGuardian && (
        <SwitchButton name={profile.name} purpose="Switch profile" onPress={() => setOpen('profile')}>
          <Face name={profile.name} size={26} />
        </SwitchButton>
      )}
      <Sheet open={open === 'practice'} onClose={close} title="Your practices">
        <PracticeChoices identity={identity} onChosen={close} />
      </Sheet>
      <Sheet open={open === 'profile'} onClose={close} title="Whose sessions?">
        <ListGroup>
          {profiles.map(({ id, name, hasGuardian }) => (
            <ChoiceRow
              key={id}
              title={name}
              detail={hasGuardian ? 'Your child' : 'You'}
              leading={<Face name={name} />}
              selected={id === profile?.id}
              onPress={() => {
                chooseProfile(id);
                close();
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </View>
  );
}

interface SwitchButtonProps {
  name: string;
  purpose: string;
  onPress: () => void;
  children: ReactNode;
}

function SwitchButton({ name, purpose, onPress, children }: SwitchButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`${name}. ${purpose}`}
      onPress={onPress}
      className="min-h-11 shrink flex-row items-center gap-2 rounded-full border border-border bg-surface pl-2.5 pr-3 active:bg-default"
    >
      {children}
      <Text variant="detail" tone="foreground" compact numberOfLines={1} className="shrink font-semibold">
        {name}
      </Text>
      <CaretDownIcon size={14} color={colors.muted} weight="bold" />
    </Pressable>
  );
}
