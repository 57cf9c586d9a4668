import type { Setup } from '@hypno/contract/practices/administration';
import { Badge, Button } from '@mantine/core';
import { CheckCircleIcon } from '@phosphor-icons/react/dist/csr/CheckCircle';
import { CircleDashedIcon } from '@phosphor-icons/react/dist/csr/CircleDashed';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { api } from '../api/client';
import { useStaff } from '../api/use-staff';
import { Loaded } from '../ui/Loaded';
import { Page } from '../ui/Page';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { setupSteps, type SetupStep } from './setup-steps';

function StepRow({ step, setup }: { step: SetupStep; setup: Setup }): ReactElement {
  const isDone = setup[step.name];
  const isNext = step === setupSteps.find(({ name }) => !setup[name]);
  return (
    <Row icon={isDone ? CheckCircleIcon : CircleDashedIcon} title={step.title} detail={step.why}>
      {isDone ? (
        <Badge color="good" mr={4}>
          Done
        </Badge>
      ) : (
        <Button
          component={Link}
          to={`${step.path}#${step.name}`}
          variant={isNext ? 'filled' : 'subtle'}
          aria-label={`Start: ${step.title}`}
        >
          Start
        </Button>
      )}
    </Row>
  );
}

export function SetupPage(): ReactElement {
  const { practice } = useStaff();
  const progress = api.useQuery('get', '/practice/setup');
  const toCheck = api.useQuery('get', '/payments', { params: { query: { needsAction: 'true', limit: 1 } } });
  const rows = (setup: Setup, essential: boolean): ReactElement[] =>
    setupSteps
      .filter((step) => step.essential === essential)
      .map((step) => <StepRow key={step.name} step={step} setup={setup} />);

  return (
    <Page
      title={practice.name}
      lead="Set your practice up here. Sessions, notes and messages are in the app."
      actions={
        <Button component="a" href="/app" variant="light">
          Open the app
        </Button>
      }
    >
      {Boolean(toCheck.data?.payments.length) && (
        <Section caption="Needs you">
          <Row title="Payments to check or refunds to send">
            <Button component={Link} to="/payments">
              Review
            </Button>
          </Row>
        </Section>
      )}
      <Loaded query={progress}>
        {(setup) => (
          <>
            <Section caption="To take your first booking">{rows(setup, true)}</Section>
            <Section caption="When you are ready">{rows(setup, false)}</Section>
          </>
        )}
      </Loaded>
    </Page>
  );
}
