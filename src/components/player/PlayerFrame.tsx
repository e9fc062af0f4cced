import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants/theme';
import type { Rect } from '../../types/geometry';
import { AppText } from '../AppText';
import { Fading } from './Fading';

const MARGIN = spacing.tight;
const MAX_BAR_WIDTH = 980;
/** From this width on, a bar's rows share lines. */
const WIDE_BARS = 640;

export function useWideBars(): boolean {
  const { left, right } = useSafeAreaInsets();
  return useWindowDimensions().width - left - right >= WIDE_BARS;
}

interface Props {
  /** Read out by screen readers. */
  title: string;
  controlsVisible: boolean;
  top: ReactNode;
  bottom: ReactNode;
  /** Draws the videos in `stage`: what the bars leave of the safe area, in window points. */
  children(stage: Rect): ReactNode;
  /** Menus and the like, over everything. */
  overlay?: ReactNode;
}

/** A player's bars, and the stage between them, which grows to the whole screen when they hide. */
export function PlayerFrame({
  title,
  controlsVisible,
  top,
  bottom,
  children,
  overlay,
}: Props): ReactNode {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const [topHeight, setTopHeight] = useState(0);
  const [bottomHeight, setBottomHeight] = useState(0);

  const margin = controlsVisible ? MARGIN : 0;
  const above = insets.top + (controlsVisible ? topHeight + 2 * MARGIN : 0);
  const below = insets.bottom + (controlsVisible ? bottomHeight + 2 * MARGIN : 0);
  const safeWidth = width - insets.left - insets.right;
  const stage = {
    x: insets.left + margin,
    y: above,
    w: safeWidth - 2 * margin,
    h: Math.max(2 * MARGIN, height - above - below),
  };
  const barWidth = Math.min(MAX_BAR_WIDTH, safeWidth - 2 * MARGIN);
  const bar = [styles.bar, { left: insets.left + (safeWidth - barWidth) / 2, width: barWidth }];

  return (
    <View role="main" style={styles.ground}>
      {focused && !controlsVisible && <StatusBar hidden style="light" />}
      <AppText role="heading" variant="title" style={styles.spoken}>
        {title}
      </AppText>
      <Fading
        visible={controlsVisible}
        slide={-24}
        style={[bar, { top: insets.top + MARGIN }]}
        onLayout={({ nativeEvent }) => setTopHeight(known => nativeEvent.layout.height || known)}
      >
        {top}
      </Fading>
      {children(stage)}
      <Fading
        visible={controlsVisible}
        slide={24}
        style={[bar, { bottom: insets.bottom + MARGIN }]}
        onLayout={({ nativeEvent }) => setBottomHeight(known => nativeEvent.layout.height || known)}
      >
        {bottom}
      </Fading>
      {overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.ground, overflow: 'hidden', userSelect: 'none' },
  bar: { position: 'absolute', zIndex: 1, gap: MARGIN },
  spoken: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
