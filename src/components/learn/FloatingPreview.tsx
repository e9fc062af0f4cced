import { useEffect, useMemo, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { PREVIEW_SHARE } from '../../constants/limits';
import { colors, radii, spacing, tints } from '../../constants/theme';
import type { FollowAlongControl } from '../../hooks/useFollowAlong';
import { useWheelZoom } from '../../services/desktopInput';
import { CameraPreview } from '../../services/recorder/CameraPreview';
import { isTakeUnderWay } from '../../services/recorder/followAlong';
import { PREVIEW_ASPECT, type PreviewShape } from '../../services/recorder/types';
import { layout } from '../../styles/layout.styles';
import type { Rect } from '../../types/geometry';
import { adjustable } from '../player/arrowKeys';
import { MOVE } from '../player/motion';
import {
  boxAt,
  placeOf,
  resizeBox,
  settleBox,
  type PreviewBounds,
  type PreviewPlace,
} from './previewBox';

/** At the right edge, just under the top bar. Each shape then keeps its own place. */
const FIRST_PLACES: Record<PreviewShape, PreviewPlace> = {
  portrait: { x: 1, y: 0.12, share: 0.28 },
  landscape: { x: 1, y: 0.21, share: 0.5 },
};
const KEY_STEP = 1.15;

function useBounds(shape: PreviewShape): PreviewBounds {
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return useMemo(() => {
    const margin = spacing.edge;
    const area = {
      x: left + margin,
      y: top + margin,
      w: width - left - right - 2 * margin,
      h: height - top - bottom - 2 * margin,
    };
    const { w, h } = PREVIEW_ASPECT[shape];
    return { area, shorterSide: Math.min(width, height), aspect: w / h };
  }, [width, height, top, right, bottom, left, shape]);
}

/** The front camera in a window that drags, pinches and settles inside the safe area. */
export function FloatingPreview({ flow, state }: FollowAlongControl): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const locked = isTakeUnderWay(state);
  const held: PreviewShape = width > height ? 'landscape' : 'portrait';
  const [shape, setShape] = useState(held);
  if (!locked && shape !== held) setShape(held);

  const bounds = useBounds(shape);
  const [places, setPlaces] = useState(FIRST_PLACES);
  const place = places[shape];
  const resting = useMemo(() => boxAt(place, bounds), [place, bounds]);
  const box = useSharedValue<Rect>(resting);
  useEffect(() => box.set(withTiming({ ...resting }, MOVE)), [box, resting]);

  const settle = (moved: Rect) =>
    setPlaces({ ...places, [shape]: placeOf(settleBox(moved, bounds), bounds) });
  const letGo = () => {
    'worklet';
    scheduleOnRN(settle, box.get());
  };
  const drag = usePanGesture({
    averageTouches: true,
    minDistance: 1,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { x, y, w, h } = box.get();
      box.set({ x: x + changeX, y: y + changeY, w, h });
    },
    onDeactivate: letGo,
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      box.set(resizeBox(box.get(), box.get().w * scaleChange, bounds));
    },
    onDeactivate: letGo,
  });
  const gesture = useSimultaneousGestures(drag, pinch);
  const resizeBy = (factor: number) => settle(resizeBox(resting, resting.w * factor, bounds));
  const surface = useRef<ComponentRef<typeof View>>(null);
  useWheelZoom(surface, resizeBy);

  const placed = useAnimatedStyle(() => {
    const { x, y, w, h } = box.get();
    return { left: x, top: y, width: w, height: h };
  });
  const borderColor = state.phase === 'recording' ? colors.record : tints.learn.bright;

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View testID="camera-preview" style={[styles.window, placed]}>
        <View style={[layout.fill, layout.untouchable]}>
          <CameraPreview
            shape={shape}
            locked={locked}
            onCamera={flow.setCamera}
            onError={flow.loseCamera}
          />
        </View>
        <View
          ref={surface}
          aria-label={t('learn.camera.preview')}
          style={[styles.rim, { borderColor }]}
          {...adjustable(direction => resizeBy(KEY_STEP ** direction), {
            min: 100 * PREVIEW_SHARE.min,
            max: 100 * PREVIEW_SHARE.max,
            now: 100 * place.share,
            text: `${Math.round(100 * place.share)}%`,
          })}
        />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: {
    position: 'absolute',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  rim: { ...StyleSheet.absoluteFill, borderWidth: 2, borderRadius: radii.control },
});
