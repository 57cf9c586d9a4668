export const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

const DATE = { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' } as const;

/** The website shows every time as it is at the practice, wherever the admin is. */
export function timeIn(timeZone: string, instant: string): string {
  return new Date(instant).toLocaleString(undefined, {
    ...DATE,
    hour: 'numeric',
    minute: '2-digit',
    timeZone,
  });
}

/** As YYYY-MM-DD, which is how Swedish writes a date. */
export function dayIn(timeZone: string, instant = new Date().toISOString()): string {
  return new Date(instant).toLocaleDateString('sv', { timeZone });
}

export function dayInWords(day: string): string {
  return new Date(day).toLocaleDateString(undefined, { ...DATE, timeZone: 'UTC' });
}
