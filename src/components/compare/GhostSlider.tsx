import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { clamp } from '../../analysis/geometry';
import { GHOST_OPACITY } from '../../constants/limits';
import { paneTints, spacing, tints } from '../../constants/theme';
import { updateSession } from '../../stores/sessions';
import { bars } from '../../styles/PlayerBars.styles';
import type { Session } from '../../types/session';
import { AppText } from '../AppText';
import { LiveSlider } from '../player/LiveSlider';

const { min, max } = GHOST_OPACITY;

interface Props {
  session: Session;
  /** The picture follows this while the finger is down. */
  opacity: SharedValue<number>;
}

/** How much of B shows over A. */
export function GhostSlider({ session, opacity }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[bars.strip, styles.bar]}>
      <AppText variant="control" color={paneTints.A.text}>
        A
      </AppText>
      <LiveSlider
        label={t('compare.ghostOpacity')}
        min={min}
        max={max}
        live={opacity}
        value={session.ghostOpacity}
        valueText={`${Math.round(100 * session.ghostOpacity)}%`}
        color={tints.pro.bright}
        onSlide={value => opacity.set(value)}
        // Phones' sliders work in single precision, which lands just outside the range.
        onSet={value => updateSession(session.id, { ghostOpacity: clamp(value, min, max) })}
      />
      <AppText variant="control" color={paneTints.B.text}>
        B
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0.6, gap: spacing.tight, paddingHorizontal: 14 },
});
