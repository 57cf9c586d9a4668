import { Button, FileButton, Group, Input, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

interface Props {
  accept: string;
  hint: string;
  file: File | null;
  error: ReactNode;
  /** `title` is the file's name made readable, for a title that is still blank. */
  onChoose: (file: File, title: string) => void;
}

const titleFrom = (file: File): string => file.name.replace(/\.\w+$/, '').replaceAll('_', ' ');

export function ChooseFile({ accept, hint, file, error, onChoose }: Props): ReactElement {
  return (
    <Input.Wrapper
      size="md"
      description={hint}
      error={error}
      inputWrapperOrder={['input', 'error', 'description']}
    >
      <Group gap="sm" wrap="nowrap" mb={8}>
        <FileButton accept={accept} onChange={(chosen) => chosen && onChoose(chosen, titleFrom(chosen))}>
          {(props) => (
            <Button {...props} variant="light" flex="none" data-autofocus>
              {file ? 'Change file' : 'Choose file'}
            </Button>
          )}
        </FileButton>
        <Text lineClamp={2}>{file?.name}</Text>
      </Group>
    </Input.Wrapper>
  );
}

/** Refuses here what the server would refuse only after the whole upload. */
export function fileProblem(file: File | null, maxBytes: number, limit: string): string | null {
  if (!file) return 'Choose a file.';
  return file.size > maxBytes ? `That file is over the limit of ${limit}.` : null;
}
