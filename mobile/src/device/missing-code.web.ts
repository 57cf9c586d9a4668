/** React remembers that a screen's code failed to load, so only a reload asks for it again. */
export function remedyForMissingCode(error: Error): (() => void) | null {
  return error.name === 'AsyncRequireError' ? () => location.reload() : null;
}
