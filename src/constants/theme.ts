import type { TextStyle } from 'react-native';
import type { DeviceFamily } from './deviceFamilies';

export const lightColors = {
  background: '#F3F5FA',
  card: '#FFFFFF',
  border: '#E2E8F0',
  /** Has a contrast of 3 to `card`, since only the outline shows a text field. */
  fieldBorder: '#8592A8',
  text: '#0F172A',
  textMuted: '#566277',
  primary: '#152D5E',
  accent: '#1D4ED8',
  accentTint: '#EAF1FF',
  success: '#047857',
  successTint: '#E3F8EE',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE9E9',
  neutralTint: '#EDF0F6',
};

export type ThemeColors = typeof lightColors;

export const darkColors: ThemeColors = {
  background: '#0B1320',
  card: '#1A2438',
  border: '#2E3B52',
  fieldBorder: '#66758F',
  text: '#F8FAFC',
  textMuted: '#A3B1C6',
  primary: '#2563EB',
  accent: '#7DB4FF',
  accentTint: '#1B3157',
  success: '#4ADE9B',
  successTint: '#12362F',
  warning: '#FBBF24',
  warningTint: '#3A2E12',
  danger: '#FCA5A5',
  dangerTint: '#441C22',
  neutralTint: '#26324A',
};

export const gradients: Record<DeviceFamily | 'disconnected', readonly [string, string]> = {
  announcer500: ['#184BE1', '#061D6E'],
  announcer1000: ['#1E3A8A', '#0F172A'],
  radar400: ['#0E6490', '#0A2A55'],
  disconnected: ['#475569', '#1E293B'],
};

export const typography = {
  title: { fontFamily: 'Figtree-ExtraBold', fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: 'Figtree-Bold', fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: 'Figtree-Bold', fontSize: 17, lineHeight: 22 },
  rowTitle: { fontFamily: 'Figtree-Bold', fontSize: 15, lineHeight: 22 },
  body: { fontFamily: 'Figtree-Medium', fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: 'Figtree-Medium', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'Figtree-SemiBold', fontSize: 13, lineHeight: 18 },
  label: { fontFamily: 'Figtree-Bold', fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const MAX_FONT_SCALE = 2;

/** Colours that are the same in both themes. */
export const fixedColors = {
  white: '#FFFFFF',
  black: '#000000',
  onHeroMuted: '#D5E0F5',
  onHeroAccent: '#7DD3FC',
  onHeroTint: 'rgba(255, 255, 255, 0.16)',
  onHeroSuccess: '#4ADE9B',
  doNotFly: '#B91C1C',
  progress: '#2F6FEF',
  scrim: 'rgba(2, 6, 23, 0.6)',
};

export const artworkColors = { window: '#123A9E', stripe: '#60A5FA' };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { control: 12, card: 16, hero: 20, round: 999 };

export const sizes = { touchTarget: 44, button: 52, maxContentWidth: 720 };

/** From this window width, cards are laid out as a grid. */
export const WIDE_LAYOUT_MIN_WIDTH = 680;

export const MOTION_DURATION_MS = 200;

export const CARD_SHADOW = '0 2px 8px rgba(15, 23, 42, 0.05)';

/** Red, amber and green mean status only, and always come with an icon or a word. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { text: keyof ThemeColors; tint: keyof ThemeColors }> = {
  neutral: { text: 'textMuted', tint: 'neutralTint' },
  accent: { text: 'accent', tint: 'accentTint' },
  success: { text: 'success', tint: 'successTint' },
  warning: { text: 'warning', tint: 'warningTint' },
  danger: { text: 'danger', tint: 'dangerTint' },
};
