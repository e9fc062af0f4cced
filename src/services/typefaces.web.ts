import type { TextStyle } from 'react-native';

/** The weight is for Chinese, which falls back to a system font. The page turns off false bold. */
export function typeface(fontFamily: string, fontWeight: TextStyle['fontWeight']): TextStyle {
  return { fontFamily: `${fontFamily}, system-ui, sans-serif`, fontWeight };
}

/** Picks the Simplified forms of characters, and the screen reader's voice. */
export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}
