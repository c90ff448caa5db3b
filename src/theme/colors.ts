export const darkColors = {
  background: '#0A0D14',
  surface: '#151922',
  surfaceRaised: '#1E232F',
  border: 'rgba(255, 255, 255, 0.1)',
  fill: 'rgba(255, 255, 255, 0.09)',
  scrim: 'rgba(0, 0, 0, 0.62)',
  text: '#F2F4F8',
  textSecondary: '#A3ABBA',
  textMuted: '#868FA0',
  accent: '#2F68EE',
  onAccent: '#FFFFFF',
  accentText: '#7BA5FF',
  accentViolet: '#7C5CFF',
  accentFill: '#3D7BFF24',
  credit: '#F5B84B',
  creditFill: '#F5B84B1F',
  success: '#4ED394',
  successFill: '#4ED3941F',
  danger: '#FF8577',
  dangerFill: '#FF6A5A1F',
  destructive: '#CF3826',
  pinOnline: '#3D7BFF',
  pinOffline: '#69717F',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const lightColors: Colors = {
  background: '#F1F3F7',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  border: 'rgba(15, 23, 42, 0.1)',
  fill: 'rgba(15, 23, 42, 0.08)',
  scrim: 'rgba(10, 13, 20, 0.5)',
  text: '#101624',
  textSecondary: '#4F596B',
  textMuted: '#636C7D',
  accent: '#2559D6',
  onAccent: '#FFFFFF',
  accentText: '#2254CC',
  accentViolet: '#7C5CFF',
  accentFill: '#3D7BFF1A',
  credit: '#855400',
  creditFill: '#FFBE3D3D',
  success: '#116B43',
  successFill: '#2FD98A2B',
  danger: '#B3301F',
  dangerFill: '#FF5A4A1F',
  destructive: '#C4321F',
  pinOnline: '#3D7BFF',
  pinOffline: '#69717F',
};

const CREDIT_BORDER_BASE = '#E5A52F';

export type Tone = 'accent' | 'credit' | 'success' | 'danger' | 'neutral';

/** The color of text and icons drawn in each tone. */
export const toneColorNames = {
  accent: 'accentText',
  credit: 'credit',
  success: 'success',
  danger: 'danger',
  neutral: 'textSecondary',
} as const satisfies Record<Tone, ColorName>;

type Tint = {backgroundColor: string; borderColor: string};

/** Adds an alpha channel (0 to 1) to a `#RRGGBB` color. */
export function withAlpha(hexColor: string, alpha: number): string {
  const alphaByte = Math.round(alpha * 255);
  return hexColor + alphaByte.toString(16).padStart(2, '0');
}

/** The translucent fill and outline of a `#RRGGBB` color. */
export function getTint(hexColor: string): Tint {
  return {
    backgroundColor: withAlpha(hexColor, 0.12),
    borderColor: withAlpha(hexColor, 0.3),
  };
}

export function getToneTint(colors: Colors, tone: Tone): Tint {
  // Text colors turn grey when diluted, so each fill has a brighter base.
  if (tone === 'accent') {
    return {
      backgroundColor: colors.accentFill,
      borderColor: withAlpha(colors.pinOnline, 0.34),
    };
  }
  if (tone === 'credit') {
    return {
      backgroundColor: colors.creditFill,
      borderColor: withAlpha(CREDIT_BORDER_BASE, 0.36),
    };
  }
  const tint = getTint(colors[toneColorNames[tone]]);
  return tone === 'neutral'
    ? tint
    : {...tint, backgroundColor: colors[`${tone}Fill`]};
}
