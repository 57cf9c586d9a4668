import type { FormTemplate } from '@hypno/contract/forms/templates';
import { Badge, Button } from '@mantine/core';
import { ClipboardTextIcon } from '@phosphor-icons/react/dist/csr/ClipboardText';
import { FilePdfIcon } from '@phosphor-icons/react/dist/csr/FilePdf';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { api } from '../api/client';
import { ANNOUNCE_ERROR } from '../api/query-client';
import { openDialog } from '../ui/dialogs';
import { Loaded } from '../ui/Loaded';
import { NothingYet } from '../ui/NothingYet';
import { Page } from '../ui/Page';
import { Row } from '../ui/Row';
import { RowMenu } from '../ui/RowMenu';
import { RowSection } from '../ui/RowSection';
import { NewForm } from './NewForm';
import { requirementNames } from './requirements';

function FormRow({ template }: { template: FormTemplate }): ReactElement {
  const { id, title, publishedVersion, archivedAt } = template;
  const change = api.useMutation('patch', '/form-templates/{id}', ANNOUNCE_ERROR);
  const toggleArchived = (): void =>
    change.mutate({ params: { path: { id } }, body: { archived: !archivedAt } });
  return (
    <Row
      icon={template.sourcePdfKey ? FilePdfIcon : ClipboardTextIcon}
      title={title}
      detail={requirementNames[template.requirement]}
      badges={
        publishedVersion === null ? (
          <Badge color="caution">Draft</Badge>
        ) : (
          <>
            <Badge color={archivedAt ? 'quiet' : 'good'}>Version {publishedVersion}</Badge>
            {template.hasUnpublishedChanges && <Badge color="caution">Unpublished changes</Badge>}
          </>
        )
      }
    >
      <Button component={Link} to={id} variant="subtle" aria-label={`Edit ${title}`}>
        Edit
      </Button>
      <RowMenu name={title} actions={[{ label: archivedAt ? 'Restore' : 'Archive', run: toggleArchived }]} />
    </Row>
  );
}

export function FormsPage(): ReactElement {
  const forms = api.useQuery('get', '/form-templates');
  const rowFor = (template: FormTemplate): ReactElement => <FormRow key={template.id} template={template} />;
  return (
    <Page
      title="Forms"
      lead="Intake and consent forms that clients fill in and sign in the app."
      actions={
        <>
          <Button variant="light" onClick={() => openDialog('Write a form', <NewForm fromPdf={false} />)}>
            Write a form
          </Button>
          <Button onClick={() => openDialog('Start from a PDF', <NewForm fromPdf />)}>
            Start from a PDF
          </Button>
        </>
      }
    >
      <Loaded query={forms}>
        {({ templates }) => (
          <>
            {templates.length === 0 && (
              <NothingYet
                icon={ClipboardTextIcon}
                title="No forms yet"
                text="Upload the PDF that you already use, or write a form here. Only a client's own practitioner can read the answers."
              />
            )}
            <RowSection caption="In use" rows={templates.filter((form) => !form.archivedAt).map(rowFor)} />
            <RowSection caption="Archived" rows={templates.filter((form) => form.archivedAt).map(rowFor)} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
