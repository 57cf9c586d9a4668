import type { ReactNode } from 'react';
import { openPermissionSettings } from '@/device/capture';
import type { CaptureProblem } from '@/device/capture-types';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { dismissDeviceNotice, reopenDevice, useOwnDevices } from './engine/own-devices';

type Input = 'microphone' | 'camera';

const without: Record<Input, string> = {
  microphone: 'Without it you can listen, but not be heard.',
  camera: 'Without it you join with sound only.',
};

function wording(input: Input, problem: CaptureProblem): { title: string; remedy: string } {
  if (problem === 'missing') return { title: `No ${input} found`, remedy: 'Connect one, then try again.' };
  if (problem === 'busy') {
    return { title: `Your ${input} is busy`, remedy: 'Close any other app that is using it, or choose another.' };
  }
  return {
    title: `Your ${input} is blocked`,
    remedy: `Allow it in ${openPermissionSettings ? 'Settings' : 'the site settings beside the address bar'}.`,
  };
}

/** What is wrong with the camera or microphone, each with a way forward. */
export function DeviceProblems({ inputs = ['microphone', 'camera'] }: { inputs?: Input[] }): ReactNode {
  const problems = useOwnDevices((devices) => devices.problems);
  return inputs.map((input) => {
    const problem = problems[input];
    if (!problem) return null;
    const { title, remedy } = wording(input, problem);
    return (
      <Notice key={input} tone="warning" title={title} message={`${remedy} ${without[input]}`}>
        {problem === 'denied' && openPermissionSettings && (
          <Button small variant="secondary" label="Open Settings" onPress={openPermissionSettings} />
        )}
        <Button
          small
          variant="secondary"
          label="Try again"
          accessibilityLabel={`Try the ${input} again`}
          onPress={() => void reopenDevice(input)}
        />
      </Notice>
    );
  });
}

export function FallbackNotice(): ReactNode {
  const notice = useOwnDevices((devices) => devices.notice);
  if (!notice) return null;
  return (
    <Notice message={notice}>
      <Button small variant="secondary" label="OK" onPress={dismissDeviceNotice} />
    </Notice>
  );
}
