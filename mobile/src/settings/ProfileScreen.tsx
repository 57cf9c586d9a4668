import type { ReactNode } from 'react';
import { useIdentity } from '@/api/identity';
import { Face } from '@/ui/Face';
import { ListGroup, Row } from '@/ui/List';
import { Screen } from '@/ui/Screen';

export function ProfileScreen(): ReactNode {
  const { user } = useIdentity();
  return (
    <Screen title="Profile">
      <ListGroup>
        <Row title={user.displayName} detail={user.email} leading={<Face name={user.displayName} />} />
      </ListGroup>
    </Screen>
  );
}
