import { LONG_TEXT_CHARACTERS } from '@hypno/contract/limits';
import { useLocalSearchParams } from 'expo-router';
import { NotebookIcon } from 'phosphor-react-native/src/icons/Notebook';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactNode } from 'react';
import { serverNow } from '@/api/clock';
import { useOnline } from '@/api/connection';
import { useChosenProfile } from '@/api/identity';
import { newId } from '@/device/ids';
import { Button, IconButton } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { EmptyState } from '@/ui/EmptyState';
import { Field } from '@/ui/Field';
import { ListGroup, SwitchRow } from '@/ui/List';
import { goBack } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import { QueryState } from '@/ui/QueryState';
import { Screen } from '@/ui/Screen';
import { formatDay } from '@/ui/time';
import type { JournalEntry } from './entries';
import { reflectionWrites } from './reflection-writes';
import { useJournal } from './use-journal';
import { useReflectionEditor } from './use-reflection-editor';

function audience(entry: JournalEntry | undefined, practitionerName: string): string {
  if (entry?.stillVisible) return `${practitionerName} can read this until the change syncs.`;
  if (entry?.shared) return `${practitionerName} can read this, and any changes you make.`;
  return `${practitionerName} cannot see this.`;
}

function RefusedWrite({
  refused: { key, reason },
}: {
  refused: NonNullable<JournalEntry['refused']>;
}): ReactNode {
  return (
    <Notice tone="danger" message={reason}>
      <Button small variant="secondary" label="Try again" onPress={() => void reflectionWrites.retry(key)} />
      <Button
        small
        variant="dangerSoft"
        label="Drop this change"
        onPress={() => void reflectionWrites.discard(key)}
      />
    </Notice>
  );
}

export function ReflectionScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string }>();
  const isNew = params.id === 'new';
  const [id] = useState(isNew ? newId : params.id);
  const [profile] = useState(useChosenProfile());
  const online = useOnline();
  const { entries, query } = useJournal(profile.id);
  const { entry, body, saving, type, setShared, remove } = useReflectionEditor(entries, id, profile.id);
  const leave = (): void => goBack('/reflections');

  if (!isNew && !entry && !saving) {
    return (
      <Screen title="Reflection" onBack={leave}>
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon={NotebookIcon}
              title="This reflection is not here"
              message="Go back to see your others."
            />
          )}
        </QueryState>
      </Screen>
    );
  }

  const askToDelete = async (): Promise<void> => {
    const message = entry?.shared
      ? `${profile.practitionerName} will no longer see it. This cannot be undone.`
      : 'This cannot be undone.';
    if (
      !(await confirm({
        title: 'Delete this reflection?',
        message,
        confirmLabel: 'Delete',
        destructive: true,
      }))
    )
      return;
    remove();
    leave();
  };
  const unsent = online ? 'Saving…' : 'Saved on this device';
  const status = entry?.refused ? 'Last change not saved' : saving || entry?.waiting ? unsent : 'Saved';

  return (
    <Screen
      title={entry ? formatDay(entry.createdAt, serverNow()) : 'Today'}
      subtitle={entry ? status : 'Saves as you write'}
      onBack={leave}
      action={
        entry && (
          <IconButton
            icon={TrashIcon}
            label="Delete reflection"
            variant="secondary"
            onPress={() => void askToDelete()}
          />
        )
      }
    >
      {entry?.refused && <RefusedWrite refused={entry.refused} />}
      {entry?.copyOfId && (
        <Notice message="This reflection was changed in two places at once, so both texts were kept. The other is in your journal." />
      )}
      <ListGroup
        footnote={
          profile.hasGuardian ? `${profile.name}’s guardian can read everything written here.` : undefined
        }
      >
        <SwitchRow
          title="Share with practitioner"
          detail={audience(entry, profile.practitionerName)}
          value={entry?.shared ?? false}
          disabled={!entry && !body.trim()}
          onChange={setShared}
        />
      </ListGroup>
      <Field
        label="Reflection"
        hideLabel
        multiline
        autoFocus={isNew}
        placeholder="How are you feeling? What have you noticed?"
        value={body}
        onChangeText={type}
        maxLength={LONG_TEXT_CHARACTERS}
        error={
          body.length >= LONG_TEXT_CHARACTERS
            ? 'A reflection holds up to 50,000 characters. Carry on in a new one.'
            : undefined
        }
        className="min-h-72 rounded-card py-4 web:field-sizing-content"
      />
    </Screen>
  );
}
