import { router } from 'expo-router';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { HeadphonesIcon } from 'phosphor-react-native/src/icons/Headphones';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Badge } from '@/ui/Chip';
import { ListGroup, Row } from '@/ui/List';
import { Text } from '@/ui/Text';
import { colors } from '@/ui/theme';
import type { Need } from './needs';

const icons = {
  outcome: QuestionIcon,
  reflection: BookOpenIcon,
  note: NotePencilIcon,
  listening: HeadphonesIcon,
};

/** One line while a session is ahead of her, and open once the day's sessions are over. */
export function NeedsYou({ needs, folded }: { needs: Need[]; folded: boolean }): ReactNode {
  const [chosen, setChosen] = useState<boolean>();
  if (needs.length === 0) return null;
  const open = chosen ?? !folded;
  const Caret = open ? CaretUpIcon : CaretDownIcon;
  return (
    <View className="-my-2">
      <ListGroup>
        <Pressable
          role="button"
          aria-expanded={open}
          onPress={() => setChosen(!open)}
          className="min-h-12 flex-row items-center gap-2 px-4 py-2 active:bg-default"
        >
          <Text variant="label">Needs you</Text>
          <Badge count={needs.length} />
          <View className="flex-1" />
          <Caret size={16} color={colors.muted} weight="bold" />
        </Pressable>
        {open &&
          needs.map(({ kind, clientName, detail, path }) => (
            <Row
              key={path}
              icon={icons[kind]}
              title={clientName}
              detail={detail}
              onPress={() => router.push(path)}
            />
          ))}
      </ListGroup>
    </View>
  );
}
