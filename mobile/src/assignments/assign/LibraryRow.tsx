import type { ContentItem } from '@hypno/contract/library/schemas';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { IconButton } from '@/ui/Button';
import { CheckRow } from '@/ui/List';
import { fetchMediaLink } from '../media-link';
import { Scrubber } from '../Scrubber';
import { describeEnding, describeLength } from '../wording';
import { PreviewButton, seekPreview, usePreview } from './PreviewButton';

interface LibraryRowProps {
  item: ContentItem;
  chosen: boolean;
  alreadyAssigned: boolean;
  first: boolean;
  last: boolean;
  onChoose: (chosen: boolean) => void;
  onRead: () => void;
}

export function LibraryRow({ item, chosen, alreadyAssigned, first, last, onChoose, onRead }: LibraryRowProps): ReactNode {
  const { id, title, mediaKey, durationSec, ending, clientProfileId } = item;
  const previewedTo = usePreview((preview) => (preview.id === id ? preview.positionSec : undefined));
  const facts = [
    clientProfileId && 'Personal',
    describeLength(durationSec),
    alreadyAssigned ? 'Already assigned' : ending && describeEnding(ending === 'asleep'),
  ];
  return (
    <View className={cn('overflow-hidden border-x border-t border-border bg-surface', first && 'rounded-t-card', last && 'rounded-b-card border-b')}>
      <View className="flex-row items-center pr-2">
        <View className="flex-1">
          <CheckRow title={title} detail={facts.filter(Boolean).join(' · ')} value={chosen} disabled={alreadyAssigned} onChange={onChoose} />
        </View>
        {mediaKey ? (
          <PreviewButton id={id} title={title} findUri={async () => (await fetchMediaLink(mediaKey)).uri} />
        ) : (
          <IconButton icon={EyeIcon} label={`Read ${title}`} onPress={onRead} />
        )}
      </View>
      {previewedTo !== undefined && (
        <View className="px-3 pb-3">
          <Scrubber positionSec={previewedTo} durationSec={durationSec || 1} onSeek={seekPreview} />
        </View>
      )}
    </View>
  );
}
