import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { anchoredView, framingOfView, WHOLE_FRAMING } from '../../analysis/framing/manualView';
import { paneToFrame, zoomOf } from '../../analysis/framing/view';
import { clamp } from '../../analysis/geometry';
import { DANCER_SHARE, PRO_MAX_ZOOM } from '../../constants/limits';
import { colors, radii, spacing } from '../../constants/theme';
import type { Playback } from '../../playback/types';
import { useWheelZoom } from '../../services/desktopInput';
import { layout } from '../../styles/layout.styles';
import type { Point, Rect } from '../../types/geometry';
import type { Pane } from '../../types/session';
import { Fading } from './Fading';
import { useEased } from './motion';
import { PanePicture } from './PanePicture';
import { ProHint } from './ProHint';
import { usePaneGesture, type PaneHandling } from './usePaneGesture';
import { usePaneView } from './usePaneView';
import type { PaneFraming } from './usePaneFraming';
import { ZoomControl } from './ZoomControl';

const HINT_MS = 2500;

interface Props extends PaneFraming, Omit<PaneHandling, keyof PaneFraming | 'onZoomLimit'> {
  pane: Pane;
  player: Playback['playerA'];
  /** Its place in the window. It eases to a new one. */
  frame: Rect;
  controlsVisible: boolean;
  /** Whether its letter is shown. */
  named?: boolean;
  /** Ghost's upper layer: it has no ground, and its picture has this opacity. */
  opacity?: DerivedValue<number>;
  /** Ghost's lower layer: its controls make way for the upper one's. */
  covered?: boolean;
  /** Drawn on the picture, whether or not the controls show. */
  marks?(view: DerivedValue<Rect>): ReactNode;
  /** Badges along the bottom edge. */
  status?: ReactNode;
}

/** One video in its pane, with everything that zooms it. */
export function VideoPane(props: Props): ReactNode {
  const { pane, frame, limits, still, steering, fixed, controlsVisible, onFraming } = props;
  const { t } = useTranslation();
  const surface = useRef<ComponentRef<typeof View>>(null);
  const [atLimit, setAtLimit] = useState(false);
  useEffect(() => {
    if (!atLimit) return;
    const timer = setTimeout(() => setAtLimit(false), HINT_MS);
    return () => clearTimeout(timer);
  }, [atLimit]);
  const onZoomLimit = () => setAtLimit(limits.maxZoom < PRO_MAX_ZOOM);

  const paneView = usePaneView(still, steering, limits);
  const gesture = usePaneGesture(paneView, { ...props, onZoomLimit });
  const share = steering?.share ?? null;
  const zoom = zoomOf(still, limits.video, limits.pane);
  const zoomBy = (factor: number, at: Point = { x: frame.w / 2, y: frame.h / 2 }) => {
    if (fixed) return;
    if (share !== null) {
      return steering?.onShare(clamp(share * factor, DANCER_SHARE.min, DANCER_SHARE.max));
    }
    const anchor = paneToFrame(at, still, limits.pane, limits.mirrored);
    const allowed = clamp(zoom * factor, 1, limits.maxZoom);
    onFraming(framingOfView(anchoredView(anchor, at, allowed, limits), limits));
    if (zoom * factor > limits.maxZoom) onZoomLimit();
  };
  useWheelZoom(surface, zoomBy);

  const left = useEased(frame.x);
  const top = useEased(frame.y);
  const width = useEased(frame.w);
  const height = useEased(frame.h);
  const corner = useEased(controlsVisible ? radii.row : 0);
  const placed = useAnimatedStyle(() => ({
    left: left.get(),
    top: top.get(),
    width: width.get(),
    height: height.get(),
    borderRadius: corner.get(),
  }));
  const manual = !fixed && share === null;
  const ground = { backgroundColor: props.opacity || !controlsVisible ? undefined : colors.pane };

  return (
    <Animated.View testID={`pane-${pane}`} style={[styles.pane, ground, placed]}>
      <PanePicture
        pane={pane}
        player={props.player}
        video={limits.video}
        view={paneView.view}
        paneHeight={height}
        mirrored={limits.mirrored}
        opacity={props.opacity}
      />
      {props.marks?.(paneView.view)}
      <View ref={surface} style={StyleSheet.absoluteFill}>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            collapsable={false}
            role="img"
            aria-busy={props.cropping}
            aria-label={t('player.picture', { pane })}
            accessibilityActions={[{ name: 'activate', label: t('player.toggleControls') }]}
            onAccessibilityAction={props.onTap}
            style={layout.fill}
          />
        </GestureDetector>
      </View>
      <Fading visible={controlsVisible && !props.covered} style={styles.controls}>
        <ZoomControl
          pane={pane}
          named={!!props.named}
          view={paneView.view}
          still={still}
          limits={limits}
          steering={steering}
          zoomBy={zoomBy}
          onSmartCrop={manual && props.byHand ? () => onFraming(null) : undefined}
          onWholeFrame={manual && zoom > 1.01 ? () => onFraming(WHOLE_FRAMING) : undefined}
        />
        <View style={[styles.status, layout.passThrough]}>
          {atLimit && (
            <ProHint feature="zoom" text={t('player.zoomLimit', { zoom: PRO_MAX_ZOOM })} />
          )}
          {props.status}
        </View>
      </Fading>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pane: { position: 'absolute', overflow: 'hidden' },
  controls: { ...StyleSheet.absoluteFill, justifyContent: 'space-between', paddingHorizontal: 8 },
  status: { alignItems: 'center', gap: spacing.tight, paddingBottom: 8 },
});
