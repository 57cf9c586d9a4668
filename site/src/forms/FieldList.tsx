import { fieldProblem } from '@hypno/contract/forms/publishing';
import type { FormField } from '@hypno/contract/forms/templates';
import { ActionIcon, Badge, Button, Group, Stack, Text } from '@mantine/core';
import { randomId } from '@mantine/hooks';
import { ArrowDownIcon } from '@phosphor-icons/react/dist/csr/ArrowDown';
import { ArrowUpIcon } from '@phosphor-icons/react/dist/csr/ArrowUp';
import { PencilSimpleIcon } from '@phosphor-icons/react/dist/csr/PencilSimple';
import { PlusIcon } from '@phosphor-icons/react/dist/csr/Plus';
import { type ReactElement, useState } from 'react';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { fieldTypeNames, moveField, placeField, replaceField } from './field-list';
import { FieldSettings } from './FieldSettings';

interface Props {
  fields: FormField[];
  page: number;
  pageCount: number | null;
  onChange: (fields: FormField[]) => void;
  onTurnTo: (page: number) => void;
}

/** The fields of one page. One at a time is open for editing. */
export function FieldList({ fields, page, pageCount, onChange, onTurnTo }: Props): ReactElement {
  const [openKey, setOpenKey] = useState<string | null>(null);
  const onPage = fields.filter((field) => field.page === page);

  function add(type: FormField['type'], label: string): void {
    const key = randomId('field-');
    onChange(placeField(fields, { key, label, type, page, required: type === 'signature' }));
    if (!label) setOpenKey(key);
  }

  function rowFor(field: FormField): ReactElement {
    const name = field.label || 'New field';
    const facts = [
      `${fields.indexOf(field) + 1}. ${fieldTypeNames[field.type]}`,
      field.required && 'required',
    ];
    return (
      <Row
        key={field.key}
        title={name}
        detail={facts.filter(Boolean).join(', ')}
        badges={
          <>
            {field.flagged && <Badge color="info">Shown first</Badge>}
            {fieldProblem(field, pageCount) && <Badge color="caution">Unfinished</Badge>}
          </>
        }
      >
        <ActionIcon aria-label={`Move ${name} up`} onClick={() => onChange(moveField(fields, field, -1))}>
          <ArrowUpIcon size={20} opacity={field === onPage[0] ? 0.3 : 1} />
        </ActionIcon>
        <ActionIcon aria-label={`Move ${name} down`} onClick={() => onChange(moveField(fields, field, 1))}>
          <ArrowDownIcon size={20} opacity={field === onPage.at(-1) ? 0.3 : 1} />
        </ActionIcon>
        <ActionIcon aria-label={`Edit ${name}`} color="accent" onClick={() => setOpenKey(field.key)}>
          <PencilSimpleIcon size={20} />
        </ActionIcon>
      </Row>
    );
  }

  function editorFor(field: FormField): ReactElement {
    return (
      <div key={field.key} className="row" role="group" aria-label="Field being edited">
        <FieldSettings
          field={field}
          pageCount={pageCount}
          onChange={(changed) => {
            onChange(replaceField(fields, changed));
            onTurnTo(changed.page);
          }}
        />
        <Button variant="light" onClick={() => setOpenKey(null)}>
          Done
        </Button>
        <Button
          variant="subtle"
          color="danger"
          onClick={() => onChange(fields.filter((other) => other !== field))}
        >
          Remove field
        </Button>
      </div>
    );
  }

  return (
    <Stack gap="sm">
      <Section caption={pageCount ? `Fields on page ${page}` : 'Fields'}>
        {onPage.map((field) => (field.key === openKey ? editorFor(field) : rowFor(field)))}
        {onPage.length === 0 && (
          <Text c="dimmed" p="md">
            {pageCount
              ? 'This page has no fields, which is usual for a PDF made for printing. Add one for each blank that clients should fill in.'
              : 'Add a field for each question, and a signature if the form is a consent.'}
          </Text>
        )}
      </Section>
      <Group gap="xs">
        <Button variant="light" leftSection={<PlusIcon aria-hidden />} onClick={() => add('text', '')}>
          Add field
        </Button>
        <Button
          variant="subtle"
          leftSection={<PlusIcon aria-hidden />}
          onClick={() => add('signature', 'Signature')}
        >
          Add signature
        </Button>
      </Group>
    </Stack>
  );
}
