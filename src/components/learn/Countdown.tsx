import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors } from '../../constants/theme';
import { hapticTick } from '../../services/notify';
import { layout } from '../../styles/layout.styles';
import { AppText } from '../AppText';

/** The number's size as a share of the screen's shorter side: it is read from across a room. */
const NUMBER_SHARE = 0.62;

export function Countdown({ secondsLeft }: { secondsLeft: number }): ReactNode {
  const { width, height } = useWindowDimensions();
  const fontSize = Math.min(width, height) * NUMBER_SHARE;
  useEffect(hapticTick, [secondsLeft]);

  return (
    <View style={[StyleSheet.absoluteFill, layout.centre, layout.untouchable]}>
      <View style={[layout.centre, styles.disc, { width: fontSize * 1.3, height: fontSize * 1.3 }]}>
        <AppText
          role="timer"
          aria-live="assertive"
          variant="title"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.21, letterSpacing: -fontSize * 0.04 }}
        >
          {secondsLeft}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ disc: { borderRadius: '50%', backgroundColor: colors.scrim } });
