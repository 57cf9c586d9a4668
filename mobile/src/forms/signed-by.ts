import type { SubmissionSummary } from '@hypno/contract/forms/submissions';

export function signedBy({
  signerName,
  signedAsGuardian,
}: Pick<SubmissionSummary, 'signerName' | 'signedAsGuardian'>): string {
  return signedAsGuardian ? `${signerName}, guardian` : signerName;
}
