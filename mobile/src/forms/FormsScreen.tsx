import type { OpenForm } from '@hypno/contract/forms/submissions';
import { router } from 'expo-router';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { useChosenProfile } from '@/api/identity';
import { ListGroup, Row } from '@/ui/List';
import { QueryState } from '@/ui/QueryState';
import { Screen } from '@/ui/Screen';
import { SubmittedForms } from './SubmittedForms';

function OpenFormRow({ templateId, title, requirement, bookingId }: OpenForm): ReactNode {
  return (
    <Row
      icon={NotePencilIcon}
      title={title}
      detail={requirement === 'optional' ? 'Optional' : 'Needed before a session'}
      onPress={() => router.push(`/forms/${templateId}${bookingId ? `?bookingId=${bookingId}` : ''}`)}
    />
  );
}

export function FormsScreen(): ReactNode {
  const { id, name, hasGuardian } = useChosenProfile();
  const query = api.useQuery(
    'get',
    '/clients/{id}/forms',
    { params: { path: { id } } },
    { meta: { topics: ['forms', 'booking'] } },
  );
  return (
    <Screen title="Forms" subtitle={hasGuardian ? `For ${name}` : undefined}>
      <QueryState query={query}>
        {({ forms }) => (
          <>
            <ListGroup title="To fill in">
              {forms.length === 0 && <Row icon={CheckCircleIcon} tone="success" title="Nothing to fill in" />}
              {forms.map((form) => (
                <OpenFormRow key={form.templateId} {...form} />
              ))}
            </ListGroup>
            <SubmittedForms clientProfileId={id} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
