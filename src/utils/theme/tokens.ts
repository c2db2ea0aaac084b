export const LIGHT = {
  background: '#F7F7FA',
  surface: '#FFFFFF',
  fill: '#EBEBF1',
  text: '#16161D',
  muted: '#5C5C6B',
  outline: '#82828F',
  accent: '#5B3DE0',
  onAccent: '#FFFFFF',
  exchange: '#0A6E5C',
  danger: '#BE2233',
};

export type Colors = typeof LIGHT;
export type Tone = keyof Colors;

export const DARK: Colors = {
  background: '#101015',
  surface: '#1A1A22',
  fill: '#272732',
  text: '#F2F2F6',
  muted: '#A5A5B5',
  outline: '#757585',
  accent: '#A896FF',
  onAccent: '#101015',
  exchange: '#4FD1B5',
  danger: '#FF8A94',
};

/** For what lies on top of a picture, in either scheme. */
export const ON_PICTURE = { scrim: 'rgba(16, 16, 21, 0.78)', text: '#FFFFFF' };

export const TYPE = {
  caption: { fontSize: 12, lineHeight: 16 },
  small: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 24 },
  heading: { fontSize: 20, lineHeight: 26 },
  title: { fontSize: 26, lineHeight: 32 },
};

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };
export const RADIUS = { cover: 8, sheet: 16, full: 999 };
export const TOUCH_TARGET = 48;
export const WIDTH = { wideFrom: 800, page: 1120, form: 640 };
export const COVER_RATIO = 3 / 4;
