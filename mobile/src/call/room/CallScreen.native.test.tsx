import { fireEvent, screen } from '@testing-library/react-native';
import { openApp } from '../../../testing/open-app';
import { samples } from '../../../testing/samples';
import { useCallStore } from '../call-store';
import { quietReport } from '../engine/link-monitor';
import { advance, RETRY_MS, startState, type CallEvent } from '../rules/machine';

// The real sheet needs more of reanimated than its mock has.
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

const { bookingId, tokens } = samples;
const seat = { attempt: 'a', connected: true };
const room = (version: number, status: 'in_waiting' | 'in_progress'): CallEvent => ({
  type: 'room',
  room: {
    bookingId,
    version,
    status,
    sitting: 0,
    admittedAt: null,
    seats: { client: seat, practitioner: seat },
  },
});

test.each([
  ['client', /will let you in shortly/, 'Dana Whitlock'],
  ['practitioner', /Running late/, 'Sam Okafor'],
] as const)("the %s's screen follows a call from waiting to lost", async (side, waiting, other) => {
  let call = startState(bookingId, side, 'a', 0);
  const happen = (event: CallEvent, now = 0) => {
    call = advance(call, event, now);
    const theirPicture = { kind: 'video' } as MediaStreamTrack;
    useCallStore.setState({
      current: { call, seated: true, report: quietReport, theirPicture, theirVoice: null },
    });
  };

  happen(room(1, 'in_waiting'));
  await openApp(`/call?bookingId=${bookingId}`, tokens[side]);
  expect(await screen.findByText(waiting)).toBeTruthy();

  happen(room(2, 'in_progress'));
  happen({ type: 'flow', link: 'a.a.0', flowing: true });
  expect((await screen.findByLabelText(`Video of ${other}`)).props.streamURL).toBe('stream');
  fireEvent.press(screen.getByLabelText('Devices'));
  expect(await screen.findAllByText('The microphone and speaker move together.')).toHaveLength(2);

  happen({ type: 'flow', link: 'a.a.0', flowing: false });
  expect(await screen.findByText('Reconnecting…')).toBeTruthy();
  happen({ type: 'tick' }, RETRY_MS);
  expect(await screen.findByText('Rejoin')).toBeTruthy();
});
