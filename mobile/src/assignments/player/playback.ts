import type { Assignment } from '@hypno/contract/assignments/schemas';
import { msBetween, SECOND } from '@hypno/contract/time';
import { serverNow } from '@/api/clock';
import { errorMessage, isUnreachable } from '@/api/errors';
import { findDownload } from '@/device/downloads';
import { openAudio } from '@/device/player';
import type { AudioStatus, OpenAudio } from '@/device/player-types';
import { fetchMediaLink } from '../media-link';
import { Sitting } from './sitting';

const RECOVERIES_IN_A_ROW = 3;
const PROOF_OF_RECOVERY_SEC = 2;
const NOT_DOWNLOADED = 'This recording is not downloaded, so it needs a connection.';
const UNPLAYABLE = 'The recording stopped and could not be loaded again. Your place is saved.';

export interface PlaybackState {
  assignment: Assignment;
  /** `cued` is loaded and silent, before the first press of Play. */
  state: 'cued' | 'loading' | 'playing' | 'paused' | 'ended';
  positionSec: number;
  problem: string | null;
}

/** One assigned recording in the player: finds its audio, mends a broken stream, and records the listen. */
export class Playback {
  ratingBefore: number | null = null;
  lastHeardAt = '';
  private audio: OpenAudio | undefined;
  private linkExpiresAt: string | undefined;
  /** Stands for the load in hand. Replies and events from any other are ignored. */
  private attempt: symbol | undefined;
  private failures = { count: 0, atSec: 0 };
  private sitting: Sitting | undefined;
  private now: PlaybackState;
  private updatedAtMs = 0;

  constructor(
    assignment: Assignment,
    positionSec: number,
    private readonly practiceId: string | undefined,
    private readonly publish: (state: PlaybackState) => void,
  ) {
    this.now = { assignment, positionSec, state: 'cued', problem: null };
    publish(this.now);
  }

  get isSounding(): boolean {
    return this.now.state === 'loading' || this.now.state === 'playing';
  }

  /** Done ahead of Play, so that sound follows the tap at once. */
  async load(): Promise<void> {
    const attempt = (this.attempt = Symbol());
    const mediaKey = this.now.assignment.mediaKey ?? '';
    this.audio = undefined;
    try {
      // A download that has failed to play twice may be damaged, and the stream is not.
      const downloaded = this.failures.count < 2 ? await findDownload(mediaKey) : null;
      const source = downloaded ? { uri: downloaded, expiresAt: undefined } : await fetchMediaLink(mediaKey);
      if (attempt !== this.attempt) return;
      this.linkExpiresAt = source.expiresAt;
      this.audio = openAudio({
        uri: source.uri,
        startSec: this.now.positionSec,
        autoplay: this.isSounding,
        onStatus: (status) => attempt === this.attempt && this.onStatus(status),
      });
    } catch (error) {
      if (attempt === this.attempt) this.giveUp(isUnreachable(error) ? NOT_DOWNLOADED : errorMessage(error));
    }
  }

  play(): void {
    const isReady = this.attempt !== undefined && !this.linkRunsOut();
    if (isReady) this.audio?.play();
    this.failures.count = 0;
    this.update({ state: 'loading', problem: null, ...(this.now.state === 'ended' && { positionSec: 0 }) });
    if (!isReady) void this.load();
  }

  /** Moves from the stream to a download that has just arrived: now if silent, else at the next Play. */
  preferDownload(): void {
    if (this.isSounding) this.linkExpiresAt &&= serverNow();
    else if (this.attempt) void this.load();
  }

  pause(): void {
    if (!this.isSounding) return;
    this.update({ state: 'paused' });
    this.audio?.pause();
  }

  seek(seconds: number): void {
    const positionSec = Math.min(Math.max(0, seconds), this.now.assignment.durationSec ?? 0);
    this.sitting?.jumpTo(positionSec);
    this.update({ positionSec, ...(this.now.state === 'ended' && { state: 'cued' }) });
    this.audio?.seek(positionSec);
  }

  close(): void {
    this.audio?.close();
    this.forgetAudio();
  }

  // A stream whose link has lapsed may stall on a phone rather than fail, so it is renewed beforehand.
  private linkRunsOut(): boolean {
    if (!this.audio || !this.linkExpiresAt) return false;
    const leftSec = (this.now.assignment.durationSec ?? 0) - this.now.positionSec;
    return msBetween(serverNow(), this.linkExpiresAt) < leftSec * SECOND;
  }

  private onStatus(status: AudioStatus): void {
    const { state, positionSec } = status;
    // Left paused overnight, the next sound must begin a listen of its own day.
    if (!this.sitting?.isFresh) this.sitting = undefined;
    // Play may come from the lock screen, so a listen begins when sound does.
    if (state === 'playing' && !this.sitting) {
      const atMs = this.now.state === 'loading' ? this.updatedAtMs : Date.now();
      const start = { positionSec: this.now.positionSec, atMs };
      this.sitting = new Sitting(this.now.assignment, this.practiceId, start, this.ratingBefore);
      this.ratingBefore = null;
    }
    this.sitting?.observe(status);
    this.lastHeardAt = this.sitting?.lastHeardAt ?? this.lastHeardAt;

    if (state === 'failed') return this.recover();
    if (state === 'ended') return this.finish();
    if (state === 'closed') this.forgetAudio();
    if (positionSec > this.failures.atSec + PROOF_OF_RECOVERY_SEC) this.failures.count = 0;
    const silence = this.now.state === 'cued' ? 'cued' : 'paused';
    this.update({ positionSec, state: state === 'playing' || state === 'loading' ? state : silence });
  }

  private recover(): void {
    this.failures = { count: this.failures.count + 1, atSec: this.now.positionSec };
    if (!this.isSounding || this.failures.count > RECOVERIES_IN_A_ROW) return this.giveUp(UNPLAYABLE);
    this.update({ state: 'loading' });
    void this.load();
  }

  /** Nobody is waiting on audio that was only cued or paused, and Play will try afresh. */
  private giveUp(problem: string): void {
    this.forgetAudio();
    if (this.isSounding) this.update({ state: 'paused', problem });
  }

  /** The audio is closed, so that not even a headphone button brushed in sleep can start it again. */
  private finish(): void {
    const { audio } = this;
    this.forgetAudio();
    this.sitting = undefined;
    audio?.close();
    this.update({ state: 'ended', positionSec: this.now.assignment.durationSec ?? 0 });
  }

  private forgetAudio(): void {
    this.attempt = undefined;
    this.audio = undefined;
  }

  private update(change: Partial<PlaybackState>): void {
    this.now = { ...this.now, ...change };
    this.updatedAtMs = Date.now();
    this.publish(this.now);
  }
}
