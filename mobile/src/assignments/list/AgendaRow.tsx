import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Row } from '@/ui/List';
import { Text } from '@/ui/Text';
import { AssignmentMark } from '../AssignmentMark';
import { useDownloads, type Download } from '../downloads/download-store';
import { describeEnding, describeLength } from '../wording';
import type { AgendaEntry } from './agenda';

function describeDownload(download: Download | undefined): string | undefined {
  if (download?.state === 'downloading') return `Downloading ${download.percent}%`;
  return download && (download.state === 'ready' ? 'Downloaded' : 'Not downloaded, plays online');
}

export function AgendaRow({ entry: { assignment, done, standing, percent } }: { entry: AgendaEntry }): ReactNode {
  const { id, kind, title, mediaKey, durationSec, endsAsleep } = assignment;
  const download = useDownloads((downloads) => downloads[mediaKey ?? '']);
  const facts = [describeLength(durationSec), kind === 'recording' && describeEnding(endsAsleep), describeDownload(download)];
  return (
    <Row
      title={title}
      detail={percent > 0 && !done ? `${standing} · ${percent}% heard` : standing}
      leading={<AssignmentMark item={assignment} percent={percent} done={done} />}
      onPress={() => router.push(kind === 'recording' ? `/player/${id}` : `/activity/${id}`)}
    >
      <Text variant="small" tone={download?.state === 'failed' ? 'warning' : 'muted'}>
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}
