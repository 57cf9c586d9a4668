import { HOUR, msBetween, shift } from '../time';

export interface CancellationTerms {
  cancellationHours: number;
  lateCancelRefundPct: number;
}

export type PaidWith = 'money' | 'credit' | 'nothing';

export const BALANCE_DUE_HOURS = 24;

/** The last moment at which a client can cancel for a full refund, or move the session. */
export function cancellationCutoff(start: string, terms: CancellationTerms): string {
  return shift(start, -terms.cancellationHours * HOUR);
}

export function isPastCutoff(start: string, terms: CancellationTerms, now: string): boolean {
  return msBetween(cancellationCutoff(start, terms), now) > 0;
}

export function balanceDueAt(start: string): string {
  return shift(start, -BALANCE_DUE_HOURS * HOUR);
}

function noticeInWords(hours: number): string {
  if (hours === 0) return 'at any time before the start';
  if (hours > 48 && hours % 24 === 0) return `up to ${hours / 24} days before the start`;
  return `up to ${hours} ${hours === 1 ? 'hour' : 'hours'} before the start`;
}

function lateRefundInWords(percent: number): string {
  if (percent === 0) return 'nothing is refunded';
  return percent === 100 ? 'what you paid is still refunded' : `${percent}% of what you paid is refunded`;
}

/** The terms as sentences, for the review screen, the confirmation mail and the practice's settings. */
export function termsInWords(terms: CancellationTerms, paidWith: PaidWith): string[] {
  const notice = noticeInWords(terms.cancellationHours);
  const late = 'If you cancel later or miss the session';
  if (paidWith === 'nothing')
    return [`Cancel or move ${notice}.`, 'After that you can still cancel, at no cost.'];
  if (paidWith === 'credit')
    return [`Cancel or move ${notice}, and keep your credit.`, `${late}, the credit is used.`];
  return [
    `Cancel for a full refund, or move, ${notice}.`,
    `${late}, ${lateRefundInWords(terms.lateCancelRefundPct)}.`,
  ];
}
