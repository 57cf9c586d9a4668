import { create } from 'zustand';

export interface Toast {
  message: string;
  tone: 'foreground' | 'success' | 'danger';
  action?: { label: string; onPress: () => void };
}

export const useToast = create<{ current: Toast | null; silenced: boolean }>(() => ({
  current: null,
  silenced: false,
}));

/** Says something briefly, at the top of the screen. */
export function toast(
  message: string,
  { tone = 'foreground', action }: Partial<Omit<Toast, 'message'>> = {},
): void {
  if (useToast.getState().silenced && tone !== 'danger') return;
  useToast.setState({ current: { message, tone, action } });
}

/** Nothing may interrupt a session, except the failure of something that the user has just asked for. */
export function silenceToasts(silenced: boolean): void {
  useToast.setState({ silenced, current: null });
}

export function dismissToast(): void {
  useToast.setState({ current: null });
}
