import Slider from '@react-native-community/slider';
import { useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { clamp } from '../../analysis/geometry';
import { colors, TOUCH } from '../../constants/theme';
import { sliderFit } from '../../services/sliderFit';
import { arrowKeys } from './arrowKeys';

const THUMB = 18;

interface Props {
  label: string;
  min: number;
  max: number;
  /** What is drawn, every frame. */
  live: DerivedValue<number>;
  /** What the hidden slider and screen readers are told; it may lag behind. */
  value: number;
  valueText: string;
  color: string;
  onStart?(): void;
  onSlide(value: number): void;
  /** A drag ended, or a key or a screen reader moved it. */
  onSet(value: number): void;
  /** Marks under the thumb, laid out over the track's length. */
  children?: ReactNode;
}

/** The platform's slider takes the touches, under a track that the UI thread draws. */
export function LiveSlider(props: Props): ReactNode {
  const { label, min, max, live, value, valueText, color, onStart, onSlide, onSet } = props;
  /** Where a finger holds it. */
  const held = useRef<number>(null);
  const letGo = useEffectEvent(() => held.current !== null && onSet(held.current));
  // A slider that leaves the screen under a finger never reports the end of its drag.
  useLayoutEffect(() => () => void letGo(), []);
  const slid = useAnimatedStyle(() => ({
    transform: [{ translateX: `${100 * clamp((live.get() - min) / (max - min), 0, 1)}%` as const }],
  }));
  const stepBy = (direction: number) =>
    onSet(clamp(value + (direction * (max - min)) / 16, min, max));

  return (
    <View style={styles.slider}>
      <View style={styles.lane}>
        <View style={styles.track}>
          <Animated.View style={[styles.filled, { backgroundColor: color }, slid]} />
        </View>
        {props.children}
        <Animated.View style={[StyleSheet.absoluteFill, slid]}>
          <View style={styles.thumb} />
        </Animated.View>
      </View>
      <View style={styles.input}>
        <Slider
          tapToSeek
          accessibilityLabel={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={valueText}
          {...arrowKeys(stepBy)}
          minimumValue={min}
          maximumValue={max}
          value={value}
          {...sliderFit(max - min)}
          onSlidingStart={at => {
            held.current = at;
            onStart?.();
          }}
          onValueChange={moved => {
            if (held.current === null) return onSet(moved);
            held.current = moved;
            onSlide(moved);
          }}
          onSlidingComplete={moved => {
            held.current = null;
            onSet(moved);
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: TOUCH, overflow: 'hidden' },
  lane: { flex: 1, justifyContent: 'center', marginHorizontal: 10, pointerEvents: 'none' },
  track: { height: 5, borderRadius: 3, backgroundColor: colors.line, overflow: 'hidden' },
  filled: { position: 'absolute', left: '-100%', width: '100%', height: '100%' },
  thumb: {
    top: (TOUCH - THUMB) / 2,
    left: -THUMB / 2,
    width: THUMB,
    height: THUMB,
    borderRadius: THUMB / 2,
    backgroundColor: colors.text,
  },
  // iOS gives no touches to a view under 0.01.
  input: { ...StyleSheet.absoluteFill, opacity: 0.011 },
});
