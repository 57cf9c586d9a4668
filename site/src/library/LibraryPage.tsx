import type { ContentItem } from '@hypno/contract/library/schemas';
import { ActionIcon, Badge, Button } from '@mantine/core';
import { HeadphonesIcon } from '@phosphor-icons/react/dist/csr/Headphones';
import { MoonIcon } from '@phosphor-icons/react/dist/csr/Moon';
import { NotePencilIcon } from '@phosphor-icons/react/dist/csr/NotePencil';
import { PlayIcon } from '@phosphor-icons/react/dist/csr/Play';
import { SunIcon } from '@phosphor-icons/react/dist/csr/Sun';
import type { ReactElement } from 'react';
import { api } from '../api/client';
import { ANNOUNCE_ERROR } from '../api/query-client';
import { openDialog } from '../ui/dialogs';
import { Loaded } from '../ui/Loaded';
import { NothingYet } from '../ui/NothingYet';
import { Page } from '../ui/Page';
import { Row } from '../ui/Row';
import { RowMenu } from '../ui/RowMenu';
import { RowSection } from '../ui/RowSection';
import { ActivityForm } from './ActivityForm';
import { RecordingForm } from './RecordingForm';
import { RecordingPreview } from './RecordingPreview';

const lengthInWords = (seconds: number): string =>
  seconds < 60 ? `${seconds} s` : `${Math.round(seconds / 60)} min`;

function ItemRow({ item }: { item: ContentItem }): ReactElement {
  const { id, title, mediaKey, archivedAt } = item;
  const change = api.useMutation('patch', '/library/{id}', ANNOUNCE_ERROR);
  const archive = {
    label: archivedAt ? 'Restore' : 'Archive',
    run: () => change.mutate({ params: { path: { id } }, body: { archived: !archivedAt } }),
  };

  if (!mediaKey) {
    const edit = { label: 'Edit', run: () => openDialog('Edit activity', <ActivityForm item={item} />) };
    return (
      <Row icon={NotePencilIcon} title={title} detail={item.prompt}>
        <RowMenu name={title} actions={[!archivedAt && edit, archive]} />
      </Row>
    );
  }

  const edit = { label: 'Edit', run: () => openDialog('Edit recording', <RecordingForm item={item} />) };
  const replace = {
    label: 'Replace the audio',
    run: () => openDialog('Replace the audio', <RecordingForm item={item} replace />),
  };
  return (
    <Row
      icon={item.ending === 'asleep' ? MoonIcon : SunIcon}
      title={title}
      detail={`${lengthInWords(item.durationSec ?? 0)} · Ends ${item.ending}`}
      badges={item.returnToAlertness && <Badge color="info">Return to alertness</Badge>}
    >
      <ActionIcon
        variant="light"
        color="accent"
        aria-label={`Preview ${title}`}
        onClick={() => openDialog(title, <RecordingPreview mediaKey={mediaKey} />)}
      >
        <PlayIcon size={18} weight="fill" />
      </ActionIcon>
      <RowMenu name={title} actions={archivedAt ? [archive] : [edit, replace, archive]} />
    </Row>
  );
}

export function LibraryPage(): ReactElement {
  const library = api.useQuery('get', '/library');
  const archive = api.useQuery('get', '/library', { params: { query: { archived: 'true' } } });
  const rowFor = (item: ContentItem): ReactElement => <ItemRow key={item.id} item={item} />;

  return (
    <Page
      title="Library"
      lead="Recordings and activities that practitioners assign in the app."
      actions={
        <>
          <Button variant="light" onClick={() => openDialog('Write an activity', <ActivityForm />)}>
            Write an activity
          </Button>
          <Button onClick={() => openDialog('Upload a recording', <RecordingForm />)}>
            Upload a recording
          </Button>
        </>
      }
    >
      <Loaded query={library}>
        {({ items }) => (
          <>
            {items.length === 0 && (
              <NothingYet
                icon={HeadphonesIcon}
                title="The library is empty"
                text="Upload a recording for clients to listen to between sessions, or write an activity for them to answer."
              />
            )}
            <RowSection
              caption="Recordings"
              rows={items.filter(({ kind }) => kind === 'recording').map(rowFor)}
              footnote={
                items.some((item) => item.returnToAlertness)
                  ? undefined
                  : 'Mark one short recording for return to alertness. It plays to a client if the connection is lost during a session.'
              }
            />
            <RowSection
              caption="Activities"
              rows={items.filter(({ kind }) => kind === 'activity').map(rowFor)}
            />
          </>
        )}
      </Loaded>
      <RowSection
        caption="Archived"
        rows={archive.data?.items.map(rowFor) ?? []}
        footnote="These cannot be assigned. Clients who already have one keep it."
      />
    </Page>
  );
}
