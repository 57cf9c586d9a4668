import type { Assignment } from '@hypno/contract/assignments/schemas';
import type { ReactNode } from 'react';
import { ArrowCircleDownIcon } from 'phosphor-react-native/src/icons/ArrowCircleDown';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { Pressable } from 'react-native';
import { confirm } from '@/ui/confirm';
import { Text } from '@/ui/Text';
import { colors } from '@/ui/theme';
import { declineDownload, download, useDownloads, type Download } from './download-store';

function labelOf(current: Download | undefined): string {
  if (current?.state === 'downloading') return `Downloading ${current.percent}%`;
  if (current?.state === 'failed') return 'Download again';
  return current ? 'Downloaded' : 'Download';
}

export function DownloadButton({ assignment }: { assignment: Assignment }): ReactNode {
  const mediaKey = assignment.mediaKey ?? '';
  const current = useDownloads((downloads) => downloads[mediaKey]);
  const Glyph = current?.state === 'ready' ? CheckCircleIcon : ArrowCircleDownIcon;

  async function toggle(): Promise<void> {
    if (current?.state !== 'ready') return download(mediaKey);
    const remove = await confirm({
      title: 'Remove this download?',
      message: `“${assignment.title}” will then need a connection to play. Your progress is kept.`,
      confirmLabel: 'Remove download',
    });
    if (remove) await declineDownload(mediaKey);
  }

  return (
    <Pressable
      role="button"
      disabled={current?.state === 'downloading'}
      onPress={() => void toggle()}
      className="min-h-11 shrink flex-row items-center gap-1.5 rounded-full px-3 active:bg-default"
    >
      <Glyph size={18} color={colors.muted} />
      <Text variant="small" className="shrink">
        {labelOf(current)}
      </Text>
    </Pressable>
  );
}
