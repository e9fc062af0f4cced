import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, TOUCH } from '../constants/theme';
import { hapticTick } from '../services/notify';
import { layout } from '../styles/layout.styles';
import { AppText } from './AppText';
import { Touch } from './Touch';

interface Props<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly { value: Value; label: string }[];
  selected: Value;
  onSelect(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

/** A row of chips of which one is lit. */
export function Segmented<Value>({
  label,
  options,
  selected,
  onSelect,
  style,
}: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={[layout.row, style]}>
      {options.map(option => {
        const lit = option.value === selected;
        return (
          <Touch
            key={option.label}
            role="radio"
            aria-checked={lit}
            label={option.label}
            style={styles.target}
            onPress={() => {
              hapticTick();
              onSelect(option.value);
            }}
          >
            <View style={[layout.centre, styles.chip, lit && styles.lit]}>
              <AppText
                variant="control"
                tabular
                numberOfLines={1}
                color={lit ? colors.onAccent : colors.soft}
              >
                {option.label}
              </AppText>
            </View>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, minWidth: TOUCH, height: TOUCH, paddingVertical: 5 },
  chip: { flex: 1, paddingHorizontal: 4, borderRadius: radii.round },
  lit: { backgroundColor: colors.accent },
});
