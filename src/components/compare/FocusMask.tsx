import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { WHOLE_FRAME } from '../../analysis/geometry';
import { focusCrops } from '../../analysis/tracks/focusCrop';
import { boxAt } from '../../analysis/tracks/playhead';
import { colors } from '../../constants/theme';
import type { Rect } from '../../types/geometry';
import type { Pane } from '../../types/session';
import { useEased } from '../player/motion';
import { placeBox } from './placeBox';
import type { PaneTrackView } from './usePaneTrack';

/** More than any pane's longer side, in points. */
const FAR = 3000;

interface Props {
  pane: Pane;
  track: PaneTrackView;
  clock: DerivedValue<number>;
  view: DerivedValue<Rect>;
}

/** Blacks out all but the dancer's crop, which a pane of another shape would show more than. */
export function FocusMask({ pane, track, clock, view }: Props): ReactNode {
  const { frames, range } = track;
  const crops = useMemo(() => focusCrops(frames, range.fromMs, range.toMs), [frames, range]);
  const strength = useEased(track.standing === 'following' ? 1 : 0);
  const placed = useAnimatedStyle(() => ({
    ...placeBox(boxAt(crops, clock.get()) ?? WHOLE_FRAME, view.get(), false),
    opacity: strength.get(),
  }));
  return (
    <Animated.View testID={`focus-crop-${pane}`} style={[styles.opening, placed]}>
      <View style={[styles.curtain, styles.beside, { right: '100%' }]} />
      <View style={[styles.curtain, styles.beside, { left: '100%' }]} />
      <View style={[styles.curtain, styles.across, { bottom: '100%' }]} />
      <View style={[styles.curtain, styles.across, { top: '100%' }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  opening: { position: 'absolute', pointerEvents: 'none' },
  curtain: { position: 'absolute', backgroundColor: colors.ground },
  beside: { top: -FAR, bottom: -FAR, width: FAR },
  // They run a little under the others, so that no seam of picture shows.
  across: { left: -2, right: -2, height: FAR },
});
