import { fieldProblem } from '@hypno/contract/forms/publishing';
import type { FormField } from '@hypno/contract/forms/templates';
import { Checkbox, Group, NativeSelect, Stack, Text, Textarea } from '@mantine/core';
import type { ReactElement } from 'react';
import { fieldTypeNames, linesOf, withType } from './field-list';

interface Props {
  field: FormField;
  pageCount: number | null;
  onChange: (field: FormField) => void;
}

export function FieldSettings({ field, pageCount, onChange }: Props): ReactElement {
  const problem = field.label && fieldProblem(field, pageCount);
  const toggle = (name: 'required' | 'flagged' | 'multiple', label: string): ReactElement => (
    <Checkbox
      label={label}
      checked={field[name] ?? false}
      onChange={({ target }) => onChange({ ...field, [name]: target.checked })}
    />
  );

  return (
    <Stack w="100%" pb="xs" pr={4}>
      <Textarea
        label="Label"
        minRows={1}
        autoFocus
        value={field.label}
        onChange={({ target }) => onChange({ ...field, label: target.value })}
      />
      <Group grow>
        <NativeSelect
          label="Answer"
          data={Object.entries(fieldTypeNames).map(([value, label]) => ({ value, label }))}
          value={field.type}
          onChange={({ target }) => onChange(withType(field, target.value as FormField['type']))}
        />
        {pageCount !== null && pageCount > 1 && (
          <NativeSelect
            label="Page"
            data={Array.from({ length: pageCount }, (_, index) => String(index + 1))}
            value={field.page}
            onChange={({ target }) => onChange({ ...field, page: Number(target.value) })}
          />
        )}
      </Group>
      {(field.type === 'choice' || field.options) && (
        <Textarea
          label="Choices"
          description="One on each line."
          defaultValue={field.options?.join('\n')}
          onChange={({ target }) => onChange({ ...field, options: linesOf(target.value) })}
        />
      )}
      {field.type === 'choice' && toggle('multiple', 'Allow several answers')}
      {toggle('required', 'Required')}
      {field.type !== 'signature' && toggle('flagged', 'Show this answer to the practitioner first')}
      {problem && (
        <Text size="sm" c="caution">
          This field {problem}.
        </Text>
      )}
    </Stack>
  );
}
