import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { centreOf } from '../../analysis/geometry';
import type { Playback } from '../../playback/types';
import { VideoSurface } from '../../playback/VideoSurface';
import type { Rect } from '../../types/geometry';
import type { VideoShape } from '../../types/media';
import type { Pane } from '../../types/session';

/** The video is laid out once at this long side, in points, and then only transformed. */
const LAYOUT_SIDE = 720;

interface Props {
  pane: Pane;
  player: Playback['playerA'];
  video: VideoShape;
  view: DerivedValue<Rect>;
  paneHeight: DerivedValue<number>;
  mirrored: boolean;
  opacity?: DerivedValue<number>;
}

/** Shows `view` of the video in the middle of its parent, at one scale both ways. */
export function PanePicture(props: Props): ReactNode {
  const { pane, player, video, view, paneHeight, mirrored, opacity } = props;
  const fit = LAYOUT_SIDE / Math.max(video.width, video.height);
  const width = video.width * fit;
  const height = video.height * fit;
  const placed = useAnimatedStyle(() => {
    const centre = centreOf(view.get());
    const scaleY = paneHeight.get() / (view.get().h * height);
    const scaleX = mirrored ? -scaleY : scaleY;
    return {
      opacity: opacity?.get() ?? 1,
      transform: [
        { translateX: (0.5 - centre.x) * width * scaleX },
        { translateY: (0.5 - centre.y) * height * scaleY },
        { scaleX },
        { scaleY },
      ],
    };
  });
  const centred = { width, height, marginLeft: -width / 2, marginTop: -height / 2 };

  return (
    <Animated.View style={[styles.picture, centred, placed]}>
      <VideoSurface player={player} testID={`video-${pane}`} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'none' },
});
