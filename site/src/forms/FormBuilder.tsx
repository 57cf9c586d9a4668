import { publishingProblem } from '@hypno/contract/forms/publishing';
import {
  type FormTemplate,
  type FormTemplateChange,
  formTemplateChangeSchema,
} from '@hypno/contract/forms/templates';
import {
  Button,
  Group,
  NativeSelect,
  Pagination,
  SimpleGrid,
  Stack,
  Textarea,
  TextInput,
} from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import { lazy, type ReactElement, Suspense, useState } from 'react';
import { useParams } from 'react-router';
import { api, http } from '../api/client';
import { announce, openDialog } from '../ui/dialogs';
import { Loaded } from '../ui/Loaded';
import { Page } from '../ui/Page';
import { SaveStatus } from '../ui/SaveStatus';
import { Section } from '../ui/Section';
import { useAutosave } from '../ui/use-autosave';
import { FieldList } from './FieldList';
import { PublishForm } from './PublishForm';
import { requirementNames } from './requirements';

const PdfPage = lazy(() => import('./PdfPage'));

function standing({ publishedVersion, hasUnpublishedChanges }: FormTemplate): string {
  if (publishedVersion === null) return 'A draft. Clients see it once you publish it.';
  const later = hasUnpublishedChanges ? ' until you publish your changes' : '';
  return `Clients see version ${publishedVersion}${later}.`;
}

function Draft({ template }: { template: FormTemplate }): ReactElement {
  const { id, title, introduction, requirement, fields, sourcePdfKey, pageCount } = template;
  const [page, setPage] = useState(1);
  const autosave = useAutosave((body: FormTemplateChange) =>
    http.PATCH('/form-templates/{id}', { params: { path: { id } }, body }),
  );
  const form = useForm({
    initialValues: { title, introduction, requirement, fields },
    validate: schemaResolver(formTemplateChangeSchema, { sync: true }),
    validateInputOnChange: true,
    onValuesChange: (values) => autosave.change(formTemplateChangeSchema.safeParse(values).data ?? null),
  });

  function publish(): void {
    const problem = publishingProblem({ fields: form.values.fields, pageCount });
    if (problem) announce(problem, 'danger');
    else openDialog('Publish this form?', <PublishForm template={template} />);
  }

  const isStored = autosave.state === 'saved' || autosave.state === 'untouched';
  const isCurrent = template.publishedVersion !== null && !template.hasUnpublishedChanges;
  return (
    <Page
      title={title}
      lead={standing(template)}
      pinned
      wide={sourcePdfKey !== null}
      actions={
        <>
          <SaveStatus {...autosave} />
          <Button disabled={!isStored || isCurrent} onClick={publish}>
            {isStored && isCurrent ? 'Published' : 'Publish'}
          </Button>
        </>
      }
    >
      <SimpleGrid cols={{ base: 1, lg: sourcePdfKey ? 2 : 1 }} spacing="lg" style={{ alignItems: 'start' }}>
        {sourcePdfKey && (
          <Stack className="beside" gap="xs">
            <Group justify="center" role="navigation" aria-label="Pages of the PDF">
              <Pagination
                total={pageCount ?? 1}
                value={page}
                onChange={setPage}
                size="xl"
                radius="xl"
                gap={4}
                withControls={false}
                hideWithOnePage
                getItemProps={(number) => ({ 'aria-label': `Page ${number}` })}
              />
            </Group>
            <Suspense>
              <PdfPage
                mediaKey={sourcePdfKey}
                page={page}
                fieldKeys={form.values.fields.map(({ key }) => key)}
              />
            </Suspense>
          </Stack>
        )}
        <Stack gap="xl">
          <Section caption="About this form" padded>
            <TextInput label="Title" {...form.getInputProps('title')} />
            <NativeSelect
              label="When clients fill it in"
              data={Object.entries(requirementNames).map(([value, label]) => ({ value, label }))}
              {...form.getInputProps('requirement')}
            />
            <Textarea
              label="Introduction"
              description="Clients read this above the fields. Put the wording of a consent here."
              minRows={2}
              {...form.getInputProps('introduction')}
            />
          </Section>
          <FieldList
            fields={form.values.fields}
            page={page}
            pageCount={pageCount}
            onChange={(changed) => form.setFieldValue('fields', changed)}
            onTurnTo={setPage}
          />
        </Stack>
      </SimpleGrid>
    </Page>
  );
}

export function FormBuilder(): ReactElement {
  const { id = '' } = useParams();
  // Never from the cache: an old copy would be edited and saved over the newer one.
  const template = api.useQuery('get', '/form-templates/{id}', { params: { path: { id } } }, { gcTime: 0 });
  return <Loaded query={template}>{(loaded) => <Draft key={loaded.id} template={loaded} />}</Loaded>;
}
