import type { Assignment } from '@hypno/contract/assignments/schemas';
import { create } from 'zustand';
import { serverNow } from '@/api/clock';
import { currentIdentity } from '@/api/identity';
import { onSignOut } from '@/api/person-store';
import { callIsLive, useCallStore } from '@/call/call-store';
import { useDownloads } from '../downloads/download-store';
import { Playback, type PlaybackState } from './playback';
import { resumePoint } from './resume';

export const SKIP_SEC = 15;

export const usePlayer = create<{ current: PlaybackState | null }>(() => ({ current: null }));

let playback: Playback | undefined;
/** When the place that the player last took from an assignment was reached. */
let resumedFrom = '';

export function placeToResume(assignment: Assignment): number {
  return resumePoint(assignment, Date.parse(serverNow()))?.positionSec ?? 0;
}

function holds({ id }: Assignment): boolean {
  return usePlayer.getState().current?.assignment.id === id;
}

function take(assignment: Assignment): Playback {
  if (playback && holds(assignment)) return playback;
  playback?.close();
  resumedFrom = assignment.resume?.at ?? '';
  const practiceId = currentIdentity()?.practice.id;
  playback = new Playback(assignment, placeToResume(assignment), practiceId, (current) => usePlayer.setState({ current }));
  return playback;
}

/** Gets a recording ready, unless another is under way, and follows a place reached on another device. */
export function cue(assignment: Assignment): void {
  if (callIsLive() || playback?.isSounding) return;
  if (!holds(assignment)) {
    if (usePlayer.getState().current?.state !== 'paused') void take(assignment).load();
    return;
  }
  const reachedAt = assignment.resume?.at ?? '';
  if (usePlayer.getState().current?.state === 'ended') return;
  if (reachedAt <= resumedFrom || reachedAt <= (playback?.lastHeardAt ?? '')) return;
  resumedFrom = reachedAt;
  playback?.seek(placeToResume(assignment));
}

export function play(assignment: Assignment, { fromSec, ratingBefore }: { fromSec?: number; ratingBefore?: number | null } = {}): void {
  if (callIsLive()) return;
  const taken = take(assignment);
  if (ratingBefore !== undefined) taken.ratingBefore = ratingBefore;
  if (fromSec !== undefined) taken.seek(fromSec);
  taken.play();
}

export function pause(): void {
  playback?.pause();
}

export function seek(assignment: Assignment, positionSec: number): void {
  take(assignment).seek(positionSec);
}

export function skip(assignment: Assignment, seconds: number): void {
  take(assignment).seek((usePlayer.getState().current?.positionSec ?? 0) + seconds);
}

export function closePlayer(): void {
  playback?.close();
  playback = undefined;
  usePlayer.setState({ current: null });
}

/** For leaving the player's screen: a recording that never began, or has ended, needs no mini-player. */
export function dropIfIdle(): void {
  const state = usePlayer.getState().current?.state;
  if (state === 'cued' || state === 'ended') closePlayer();
}

useDownloads.subscribe((now, before) => {
  const mediaKey = usePlayer.getState().current?.assignment.mediaKey ?? '';
  if (now[mediaKey]?.state === 'ready' && before[mediaKey]?.state === 'downloading') playback?.preferDownload();
});
useCallStore.subscribe((call) => callIsLive(call) && pause());
onSignOut(closePlayer);
