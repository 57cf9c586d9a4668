import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import type { ReactNode } from 'react';
import { useOnline } from '@/api/connection';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { answerWrites, forgetListen, listenWrites } from '../device-work';

function discardListen(key: string): void {
  forgetListen(key);
  void listenWrites.discard(key);
}

/** Reassures about work that is waiting for a connection, and shows any that the server refused. */
export function UnsentWork(): ReactNode {
  const listens = listenWrites.usePending();
  const answers = answerWrites.usePending();
  const online = useOnline();
  return (
    <>
      {!online && [...listens, ...answers].some(({ refusal }) => refusal === null) && (
        <Notice icon={CloudArrowUpIcon} message="Your progress is saved on this device, and will be sent when you are back online." />
      )}
      {listens.map(
        ({ key, refusal }) =>
          refusal !== null && (
            <Notice key={key} tone="warning" title="A listen could not be sent" message={refusal}>
              <Button small variant="secondary" label="Try again" onPress={() => void listenWrites.retry(key)} />
              <Button small variant="ghost" label="Discard" onPress={() => discardListen(key)} />
            </Notice>
          ),
      )}
      {answers.map(
        ({ key, refusal, payload }) =>
          refusal !== null && (
            <Notice key={key} tone="warning" title="An answer could not be sent" message={`${refusal}\n\n“${payload.response}”`}>
              <Button small variant="secondary" label="Try again" onPress={() => void answerWrites.retry(key)} />
              <Button small variant="ghost" label="Discard" onPress={() => void answerWrites.discard(key)} />
            </Notice>
          ),
      )}
    </>
  );
}
