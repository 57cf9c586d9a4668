import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactNode } from 'react';
import { chooseProfile, useIdentity } from '@/api/identity';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Face } from '@/ui/Face';
import { ListGroup, Row } from '@/ui/List';
import { goHome } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { formatDate } from '@/ui/time';
import { GuardianNotice } from './GuardianNotice';

export function ChildrenScreen(): ReactNode {
  const children = useIdentity().profiles.filter((profile) => profile.hasGuardian);
  const switchTo = (id: string): void => {
    chooseProfile(id);
    goHome();
  };
  return (
    <Screen
      title="Children"
      footer={<Button icon={PlusIcon} label="Add a child" onPress={() => router.push('/children/new')} />}
    >
      {children.map((child) => (
        <GuardianNotice key={child.id} profile={child} />
      ))}
      {children.length === 0 ? (
        <EmptyState
          icon={UsersThreeIcon}
          title="No children added"
          message="Add a child under 18 to book, sign forms and join sessions for them."
        />
      ) : (
        <ListGroup footnote="Choose a child to see their sessions and assignments. You manage their profile until they turn 18.">
          {children.map(({ id, name, dateOfBirth }) => (
            <Row
              key={id}
              leading={<Face name={name} size={40} />}
              title={name}
              detail={`Born ${formatDate(dateOfBirth)}`}
              onPress={() => switchTo(id)}
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
