export const COMPLETION_WINDOW_DAYS = 30;

export interface Completion {
  completed: number;
  counted: number;
}

export function completionPercent({ completed, counted }: Completion): number | null {
  return counted === 0 ? null : Math.round((completed * 100) / counted);
}

export function describeCompletion({ completed, counted }: Completion): string {
  return counted === 0 ? 'Nothing due' : `${completed} of ${counted}`;
}
