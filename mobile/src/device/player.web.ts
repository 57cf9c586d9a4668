import { LOCK_SCREEN_LABEL, type AudioRequest, type AudioStatus, type OpenAudio } from './player-types';

const EVENTS = ['playing', 'waiting', 'pause', 'timeupdate', 'seeking', 'seeked', 'ended', 'error'];
const MEDIA_KEY_SKIP_SEC = 15;

let element: HTMLAudioElement | undefined;
let current: OpenAudio | undefined;

function stateOf(media: HTMLAudioElement): AudioStatus['state'] {
  if (media.error) return 'failed';
  if (media.ended) return 'ended';
  if (media.paused) return 'paused';
  return media.seeking || media.readyState < media.HAVE_FUTURE_DATA ? 'loading' : 'playing';
}

async function countOutputs(): Promise<number> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.filter((device) => device.kind === 'audiooutput').length;
}

function pauseWhenAnOutputGoes(media: HTMLAudioElement): void {
  // A page served over plain HTTP has no list of devices.
  if (!window.isSecureContext) return;
  let outputs = countOutputs();
  navigator.mediaDevices.addEventListener('devicechange', async () => {
    const before = outputs;
    outputs = countOutputs();
    if ((await outputs) < (await before)) media.pause();
  });
}

// One element for good: Safari lets only an element that a tap once started carry on by itself.
function createElement(): HTMLAudioElement {
  const media = document.body.appendChild(new Audio());
  media.preload = 'auto';
  pauseWhenAnOutputGoes(media);
  const session = navigator.mediaSession;
  session.setActionHandler('play', () => current?.play());
  session.setActionHandler('pause', () => current?.pause());
  session.setActionHandler('seekbackward', () => current?.seek(media.currentTime - MEDIA_KEY_SKIP_SEC));
  session.setActionHandler('seekforward', () => current?.seek(media.currentTime + MEDIA_KEY_SKIP_SEC));
  session.setActionHandler('seekto', ({ seekTime }) => current?.seek(seekTime ?? 0));
  session.metadata = new MediaMetadata(LOCK_SCREEN_LABEL);
  return media;
}

export function openAudio({ uri, startSec = 0, autoplay, onStatus }: AudioRequest): OpenAudio {
  current?.close();
  const media = (element ??= createElement());
  const listening = new AbortController();
  const report = (state = stateOf(media)): void =>
    onStatus?.({ state, positionSec: media.currentTime, rate: media.playbackRate });
  for (const name of EVENTS) media.addEventListener(name, () => report(), { signal: listening.signal });

  const audio: OpenAudio = {
    play() {
      if (current !== audio) return;
      // Whatever refused the request (a pause, the autoplay policy, a bad source) shows in the element's state.
      media.play().catch(() => current === audio && !media.error && report());
    },
    pause() {
      if (current === audio) media.pause();
    },
    seek(positionSec) {
      if (current === audio) media.currentTime = Math.max(0, positionSec);
    },
    close() {
      if (current !== audio) return;
      current = undefined;
      listening.abort();
      report('closed');
      media.removeAttribute('src');
      media.load();
    },
  };
  current = audio;
  media.src = uri;
  media.currentTime = startSec;
  if (autoplay) audio.play();
  return audio;
}

export function releasePlayer(): void {
  current?.close();
}
