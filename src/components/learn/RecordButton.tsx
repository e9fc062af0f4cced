import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, rim, spacing } from '../../constants/theme';
import type { FollowAlongControl } from '../../hooks/useFollowAlong';
import { formatClock } from '../../locales/format';
import { useSettings } from '../../stores/settings';
import { layout } from '../../styles/layout.styles';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touch } from '../Touch';

/** A tap this soon after the one before is the second half of a double tap. */
const DOUBLE_TAP_MS = 500;

/** Record, which becomes Cancel during the countdown and then Stop. */
export function RecordButton({ flow, state }: FollowAlongControl): ReactNode {
  const { t } = useTranslation();
  const countdownSec = useSettings(settings => settings.countdownSec);
  const [tappedAt, setTappedAt] = useState(0);
  const { phase } = state;
  const labels: Partial<Record<typeof phase, string>> = {
    countdown: t('common.cancel'),
    recording: t('learn.camera.stop'),
    saving: t('learn.camera.saving'),
  };
  const label = labels[phase] ?? t('learn.camera.record');
  const waiting = phase === 'opening' || phase === 'saving';
  const onPress = () => {
    if (Date.now() - tappedAt < DOUBLE_TAP_MS) return;
    setTappedAt(Date.now());
    if (phase === 'idle') void flow.start(countdownSec);
    else flow.stop();
  };

  return (
    <Touch label={label} disabled={waiting} style={[layout.row, styles.button]} onPress={onPress}>
      <View style={[layout.centre, styles.ring]}>
        {waiting && <ActivityIndicator aria-hidden color={colors.text} />}
        {phase === 'idle' && <View style={styles.dot} />}
        {phase === 'countdown' && <Icon name="x" />}
        {phase === 'recording' && <View style={styles.square} />}
      </View>
      <AppText variant="label">{label}</AppText>
      {phase === 'recording' && <Elapsed since={state.startedAt} />}
    </Touch>
  );
}

function Elapsed({ since }: { since: number }): ReactNode {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setSeconds(Math.round((Date.now() - since) / 1000)), 1000);
    return () => clearInterval(timer);
  }, [since]);
  return (
    <AppText variant="label" tabular color={colors.time}>
      {formatClock(seconds * 1000)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  button: {
    ...rim,
    height: 56,
    gap: spacing.gap,
    paddingLeft: 7,
    paddingRight: spacing.inset,
    borderRadius: radii.round,
    backgroundColor: colors.glass,
  },
  ring: { width: 42, height: 42, borderRadius: 21, borderWidth: 3, borderColor: colors.text },
  dot: { width: 30, height: 30, borderRadius: 15, backgroundColor: colors.record },
  square: { width: 18, height: 18, borderRadius: 4, backgroundColor: colors.record },
});
