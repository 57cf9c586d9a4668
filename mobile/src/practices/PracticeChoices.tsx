import type { Identity } from '@hypno/contract/signin/schemas';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { switchPractice } from '@/api/account';
import { PracticeMark } from '@/ui/Face';
import { ChoiceRow, ListGroup } from '@/ui/List';
import { goHome } from '@/ui/navigation';
import { describeRoles } from './roles';

export function PracticeChoices({
  identity,
  onChosen,
}: {
  identity: Identity;
  onChosen?: () => void;
}): ReactNode {
  const change = useMutation({ mutationFn: switchPractice, onSuccess: goHome });
  return (
    <ListGroup>
      {identity.practices.map(({ id, name, roles }) => (
        <ChoiceRow
          key={id}
          title={name}
          detail={describeRoles(roles)}
          leading={<PracticeMark name={name} />}
          selected={id === identity.practice?.id}
          disabled={change.isPending}
          onPress={() => (id === identity.practice?.id ? onChosen?.() : change.mutate(id))}
        />
      ))}
    </ListGroup>
  );
}
