import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { OnsetCurve } from '../../analysis/sync';
import { colors, paneTints, radii } from '../../constants/theme';
import { updateSession } from '../../stores/sessions';
import { layout } from '../../styles/layout.styles';
import type { Pane } from '../../types/session';
import { MS_PER_POINT, OnsetRow, ROW_HEIGHT } from './OnsetRow';

/** During a drag, B's picture follows this often; the row itself follows every frame. */
const COMMIT_MS = 80;

interface Props {
  sessionId: string;
  offsetMs: number;
  onsets: Record<Pane, OnsetCurve> | null;
  clock: DerivedValue<number>;
}

/** Both clips' onsets on one time axis, under the playhead. Dragging moves B's row, and the offset. */
export function BeatStrip({ sessionId, offsetMs, onsets, clock }: Props): ReactNode {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const drag = useSharedValue<{ offsetMs: number; committedAt: number } | null>(null);
  const timeB = useDerivedValue(() => clock.get() + (drag.get()?.offsetMs ?? offsetMs));
  const commit = (ms: number) => updateSession(sessionId, { offsetMs: Math.round(ms) });

  const gesture = usePanGesture({
    minDistance: 2,
    onActivate: () => {
      'worklet';
      drag.set({ offsetMs, committedAt: 0 });
    },
    onUpdate: ({ changeX }) => {
      'worklet';
      const before = drag.get();
      if (!before) return;
      const moved = before.offsetMs - changeX * MS_PER_POINT;
      const due = Date.now() - before.committedAt > COMMIT_MS;
      drag.set({ offsetMs: moved, committedAt: due ? Date.now() : before.committedAt });
      if (due) scheduleOnRN(commit, moved);
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(commit, drag.get()?.offsetMs ?? offsetMs);
      drag.set(null);
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="beat-strip"
        accessible
        collapsable={false}
        role="img"
        aria-label={t('sync.strip')}
        style={styles.strip}
        onLayout={({ nativeEvent }) => setWidth(Math.round(nativeEvent.layout.width))}
      >
        {onsets && (
          <View style={[styles.rows, layout.untouchable]}>
            <OnsetRow
              up
              curve={onsets.A}
              time={clock}
              stripWidth={width}
              color={paneTints.A.bright}
            />
            <OnsetRow
              up={false}
              curve={onsets.B}
              time={timeB}
              stripWidth={width}
              color={paneTints.B.bright}
            />
          </View>
        )}
        <View style={[styles.playhead, layout.untouchable]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: 2 * ROW_HEIGHT + 1,
    borderRadius: radii.control,
    backgroundColor: colors.ground,
    overflow: 'hidden',
  },
  rows: { gap: 1 },
  playhead: {
    position: 'absolute',
    left: '50%',
    width: 2,
    height: '100%',
    marginLeft: -1,
    backgroundColor: colors.text,
  },
});
