export const darkColors = {
  background: '#101418',
  panel: '#151C22',
  raised: '#1E2831',
  line: '#26313A',
  text: '#F7FAFC',
  soft: '#B8C4CC',
  muted: '#8E9BA5',
  accent: '#7DD3FC',
  onAccent: '#0A1117',
  /** Amber means that someone is waiting, and nothing else. */
  waiting: '#FBBF24',
  waitingWash: '#24241D',
  success: '#34D399',
  danger: '#F87171',
  scrim: '#000000B3',
};

export type Colors = typeof darkColors;

export const lightColors: Colors = {
  background: '#F3F6F8',
  panel: '#FFFFFF',
  raised: '#E8EEF2',
  line: '#D5DEE4',
  text: '#101418',
  soft: '#3C4650',
  muted: '#56636D',
  accent: '#0369A1',
  onAccent: '#FFFFFF',
  waiting: '#92400E',
  waitingWash: '#FEF6DD',
  success: '#046C4E',
  danger: '#B91C1C',
  scrim: '#10141880',
};

/** The colours that text and icons may take. */
export type Tone =
  'text' | 'soft' | 'muted' | 'accent' | 'onAccent' | 'waiting' | 'success' | 'danger';

export function tint(color: string, strength = 0.14): string {
  return (
    color +
    Math.round(strength * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { input: 10, row: 12, panel: 14, full: 999 } as const;

export const MIN_TARGET = 44;
export const MAX_WIDTH = 560;

export const fontNames = {
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  heavy: 'Inter-ExtraBold',
} as const;
