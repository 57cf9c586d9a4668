import type { DeviceKind, DeviceOption } from '@/device/capture-types';

/** The remembered device while it is plugged in, else the system's first. */
export function pickDevice(
  options: DeviceOption[],
  remembered: string | undefined,
): DeviceOption | undefined {
  return options.find(({ id }) => id === remembered) ?? options[0];
}

/** What to tell the user when the device in use has gone, or null when it is still there. */
export function describeFallback(
  kind: DeviceKind,
  before: DeviceOption | undefined,
  options: DeviceOption[],
  after: DeviceOption | undefined,
): string | null {
  if (!before || options.some(({ id }) => id === before.id)) return null;
  return `${before.label} was disconnected. ${after ? `Now using ${after.label}.` : `There is no other ${kind}.`}`;
}

/** A headset that was just connected, which a phone's user expects to be used whatever they chose before. */
export function newcomer(before: DeviceOption[], after: DeviceOption[]): DeviceOption | undefined {
  if (before.length === 0) return undefined;
  return after.slice(0, 1).find(({ id }) => !before.some((known) => known.id === id));
}
