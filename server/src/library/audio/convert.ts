import { execFile } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import { promisify } from 'node:util';
import { MAX_RECORDING_HOURS } from '@hypno/contract/library/limits';
import { AudioFault } from './faults';

const TIME_LIMIT_MS = 30 * 60_000;

/** Writes AAC in an M4A. Stereo is kept, since binaural beats depend on it. */
export async function convertToM4a(
  path: string,
  demuxer: string,
  outputPath: string,
  signal: AbortSignal,
): Promise<void> {
  signal.throwIfAborted();
  const options = [
    ['-nostdin', '-y', '-loglevel', 'repeat+error', '-threads', '1'],
    ['-protocol_whitelist', 'file', '-f', demuxer, '-i', `file:${path}`],
    ['-map', '0:a:0', '-map_metadata', '-1', '-map_chapters', '-1'],
    // A little past the limit, so that a longer recording is refused and not trimmed.
    ['-t', String(MAX_RECORDING_HOURS * 3600 + 5)],
    ['-af', 'aformat=sample_rates=22050|24000|32000|44100|48000:channel_layouts=mono|stereo'],
    ['-c:a', 'aac', '-aac_coder', 'fast', '-movflags', '+faststart', '-f', 'ipod', `file:${outputPath}`],
  ];
  const running = promisify(execFile)('ffmpeg', options.flat(), { timeout: TIME_LIMIT_MS, signal });
  // Live sessions come before an upload.
  if (running.child.pid) setPriority(running.child.pid, constants.priority.PRIORITY_LOW);

  const { stderr } = await running.catch(
    (error: NodeJS.ErrnoException & { stderr: string; killed: boolean }) => {
      signal.throwIfAborted();
      if (error.code === 'ENOENT') throw new AudioFault('needs_ffmpeg');
      if (error.killed || /No space left/.test(error.stderr)) throw error;
      throw new AudioFault(/matches no streams/.test(error.stderr) ? 'not_audio' : 'damaged_audio');
    },
  );
  if (/ended prematurely/.test(stderr)) throw new AudioFault('cut_short');
}
