/** For props that take no class, such as an icon's colour. global.css holds the same values. */
export const colors = {
  background: '#111318',
  surface: '#1a1d24',
  raised: '#1e2028',
  pressed: '#334155',
  border: '#2b303d',
  foreground: '#e0e0e6',
  muted: '#9a9ca8',
  accent: '#968ff8',
  onAccent: '#0c0a20',
  info: '#7dd3fc',
  success: '#4ade80',
  warning: '#fbbf24',
  danger: '#f87171',
} as const;

export type Tone = 'foreground' | 'muted' | 'accent' | 'info' | 'success' | 'warning' | 'danger';

export const PAGE_MARGIN = 16;
export const COLUMN_WIDTH = 640;
export const TAB_BAR_HEIGHT = 60;
export const TAB_BAR_MARGIN = 21;

/** A faint ground on which text of the same tone keeps its contrast. */
export function tint(tone: Tone): string {
  return `${colors[tone]}1f`;
}
