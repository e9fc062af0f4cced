import { VideoView, type VideoPlayer } from 'expo-video';
import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { attachView } from './driver';

interface Props {
  player: VideoPlayer;
  testID?: string;
}

/** A player's picture, stretched over its parent, which must have the video's upright shape. */
export const VideoSurface = memo(function VideoSurface({ player, testID }: Props) {
  const view = useRef<VideoView>(null);
  useEffect(() => attachView(player, view.current?.nativeRef?.current), [player]);

  return (
    <View style={styles.surface} testID={testID}>
      <VideoView
        ref={view}
        player={player}
        style={styles.video}
        contentFit="fill"
        // Android's default surface ignores clipping, opacity and transforms.
        surfaceType="textureView"
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        playsInline
      />
    </View>
  );
});

const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  video: { width: '100%', height: '100%' },
});
