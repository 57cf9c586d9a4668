/** What to do about a screen whose code did not arrive, or null for any other error. A phone has it all. */
export function remedyForMissingCode(_error: Error): (() => void) | null {
  return null;
}
