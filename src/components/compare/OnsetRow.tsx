import { useMemo, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { OnsetCurve } from '../../analysis/sync';
import { useUiValue } from '../../hooks/useUiValue';

export const ROW_HEIGHT = 22;
export const MS_PER_POINT = 16;
/** The drawing reaches this far beyond the strip's edges, and is redrawn after scrolling as far. */
const PAGE_POINTS = 250;
const BAR_POINTS = 2;

/** One bar for the strongest onset in each `BAR_POINTS`, from the strip's middle line. */
function barsPath({ stepMs, strength }: OnsetCurve, fromPoint: number, width: number, up: boolean) {
  let path = '';
  for (let x = Math.max(0, -fromPoint); x < width; x += BAR_POINTS) {
    const first = Math.floor(((fromPoint + x) * MS_PER_POINT) / stepMs);
    const last = Math.floor(((fromPoint + x + BAR_POINTS) * MS_PER_POINT) / stepMs);
    if (first >= strength.length) break;
    const peak = Math.max(...strength.subarray(first, Math.max(first + 1, last)));
    const height = Math.round(1 + peak * (ROW_HEIGHT - 2));
    path += `M${x} ${up ? ROW_HEIGHT : 0}v${up ? -height : height}`;
  }
  return path;
}

interface Props {
  curve: OnsetCurve;
  /** The clip's time that lies in the middle of the strip. */
  time: DerivedValue<number>;
  stripWidth: number;
  color: string;
  /** The bars grow upwards. */
  up: boolean;
}

/** A clip's onsets, scrolling on the UI thread. */
export function OnsetRow({ curve, time, stripWidth, color, up }: Props): ReactNode {
  const page = useUiValue(
    useDerivedValue(() => Math.round(time.get() / MS_PER_POINT / PAGE_POINTS)),
    0,
  );
  const reach = BAR_POINTS * Math.ceil((stripWidth / 2 + PAGE_POINTS) / BAR_POINTS);
  const fromPoint = page * PAGE_POINTS - reach;
  const path = useMemo(
    () => barsPath(curve, fromPoint, 2 * reach, up),
    [curve, fromPoint, reach, up],
  );
  const scrolled = useAnimatedStyle(() => ({
    transform: [{ translateX: stripWidth / 2 - time.get() / MS_PER_POINT }],
  }));
  return (
    <Animated.View style={[{ height: ROW_HEIGHT }, scrolled]}>
      <Svg width={2 * reach} height={ROW_HEIGHT} style={{ position: 'absolute', left: fromPoint }}>
        <Path d={path} stroke={color} strokeWidth={1.5} />
      </Svg>
    </Animated.View>
  );
}
