import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { colors, tints, TOUCH } from '../../constants/theme';
import { useUiValue } from '../../hooks/useUiValue';
import { formatClock } from '../../locales/format';
import type { Playback, TimeRange } from '../../playback/types';
import { layout } from '../../styles/layout.styles';
import { AppText } from '../AppText';
import { LiveSlider } from './LiveSlider';
import { LiveText } from './LiveText';

interface Props {
  playback: Playback;
  durationMs: number;
  /** Where B has picture too, underlined in its colour. */
  overlap?: TimeRange | null;
  /** The loop's marks; either may be unset. */
  inMs: number | null;
  outMs: number | null;
}

/** The time, the scrubber with its marks, and the duration. */
export function Scrubber({ playback, durationMs, overlap, inMs, outMs }: Props): ReactNode {
  const { t } = useTranslation();
  const { clock, transport, playing } = playback;
  const dragging = useSharedValue(false);
  // iOS drags from the hidden thumb, so at rest that must lie exactly under the drawn one.
  const grainMs = playing ? 1000 : 1;
  const toldMs = useUiValue(
    useDerivedValue(() => (dragging.get() ? null : grainMs * Math.floor(clock.get() / grainMs))),
    0,
  );
  const time = useDerivedValue(() => formatClock(clock.get(), true));
  const at = (ms: number) => `${(100 * ms) / durationMs}%` as const;
  const span = (fromMs: number, toMs: number) => ({ left: at(fromMs), width: at(toMs - fromMs) });

  return (
    <View style={[layout.row, layout.fill]}>
      <LiveText
        testID="time-readout"
        text={time}
        width={formatClock(durationMs, true).length * 8 + 2}
        color={colors.time}
      />
      <LiveSlider
        label={t('player.position')}
        min={0}
        max={Math.round(durationMs)}
        live={clock}
        value={toldMs}
        valueText={formatClock(toldMs)}
        color={colors.accent}
        onStart={() => {
          dragging.set(true);
          transport.beginScrub();
        }}
        onSlide={transport.scrub}
        onSet={ms => {
          if (dragging.get()) transport.endScrub(ms);
          else transport.seek(ms);
          dragging.set(false);
        }}
      >
        {overlap && (
          <View testID="overlap-mark" style={[styles.overlap, span(overlap.inMs, overlap.outMs)]} />
        )}
        {inMs !== null && outMs !== null && (
          <View testID="loop-mark" style={[styles.band, styles.loop, span(inMs, outMs)]} />
        )}
        {[inMs, outMs].map(
          (ms, end) =>
            ms !== null && <View key={end} style={[styles.band, styles.mark, { left: at(ms) }]} />,
        )}
      </LiveSlider>
      <AppText variant="note" tabular color={colors.soft} allowFontScaling={false}>
        {formatClock(durationMs)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  overlap: {
    position: 'absolute',
    top: TOUCH / 2 + 5,
    height: 3,
    borderRadius: 2,
    backgroundColor: tints.learn.bright,
  },
  band: { position: 'absolute', top: TOUCH / 2 - 11, height: 22 },
  loop: { backgroundColor: `${colors.time}38` },
  mark: { width: 3, marginLeft: -1.5, borderRadius: 2, backgroundColor: colors.time },
});
