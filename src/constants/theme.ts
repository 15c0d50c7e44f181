import type { TextStyle } from 'react-native';
import type { DeviceFamily } from './deviceFamilies';

export const lightColors = {
  background: '#F3F5FA',
  card: '#FFFFFF',
  border: '#E2E8F0',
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
  rowTitle: { fontFamily: 'Figtree-Bold', fontSize: 15, lineHeight: 22 },
  body: { fontFamily: 'Figtree-Medium', fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: 'Figtree-Medium', fontSize: 13, lineHeight: 18 },
  label: { fontFamily: 'Figtree-Bold', fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
