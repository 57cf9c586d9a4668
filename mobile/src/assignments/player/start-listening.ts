import type { Assignment } from '@hypno/contract/assignments/schemas';
import { serverNow } from '@/api/clock';
import { callIsLive } from '@/call/call-store';
import { choose, confirm } from '@/ui/confirm';
import { formatSeconds } from '@/ui/time';
import { toast } from '@/ui/toast';
import { useListeningPreferences } from '../preferences';
import { play, usePlayer } from './player-store';
import { resumePoint } from './resume';

export const SAFETY_WARNING = 'Never listen in a moving vehicle or near machinery.';
export const WHAT_IS_SHARED = 'Your practitioner sees what you listen to, your ratings and your activity answers.';

async function acknowledgeSafety(): Promise<boolean> {
  const safetyAcknowledged = await confirm({
    title: 'Before you listen',
    message: `${SAFETY_WARNING} A recording can make you drowsy, so find a safe place where you can close your eyes.\n\n${WHAT_IS_SHARED}`,
    confirmLabel: 'I understand',
    cancelLabel: 'Not now',
  });
  useListeningPreferences.setState({ safetyAcknowledged });
  return safetyAcknowledged;
}

/** The place left an hour or more ago, unless they have since chosen another. */
function staleResumeSec(assignment: Assignment): number | undefined {
  const point = resumePoint(assignment, Date.parse(serverNow()));
  if (!point?.wasAway) return undefined;
  const { current } = usePlayer.getState();
  const hasMoved = current?.assignment.id === assignment.id && Math.abs(current.positionSec - point.positionSec) > 2;
  return hasMoved ? undefined : point.positionSec;
}

/** Plays at once, unless there is something to ask first. */
export async function startListening(assignment: Assignment, ratingBefore?: number | null): Promise<void> {
  if (callIsLive()) return toast('Recordings can be played once your session has ended.');
  if (!useListeningPreferences.getState().safetyAcknowledged && !(await acknowledgeSafety())) return;

  const resumeSec = staleResumeSec(assignment);
  if (resumeSec === undefined) return play(assignment, { ratingBefore });
  const choice = await choose({
    title: 'Start from the beginning?',
    message: 'It has been a while. The opening helps you settle in, and carrying on would skip it.',
    options: [
      { value: 'again', label: 'Start again', variant: 'primary' },
      { value: 'resume', label: `Carry on from ${formatSeconds(resumeSec)}`, variant: 'secondary' },
    ],
  });
  if (choice) play(assignment, { ratingBefore, fromSec: choice === 'again' ? 0 : resumeSec });
}
