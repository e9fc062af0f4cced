import { useEffect, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { readThumbnail } from '../../services/database/videos';
import type { VideoRef } from '../../types/media';

/** Loads when its row scrolls into view, so that a long list opens as fast as a short one. */
export function Thumbnail({ video }: { video: VideoRef }): ReactNode {
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    readThumbnail(video.assetId).then(setUri, () => setUri(null));
  }, [video]);
  return (
    <View aria-hidden style={styles.frame}>
      {uri && <Image source={{ uri }} alt="" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, backgroundColor: colors.raised } });
