export const colors = {
  background: '#000000',
  card: '#1C1C1E',
  control: '#3A3A3C',
  separator: '#2C2C2E',
  /** Fill and outline of a translucent control, on any background. */
  glass: 'rgba(255, 255, 255, 0.11)',
  glassBorder: 'rgba(255, 255, 255, 0.14)',
  backdrop: 'rgba(0, 0, 0, 0.66)',
  text: '#FFFFFF',
  secondaryText: '#98989F',
  secondaryTextOnTint: '#B4B4BA',
  disabledText: '#6C6C70',
  textOnAccent: '#000000',
  accent: '#9DEC2C',
  accentCard: '#141F05',
  destructive: '#FF6259',
  destructiveCard: '#3B0D0A',
  warning: '#FF9F0A',
  warningCard: '#2E1D03',
  elapsedTime: '#FFD60A',
  trackCount: '#00B7FE',
  watch: '#BF83F2',
} as const;

export const spacing = {
  /** From the edge of the screen to a card. */
  cardInset: 13,
  /** From the edge of the screen to text outside a card. */
  textInset: 20,
  cardGap: 10,
  cardPadding: 18,
} as const;

export const radii = {
  card: 26,
  sessionCard: 32,
  floatingPanel: 38,
  controlPanel: 44,
  full: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  iconButton: 46,
  button: 52,
  transportButton: 68,
  playButton: 88,
} as const;

export const durationsMs = { press: 90, transition: 240, tint: 600 } as const;

export const typography = {
  display: { fontSize: 56, fontWeight: '700', letterSpacing: -1.5 },
  largeTitle: { fontSize: 34, fontWeight: '700', letterSpacing: -0.9 },
  number: { fontSize: 30, fontWeight: '700', letterSpacing: -0.8 },
  title: { fontSize: 24, fontWeight: '700', letterSpacing: -0.4 },
  section: { fontSize: 20, fontWeight: '700', letterSpacing: -0.3 },
  cardTitle: { fontSize: 18, fontWeight: '600', letterSpacing: -0.2 },
  headline: { fontSize: 17, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 17, fontWeight: '400', letterSpacing: -0.2 },
  label: { fontSize: 16, fontWeight: '600', letterSpacing: -0.2 },
  callout: { fontSize: 15, fontWeight: '400', letterSpacing: -0.1 },
  secondary: { fontSize: 14, fontWeight: '400', letterSpacing: 0 },
  caption: { fontSize: 12, fontWeight: '400', letterSpacing: 0 },
} as const;

/** Adds an alpha channel to a `#RRGGBB` color. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}
