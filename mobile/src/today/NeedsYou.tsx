import { router } from 'expo-router';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { HeadphonesIcon } from 'phosphor-react-native/src/icons/Headphones';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { useState, type ReactNode } from 'react';
import { ListGroup, Row } from '@/ui/List';
import type { Need } from './needs';

const SHOWN_AT_FIRST = 3;
const icons = {
  outcome: QuestionIcon,
  reflection: BookOpenIcon,
  note: NotePencilIcon,
  listening: HeadphonesIcon,
};

export function NeedsYou({ needs }: { needs: Need[] }): ReactNode {
  const [showAll, setShowAll] = useState(false);
  if (needs.length === 0) return null;
  const shown = showAll || needs.length <= SHOWN_AT_FIRST + 1 ? needs : needs.slice(0, SHOWN_AT_FIRST);
  return (
    <ListGroup title="Needs you">
      {shown.map(({ kind, clientName, detail, path }) => (
        <Row
          key={path}
          icon={icons[kind]}
          title={clientName}
          detail={detail}
          onPress={() => router.push(path)}
        />
      ))}
      {shown.length < needs.length && (
        <Row
          title={`Show ${needs.length - shown.length} more`}
          tone="accent"
          trailing={null}
          onPress={() => setShowAll(true)}
        />
      )}
    </ListGroup>
  );
}
