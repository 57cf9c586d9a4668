import { create } from 'zustand';
import type { ButtonVariant } from './Button';

interface Wording {
  title: string;
  message?: string;
  cancelLabel?: string;
}

interface Question<Value extends string> extends Wording {
  options: { value: Value; label: string; variant?: ButtonVariant }[];
}

export const useQuestion = create<{
  current: (Question<string> & { answer: (value: string | null) => void }) | null;
}>(() => ({ current: null }));

/** Asks which of a few things to do. Gives null when the user backs out. */
export function choose<Value extends string>(question: Question<Value>): Promise<Value | null> {
  useQuestion.getState().current?.answer(null);
  return new Promise((resolve) => {
    const answer = (value: string | null): void => {
      useQuestion.setState({ current: null });
      resolve(value as Value | null);
    };
    useQuestion.setState({ current: { ...question, answer } });
  });
}

export async function confirm({
  confirmLabel,
  destructive = false,
  ...wording
}: Wording & { confirmLabel: string; destructive?: boolean }): Promise<boolean> {
  const variant = destructive ? 'danger' : 'primary';
  return (await choose({ ...wording, options: [{ value: 'yes', label: confirmLabel, variant }] })) !== null;
}
