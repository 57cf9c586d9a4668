import { useCallStore } from '../call-store';

/** The other person's name, or their part until the name has loaded. */
export function useOtherName(): string {
  return useCallStore(({ current, details }) =>
    current?.call.side === 'client'
      ? (details?.practitionerName ?? 'Your practitioner')
      : (details?.clientName ?? 'Your client'),
  );
}
