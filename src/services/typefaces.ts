import type { TextStyle } from 'react-native';

/** A phone draws Chinese in the weight of the bundled font, and a stated weight would lose it on Android. */
export function typeface(fontFamily: string, _fontWeight: TextStyle['fontWeight']): TextStyle {
  return { fontFamily };
}

export function declareLanguage(_language: string): void {}
