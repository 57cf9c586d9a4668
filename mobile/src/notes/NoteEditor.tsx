import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { colors } from '@/ui/theme';
import { NoteRevisions } from './NoteRevisions';
import { useNote, type EditableNote } from './use-note';

const STATE_WORDS: Record<EditableNote['state'], string> = {
  loading: 'Loading…',
  empty: 'Saves as you type',
  saving: 'Saving…',
  saved: 'Saved',
  onDevice: 'Saved on this device',
};

export function NoteEditor({ bookingId }: { bookingId: string }): ReactNode {
  const note = useNote(bookingId);
  const [showRevisions, setShowRevisions] = useState(false);
  const revisionCount = note.stored?.revisionCount ?? 0;

  return (
    <View className="gap-2">
      {note.stored?.merged && (
        <Notice message="This note was also edited on another device. Both texts are here for you to tidy." />
      )}
      <Field
        label="Private notes"
        hideLabel
        multiline
        className="min-h-40"
        placeholder="What you noticed, what worked, what to pick up next time"
        editable={note.state !== 'loading'}
        value={note.body}
        onChangeText={note.edit}
        error={note.refusal ? `Not saved to your practice. ${note.refusal}` : undefined}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1">
        <View className="flex-row items-center gap-1.5">
          <LockSimpleIcon size={14} color={colors.muted} weight="bold" />
          <Text variant="small">Only you see this</Text>
        </View>
        <Text variant="small">{STATE_WORDS[note.refusal ? 'onDevice' : note.state]}</Text>
      </View>
      {revisionCount > 0 && (
        <Button
          small
          variant="ghost"
          className="self-start px-1"
          label={showRevisions ? 'Hide earlier versions' : `Earlier versions (${revisionCount})`}
          onPress={() => setShowRevisions(!showRevisions)}
        />
      )}
      {showRevisions && (
        <NoteRevisions
          bookingId={bookingId}
          onRestore={(body) => {
            note.restore(body);
            setShowRevisions(false);
          }}
        />
      )}
    </View>
  );
}
