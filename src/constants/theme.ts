export type ToneName =
  | 'primary'
  | 'teal'
  | 'blue'
  | 'amber'
  | 'orange'
  | 'violet'
  | 'danger'
  | 'neutral';

type Tone = {
  /** Text and icons. Contrast is at least 4.5:1 on `surface` and on a card. */
  foreground: string;
  surface: string;
  /** Bars and outlines. Never text. */
  accent: string;
};

const lightColors = {
  background: '#f7faf8',
  card: '#ffffff',
  input: '#f9fffb',
  divider: '#e5efe8',
  cardBorder: '#dcfce7',
  text: '#0f172a',
  mutedText: '#475569',
  placeholder: '#64748b',
  primary: '#047857',
  onPrimary: '#ffffff',
  primarySurface: '#dcfce7',
  primaryBorder: '#86efac',
  brand: '#43b05c',
  summaryCard: '#1e293b',
  toast: '#1e293b',
  chipBorder: '#d3e0d8',
  track: '#e5efe8',
  handle: '#cbd5e1',
  switchTrack: '#8593a8',
  switchThumb: '#ffffff',
  backdrop: '#000000',
};

export type Theme = {
  scheme: 'light' | 'dark';
  colors: typeof lightColors;
  tones: Record<ToneName, Tone>;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; raised: string };
};

export const lightTheme: Theme = {
  scheme: 'light',
  colors: lightColors,
  tones: {
    primary: { foreground: '#047857', surface: '#dcfce7', accent: '#43b05c' },
    teal: { foreground: '#0f766e', surface: '#ccfbf1', accent: '#14b8a6' },
    blue: { foreground: '#1d4ed8', surface: '#dbeafe', accent: '#3b82f6' },
    amber: { foreground: '#92400e', surface: '#fef3c7', accent: '#f59e0b' },
    orange: { foreground: '#9a3412', surface: '#ffedd5', accent: '#ea580c' },
    violet: { foreground: '#6d28d9', surface: '#ede9fe', accent: '#8b5cf6' },
    danger: { foreground: '#b91c1c', surface: '#fee2e2', accent: '#ef4444' },
    neutral: { foreground: '#334155', surface: '#e2e8f0', accent: '#64748b' },
  },
  shadows: {
    card: '0 2px 6px rgba(15, 23, 42, 0.06)',
    raised: '0 5px 12px rgba(15, 23, 42, 0.22)',
  },
};

export const darkTheme: Theme = {
  scheme: 'dark',
  colors: {
    ...lightColors,
    background: '#0b1220',
    card: '#162033',
    input: '#0f172a',
    divider: '#273449',
    cardBorder: '#273449',
    text: '#f1f5f9',
    mutedText: '#a8b5c7',
    placeholder: '#8593a8',
    primary: '#6ee7a0',
    onPrimary: '#052e16',
    primarySurface: '#12372a',
    primaryBorder: '#1f6f4a',
    toast: '#334155',
    chipBorder: '#475569',
    track: '#334155',
    handle: '#475569',
    switchTrack: '#64748b',
  },
  tones: {
    primary: { foreground: '#86efac', surface: '#12372a', accent: '#4ade80' },
    teal: { foreground: '#5eead4', surface: '#113a3a', accent: '#2dd4bf' },
    blue: { foreground: '#93c5fd', surface: '#172f56', accent: '#60a5fa' },
    amber: { foreground: '#fcd34d', surface: '#3b2f12', accent: '#fcd34d' },
    orange: { foreground: '#fdba74', surface: '#40260f', accent: '#fb923c' },
    violet: { foreground: '#c4b5fd', surface: '#2e2457', accent: '#a78bfa' },
    danger: { foreground: '#fca5a5', surface: '#451a1a', accent: '#f87171' },
    neutral: { foreground: '#cbd5e1', surface: '#273449', accent: '#94a3b8' },
  },
  shadows: {
    card: '0 2px 6px rgba(0, 0, 0, 0.2)',
    raised: '0 5px 12px rgba(0, 0, 0, 0.45)',
  },
};
