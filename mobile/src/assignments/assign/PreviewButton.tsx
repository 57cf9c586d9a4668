import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
import type { ReactNode } from 'react';
import { create } from 'zustand';
import { errorMessage } from '@/api/errors';
import { callIsLive } from '@/call/call-store';
import { openAudio } from '@/device/player';
import type { OpenAudio } from '@/device/player-types';
import { IconButton } from '@/ui/Button';
import { toast } from '@/ui/toast';

/** What the practitioner is hearing. A preview is never counted as listening. */
export const usePreview = create<{ id: string | null; positionSec: number }>(() => ({ id: null, positionSec: 0 }));

let audio: OpenAudio | undefined;

export function stopPreview(): void {
  usePreview.setState({ id: null, positionSec: 0 });
  audio?.close();
}

export function seekPreview(positionSec: number): void {
  audio?.seek(positionSec);
}

async function startPreview(id: string, findUri: () => Promise<string>): Promise<void> {
  if (callIsLive()) return toast('Previews can be played once the call has ended.');
  stopPreview();
  usePreview.setState({ id });
  const isCurrent = (): boolean => usePreview.getState().id === id;
  try {
    const uri = await findUri();
    if (!isCurrent()) return;
    audio = openAudio({
      uri,
      autoplay: true,
      onStatus({ state, positionSec }) {
        if (!isCurrent()) return;
        if (state === 'failed') toast('This device cannot play that file.', { tone: 'danger' });
        if (state === 'failed' || state === 'ended' || state === 'closed') stopPreview();
        else usePreview.setState({ positionSec: Math.floor(positionSec) });
      },
    });
  } catch (error) {
    if (isCurrent()) stopPreview();
    toast(errorMessage(error), { tone: 'danger' });
  }
}

export function PreviewButton({ id, title, findUri }: { id: string; title: string; findUri: () => Promise<string> }): ReactNode {
  const playing = usePreview((preview) => preview.id === id);
  return (
    <IconButton
      filled
      variant={playing ? 'primary' : 'ghost'}
      icon={playing ? StopIcon : PlayIcon}
      label={playing ? `Stop ${title}` : `Preview ${title}`}
      onPress={playing ? stopPreview : () => void startPreview(id, findUri)}
    />
  );
}
