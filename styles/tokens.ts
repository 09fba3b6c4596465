export const lightColors = {
  page: '#f8fafc',
  card: '#ffffff',
  sunken: '#eef2f7',
  hairline: '#e5e7eb',
  outline: '#8591a3',
  text: '#111827',
  muted: '#5f6775',
  action: '#003470',
  onAction: '#ffffff',
  chip: '#dbeafe',
  onChip: '#1e3a8a',
  accent: '#0f766e',
  rise: '#15733a',
  fall: '#b91c1c',
  danger: '#b91c1c',
  notice: '#fef3c7',
  onNotice: '#78350f',
  inverse: '#1e293b',
  onInverse: '#f8fafc',
  scrim: 'rgba(15, 23, 42, 0.5)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  page: '#0b1220',
  card: '#141d2e',
  sunken: '#1e293b',
  hairline: '#28344a',
  outline: '#64748b',
  text: '#f1f5f9',
  muted: '#9fadc2',
  action: '#8fbcff',
  onAction: '#061a38',
  chip: '#1c3460',
  onChip: '#cfe1ff',
  accent: '#4fd1c0',
  rise: '#5fd68b',
  fall: '#fb9191',
  danger: '#fb9191',
  notice: '#43300b',
  onNotice: '#fde68a',
  inverse: '#e2e8f0',
  onInverse: '#0f172a',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;
export const radius = {sm: 5, md: 8, lg: 10, round: 999} as const;
export const TOUCH_TARGET = 44;
export const PRESSED_OPACITY = 0.6;

export const typeScale = {
  display: {fontSize: 24, lineHeight: 30, fontWeight: '700'},
  title: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  headline: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  body: {fontSize: 16, lineHeight: 22, fontWeight: '400'},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
  detail: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '500'},
} as const;
