import type { Assignment } from '@hypno/contract/assignments/schemas';
import { ArrowCircleDownIcon } from 'phosphor-react-native/src/icons/ArrowCircleDown';
import { useState, type ReactNode } from 'react';
import { ListGroup, Row } from '@/ui/List';
import { Sheet } from '@/ui/Sheet';
import { describeLength } from '../wording';
import { mediaKeysOf, useDownloads } from './download-store';
import { DownloadButton } from './DownloadButton';

export function DownloadsRow({ assignments }: { assignments: Assignment[] }): ReactNode {
  const [open, setOpen] = useState(false);
  const keys = mediaKeysOf(assignments);
  const ready = useDownloads((downloads) => keys.filter((key) => downloads[key]?.state === 'ready').length);
  const recordings = keys.flatMap((key) => assignments.find(({ mediaKey }) => mediaKey === key) ?? []);
  if (keys.length === 0) return null;
  return (
    <>
      <Row icon={ArrowCircleDownIcon} title="Downloads" value={`${ready} of ${keys.length}`} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title="Downloads">
        <ListGroup footnote="Downloaded recordings play without a connection. Tap one’s “Downloaded” to remove it.">
          {recordings.map((recording) => (
            <Row
              key={recording.id}
              title={recording.title}
              detail={describeLength(recording.durationSec)}
              trailing={<DownloadButton assignment={recording} />}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
