import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { boxAt, framesAround } from '../../analysis/tracks/playhead';
import { colors, paneTints } from '../../constants/theme';
import type { Rect } from '../../types/geometry';
import type { Pane } from '../../types/session';
import { placeBox } from './placeBox';
import type { PaneTrackView } from './usePaneTrack';

/** Half of a flash. Three a second is the most that is safe. */
const FLASH_MS = 350;

interface Props {
  pane: Pane;
  track: PaneTrackView;
  clock: DerivedValue<number>;
  view: DerivedValue<Rect>;
  mirrored: boolean;
  /** The box being drawn, which takes the tracked one's place. */
  draft: DerivedValue<Rect | null>;
  /** Whether the tracked box shows. */
  shown: boolean;
}

export function TrackBox({ pane, track, clock, view, mirrored, draft, shown }: Props): ReactNode {
  const { frames, range, liveStanding } = track;
  const near = useMemo(() => framesAround(frames, range.fromMs, range.toMs), [frames, range]);
  const lost = track.standing === 'lost';
  const flash = useSharedValue(1);
  useEffect(() => {
    flash.set(1);
    if (lost) flash.set(withRepeat(withTiming(0.15, { duration: FLASH_MS }), -1, true));
  }, [flash, lost]);

  const color = paneTints[pane].bright;
  const placed = useAnimatedStyle(() => {
    const standing = liveStanding.get();
    const tMs = clock.get();
    const known =
      (standing === 'following' || standing === 'lost') && tMs >= range.fromMs && tMs <= range.toMs;
    const drawing = draft.get();
    const box = drawing ?? (shown && known ? boxAt(near, tMs) : null);
    if (!box) return { display: 'none' };
    const flashing = standing === 'lost' && !drawing;
    return {
      display: 'flex',
      ...placeBox(box, view.get(), mirrored),
      opacity: flashing ? flash.get() : 1,
      borderColor: flashing ? colors.record : color,
    };
  });
  return <Animated.View testID={`track-box-${pane}`} style={[styles.box, placed]} />;
}

const styles = StyleSheet.create({
  box: { position: 'absolute', borderWidth: 2, borderRadius: 8, pointerEvents: 'none' },
});
