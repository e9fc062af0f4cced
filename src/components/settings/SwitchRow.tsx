import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { hapticTick } from '../../services/notify';
import { Row } from '../Row';

interface Props extends Pick<
  ComponentProps<typeof Row>,
  'icon' | 'iconColor' | 'label' | 'detail'
> {
  on: boolean;
  onChange(on: boolean): void;
}

/** The whole row is the switch, so that it is one large target with one name. */
export function SwitchRow({ on, onChange, ...row }: Props): ReactNode {
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={on}
      onPress={() => {
        hapticTick();
        onChange(!on);
      }}
      trailing={
        <View style={[styles.track, on && styles.trackOn]}>
          <View style={[styles.thumb, on && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 51, padding: 3, borderRadius: radii.round, backgroundColor: colors.line },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 25, height: 25, borderRadius: radii.round, backgroundColor: colors.soft },
  thumbOn: { backgroundColor: colors.onAccent },
});
