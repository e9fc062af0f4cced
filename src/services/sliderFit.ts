import type { SliderProps } from '@react-native-community/slider';
import { Platform } from 'react-native';
import { TOUCH } from '../constants/theme';

/** More than a slider is wide, in points. Given no step, Android's has only 128 positions. */
const ANDROID_STEPS = 1000;
/** Android's slider keeps its own height, about 18 points, whatever its style says. */
const ANDROID_STRETCH = 2.5;

/** Makes an unseen platform slider over `range` as fine and as easy to hit as the one drawn on it. */
export function sliderFit(range: number): SliderProps {
  const style = { height: TOUCH };
  return Platform.select<SliderProps>({
    android: {
      step: range / ANDROID_STEPS,
      style: { ...style, transform: [{ scaleY: ANDROID_STRETCH }] },
    },
    // Only the thumb takes a drag, and it trails the drawn one during playback.
    ios: { thumbSize: TOUCH, style },
    default: { style },
  });
}
