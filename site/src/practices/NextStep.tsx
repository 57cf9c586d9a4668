import { Button, Center } from '@mantine/core';
import { ArrowRightIcon } from '@phosphor-icons/react/dist/csr/ArrowRight';
import type { ReactElement } from 'react';
import { Link, useLocation } from 'react-router';
import { api } from '../api/client';
import { setupSteps } from './setup-steps';

/** Leads a new owner on from a page whose step is done, until the first invitation is sent. */
export function NextStep(): ReactElement | null {
  const { pathname } = useLocation();
  const { data: setup } = api.useQuery('get', '/practice/setup');
  const here = setupSteps.find(({ path }) => path === pathname);
  if (!setup || !here || !setup[here.name] || setup.invitations) return null;

  const next = setupSteps.find(({ name }) => !setup[name]);
  if (!next) return null;
  return (
    <Center className="next-step">
      <Button component={Link} to={`${next.path}#${next.name}`} rightSection={<ArrowRightIcon aria-hidden />}>
        Next: {next.title}
      </Button>
    </Center>
  );
}
