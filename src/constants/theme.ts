import { StyleSheet, type TextStyle } from 'react-native';
import { typeface } from '../services/typefaces';

export const colors = {
  ground: '#000000',
  /** Behind a picture that does not fill its pane. */
  pane: '#0D0D0E',
  surface: '#1C1C1E',
  raised: '#2C2C2E',
  line: '#3A3A3C',
  text: '#FFFFFF',
  /** Keeps a contrast of 4.5 on the ground and on `surface`; on anything lighter use `soft`. */
  muted: '#8E8E93',
  soft: '#C7C7CC',
  accent: '#9DEC2C',
  onAccent: '#000000',
  time: '#FEE522',
  record: '#F9104E',
  danger: '#FF3B30',
  rim: 'rgba(255,255,255,0.18)',
  wash: 'rgba(255,255,255,0.1)',
  glass: 'rgba(28,28,30,0.82)',
  scrim: 'rgba(0,0,0,0.6)',
} as const;

/** A topic's bright colour, the same as readable text, and the near-black card of its hue. */
export interface Tint {
  bright: string;
  text: string;
  card: string;
}

export const tints = {
  compare: { bright: colors.accent, text: colors.accent, card: '#1A2E05' },
  learn: { bright: '#00B7FE', text: '#00B7FE', card: '#011E29' },
  time: { bright: colors.time, text: colors.time, card: '#2E2A06' },
  alert: { bright: colors.record, text: '#FF7A9C', card: '#370411' },
  pro: { bright: '#A358DF', text: '#CFA3F5', card: '#2A1B3D' },
} as const satisfies Record<string, Tint>;

export const paneTints = { A: tints.compare, B: tints.learn } as const;

export const radii = { card: 32, row: 24, control: 16, value: 12, round: 999 } as const;
export const spacing = { edge: 13, gap: 10, inset: 20, tight: 6 } as const;
/** The smallest side of anything that can be tapped. */
export const TOUCH = 44;
/** Pages keep to this width on a tablet. */
export const PAGE_WIDTH = 760;

export const rim = { borderWidth: StyleSheet.hairlineWidth, borderColor: colors.rim } as const;

export const fonts = { regular: 'Inter-Regular', semibold: 'Inter-SemiBold', bold: 'Inter-Bold' };

export const faces = {
  regular: typeface(fonts.regular, '400'),
  semibold: typeface(fonts.semibold, '600'),
  bold: typeface(fonts.bold, '700'),
};

export const typeScale = {
  title: { ...faces.bold, fontSize: 34, lineHeight: 41, letterSpacing: -0.6 },
  heading: { ...faces.bold, fontSize: 23, lineHeight: 29, letterSpacing: -0.3 },
  label: { ...faces.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { ...faces.regular, fontSize: 15, lineHeight: 21 },
  control: { ...faces.semibold, fontSize: 14, lineHeight: 19 },
  note: { ...faces.regular, fontSize: 13, lineHeight: 18 },
  caption: { ...faces.semibold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export const MOVE_MS = 320;
