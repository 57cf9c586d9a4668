import type { Identity } from '@hypno/contract/signin/schemas';
import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import type { ReactNode } from 'react';
import { serverUrl } from '@/device/server-url';
import { askToSignOut } from '@/signin/leave';
import { ListGroup, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { InvitationCodeForm } from './InvitationCodeForm';
import { PracticeChoices } from './PracticeChoices';

/** For someone who is signed in, but is neither a client nor a practitioner of the open practice. */
export function NoPracticeScreen({ identity }: { identity: Identity }): ReactNode {
  const { user, practice, practices, roles, mayCreatePractice } = identity;
  const isAdmin = roles.includes('admin');
  return (
    <Screen title="Join your practice" onBack={false}>
      {practice ? (
        <Notice
          message={
            isAdmin
              ? `You are an admin of ${practice.name}, and that work is done on the website.`
              : `You no longer manage a profile at ${practice.name}. Ask your practitioner for a new invitation.`
          }
        />
      ) : (
        <Text tone="muted">
          You join by invitation. If you have none yet, ask your practitioner to send one.
        </Text>
      )}
      <InvitationCodeForm />
      {practices.some(({ id }) => id !== practice?.id) && (
        <Section title="Your practices">
          <PracticeChoices identity={identity} />
        </Section>
      )}
      <ListGroup title="Account" footnote={`Signed in as ${user.email}`}>
        {(isAdmin || mayCreatePractice) && (
          <Row
            icon={GlobeIcon}
            title={isAdmin ? 'Open the practice website' : 'Set up a practice of your own'}
            onPress={() => void openBrowserAsync(`${serverUrl}/manage`)}
          />
        )}
        <Row icon={ShieldCheckIcon} title="Your data" onPress={() => router.push('/settings/data')} />
        <Row icon={SignOutIcon} title="Sign out" trailing={null} onPress={() => void askToSignOut()} />
      </ListGroup>
    </Screen>
  );
}
