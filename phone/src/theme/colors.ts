import type { palette } from './palette';

export type ColorRole = keyof typeof palette;

/** Tailwind generates only the class names that appear in full in the source. */
export const TEXT_COLOR_CLASSES = {
  ink: 'text-ink',
  'ink-muted': 'text-ink-muted',
  'on-chrome': 'text-on-chrome',
  'on-chrome-muted': 'text-on-chrome-muted',
  accent: 'text-accent',
  action: 'text-action',
  time: 'text-time',
  'time-bright': 'text-time-bright',
  done: 'text-done',
  danger: 'text-danger',
} satisfies Partial<Record<ColorRole, string>>;

export type TextColor = keyof typeof TEXT_COLOR_CLASSES;

/** Pairs of a background and a foreground with a contrast ratio of at least 4.5. */
export const TONES = {
  neutral: { backgroundClass: 'bg-ground', color: 'ink-muted' },
  action: { backgroundClass: 'bg-action-tint', color: 'action' },
  time: { backgroundClass: 'bg-time-tint', color: 'time' },
  done: { backgroundClass: 'bg-done-tint', color: 'done' },
  danger: { backgroundClass: 'bg-danger-tint', color: 'danger' },
  'danger-solid': { backgroundClass: 'bg-danger', color: 'on-chrome' },
  chrome: { backgroundClass: 'bg-chrome', color: 'accent' },
} satisfies Record<string, { backgroundClass: string; color: TextColor }>;

export type Tone = keyof typeof TONES;
