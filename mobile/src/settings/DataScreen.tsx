import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { client, dataOf } from '@/api/client';
import { useMember } from '@/api/identity';
import { saveJsonFile } from '@/device/save-file';
import { ListGroup, Row } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { localDate } from '@/ui/time';

async function downloadData(): Promise<void> {
  const data = await dataOf(client.GET('/me/data'));
  await saveJsonFile(`my-data-${localDate(data.exportedAt)}.json`, JSON.stringify(data, null, 2));
}

export function DataScreen(): ReactNode {
  const download = useMutation({ mutationFn: downloadData });
  const contents =
    useMember()?.role === 'practitioner'
      ? 'One file with your account’s details. Your clients’ records belong to the practice, and are not in it.'
      : 'One file with your sessions, payments, forms, listening, reflections and messages. Anyone who has it can read it, so keep it somewhere private.';
  return (
    <Screen title="Your data">
      <ListGroup footnote={contents}>
        <Row
          icon={DownloadSimpleIcon}
          title="Download my data"
          value={download.isPending ? 'Preparing…' : undefined}
          trailing={null}
          disabled={download.isPending}
          onPress={() => download.mutate()}
        />
      </ListGroup>
      <ListGroup footnote="You will see what it affects before anything happens.">
        <Row
          icon={TrashIcon}
          tone="danger"
          title="Request data deletion"
          onPress={() => router.push('/settings/deletion')}
        />
      </ListGroup>
    </Screen>
  );
}
