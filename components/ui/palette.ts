/** Nearly monochrome: colour carries meaning only. Each tone meets WCAG AA on the ground, a card and its own soft fill. */
const light = {
  ground: '#FFFFFF',
  card: '#FFFFFF',
  sunken: '#F3F4F6',
  hairline: '#E5E7EB',
  outline: '#8B919C',
  ink: '#171717',
  muted: '#595F6B',
  primary: '#333333',
  'on-primary': '#FFFFFF',
  progress: '#0369A1',
  'progress-soft': '#E0F2FE',
  'progress-track': '#BAE6FD',
  done: '#047857',
  'done-soft': '#D1FAE5',
  waiting: '#92400E',
  'waiting-soft': '#FEF3C7',
  caution: '#FBBF24',
  'on-caution': '#171717',
  danger: '#B91C1C',
  'danger-soft': '#FEE2E2',
  'hero-from': '#F0F9FF',
  'hero-to': '#E0F2FE',
};

export type Palette = typeof light;

const dark: Palette = {
  ground: '#121212',
  card: '#1E1E1E',
  sunken: '#2A2A2A',
  hairline: '#333333',
  outline: '#737373',
  ink: '#F5F5F5',
  muted: '#A8ADB7',
  primary: '#F5F5F5',
  'on-primary': '#171717',
  progress: '#38BDF8',
  'progress-soft': '#0C2F45',
  'progress-track': '#334155',
  done: '#34D399',
  'done-soft': '#0B3325',
  waiting: '#FBBF24',
  'waiting-soft': '#38290A',
  caution: '#FBBF24',
  'on-caution': '#171717',
  danger: '#F98585',
  'danger-soft': '#401616',
  'hero-from': '#1E293B',
  'hero-to': '#0F172A',
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

/** The colours that text and icons may take. */
export type Tone = 'ink' | 'muted' | 'on-primary' | 'on-caution' | 'progress' | 'done' | 'waiting' | 'danger';

export const cssVariable = (name: string): `--${string}` => `--color-${name}`;
