import { NativeSelect, type NativeSelectProps } from '@mantine/core';
import type { ReactElement } from 'react';
import type { Colleague } from '@hypno/contract/practices/administration';
import { api } from '../api/client';
import { useStaff } from '../api/use-staff';

/** Undefined while loading, and for anyone but an admin. */
export function usePractitioners(): Colleague[] | undefined {
  const enabled = useStaff().isAdmin;
  return api
    .useQuery('get', '/team', undefined, { enabled })
    .data?.team.filter(({ roles }) => roles.includes('practitioner'));
}

export function PractitionerField({
  among,
  ...select
}: NativeSelectProps & { among: Colleague[] }): ReactElement {
  return (
    <NativeSelect
      label="Practitioner"
      data={among.map(({ id, name }) => ({ value: id, label: name }))}
      {...select}
    />
  );
}
