import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioStatus as NativeStatus,
} from 'expo-audio';
import { Platform } from 'react-native';
import { LOCK_SCREEN_LABEL, type AudioRequest, type AudioStatus, type OpenAudio } from './player-types';

let player: AudioPlayer | undefined;
let onLockScreen = false;
let current: { detach: () => void; close: () => void } | undefined;

async function beginPlayback(native: AudioPlayer, isStillWanted: () => boolean): Promise<void> {
  // A call or a recording replaces the audio session, so the whole mode is set again each time.
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
    allowsRecording: false,
  });
  if (!isStillWanted()) return;
  // Android stops background audio that is not on the lock screen, and iOS stacks handlers at each activation.
  if (!onLockScreen) {
    native.setActiveForLockScreen(true, LOCK_SCREEN_LABEL, { showSeekBackward: true, showSeekForward: true });
    onLockScreen = true;
  }
  native.play();
}

/** So that a headphone button cannot start closed audio. iOS keeps its one activation and loses the audio instead. */
function disarmLockScreen(native: AudioPlayer): void {
  if (Platform.OS === 'ios') return native.replace({});
  native.setActiveForLockScreen(false);
  onLockScreen = false;
}

function stateOf(status: NativeStatus): AudioStatus['state'] {
  if (status.error) return 'failed';
  if (status.didJustFinish) return 'ended';
  // Android reports `playing` while it buffers; iOS reports that it is waiting.
  if (status.playing) return status.isBuffering ? 'loading' : 'playing';
  return status.timeControlStatus === 'waitingToPlayAtSpecifiedRate' ? 'loading' : 'paused';
}

/** Loads audio into the app's one player, closing whatever was there. */
export function openAudio({ uri, startSec = 0, autoplay, onStatus }: AudioRequest): OpenAudio {
  current?.detach();
  const native = (player ??= createAudioPlayer(null, { keepAudioSessionActive: true, updateInterval: 500 }));
  let stage: 'loading' | 'seeking' | 'ready' | 'closed' = 'loading';
  let wantsToPlay = autoplay;
  let starting = false;
  let positionSec = startSec;

  const report = (state: AudioStatus['state']): void => onStatus?.({ state, positionSec, rate: 1 });
  const fail = (): void => {
    if (stage !== 'closed') report('failed');
  };

  // iOS ignores a seek until the item has loaded, and playing first would let out the opening words.
  async function moveToStart(): Promise<void> {
    stage = 'seeking';
    if (positionSec > 0) await native.seekTo(positionSec, 0, 0);
    if (current?.detach !== detach) return;
    stage = 'ready';
    if (wantsToPlay) audio.play();
    else report('paused');
  }

  const subscription = native.addListener('playbackStatusUpdate', (status) => {
    if (stage === 'ready') {
      // A failed item reports position zero, which would lose the place.
      if (!status.error) positionSec = status.currentTime;
      const state = stateOf(status);
      report(state === 'paused' && starting && wantsToPlay ? 'loading' : state);
    } else if (status.error) fail();
    // An event from the previous audio may still be on its way, so the player itself is asked.
    else if (stage === 'loading' && native.isLoaded) moveToStart().catch(fail);
  });

  function detach(): void {
    stage = 'closed';
    current = undefined;
    subscription.remove();
    native.pause();
    report('closed');
  }

  const audio: OpenAudio = {
    play() {
      wantsToPlay = true;
      if (stage === 'closed') return;
      if (stage !== 'ready') return report('loading');
      starting = true;
      beginPlayback(native, () => wantsToPlay && stage === 'ready')
        .catch(fail)
        .finally(() => (starting = false));
    },
    pause() {
      wantsToPlay = false;
      if (stage === 'ready') native.pause();
      else if (stage !== 'closed') report('paused');
    },
    seek(seconds) {
      positionSec = seconds;
      if (stage === 'ready' || stage === 'seeking') native.seekTo(seconds, 0, 0).catch(fail);
    },
    close() {
      if (stage === 'closed') return;
      detach();
      disarmLockScreen(native);
    },
  };
  current = { detach, close: audio.close };
  native.replace({ uri });
  if (autoplay) report('loading');
  return audio;
}

/** Closes whatever audio is open, for when the microphone is about to be used. */
export function releasePlayer(): void {
  current?.close();
}
