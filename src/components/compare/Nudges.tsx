import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { COARSE_NUDGE_MS } from '../../constants/limits';
import { colors, radii, tints, TOUCH } from '../../constants/theme';
import { formatOffset } from '../../locales/format';
import { frameMs } from '../../playback/timeline';
import { hapticTick } from '../../services/notify';
import { updateSession } from '../../stores/sessions';
import { layout } from '../../styles/layout.styles';
import { AppText } from '../AppText';
import { useHoldToRepeat } from '../player/useHoldToRepeat';
import { Touch } from '../Touch';

export function nudge(sessionId: string, byMs: number): void {
  hapticTick();
  updateSession(sessionId, ({ offsetMs }) => ({ offsetMs: offsetMs + byMs }));
}

interface NudgeProps {
  amount: string;
  unit: string;
  onNudge(): void;
}

function Nudge({ amount, unit, onNudge }: NudgeProps): ReactNode {
  return (
    <Touch
      label={`${amount} ${unit}`}
      style={[layout.centre, styles.nudge]}
      {...useHoldToRepeat(onNudge)}
    >
      <AppText variant="control">{amount}</AppText>
      <AppText variant="caption" color={colors.soft} style={styles.unit}>
        {unit}
      </AppText>
    </Touch>
  );
}

interface Props {
  sessionId: string;
  offsetMs: number;
  fpsB: number;
  style?: StyleProp<ViewStyle>;
}

/** The offset readout, between the nudges that move it. */
export function Nudges({ sessionId, offsetMs, fpsB, style }: Props): ReactNode {
  const { t } = useTranslation();
  const button = (sign: 1 | -1, unit: 'frame' | 'ms') => (
    <Nudge
      amount={`${sign < 0 ? '−' : '+'}${unit === 'ms' ? COARSE_NUDGE_MS : 1}`}
      unit={t(`compare.units.${unit}`)}
      onNudge={() => nudge(sessionId, sign * (unit === 'ms' ? COARSE_NUDGE_MS : frameMs(fpsB)))}
    />
  );
  return (
    <View role="group" aria-label={t('compare.offset')} style={[layout.row, style]}>
      {button(-1, 'ms')}
      {button(-1, 'frame')}
      <View style={styles.readout}>
        <AppText
          testID="offset-readout"
          aria-live="polite"
          variant="control"
          tabular
          centred
          color={colors.time}
        >
          {formatOffset(offsetMs)}
        </AppText>
      </View>
      {button(1, 'frame')}
      {button(1, 'ms')}
    </View>
  );
}

const styles = StyleSheet.create({
  nudge: { flexGrow: 1, minWidth: TOUCH, height: TOUCH },
  unit: { marginTop: -2 },
  readout: {
    minWidth: 98,
    paddingVertical: 7,
    paddingHorizontal: 8,
    borderRadius: radii.value,
    backgroundColor: tints.time.card,
  },
});
