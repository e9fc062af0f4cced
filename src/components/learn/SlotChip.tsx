import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, tints, TOUCH } from '../../constants/theme';
import { formatClock } from '../../locales/format';
import type { PracticeSlot } from '../../services/database/slots';
import { AppText } from '../AppText';
import { Touch } from '../Touch';

/** The keys that open a chip's dialog, for those who cannot hold it. */
const EDIT_KEYS = ['F2', 'Delete', 'Backspace'];

interface Props {
  slot: PracticeSlot;
  looping: boolean;
  onPress(): void;
  onEdit(): void;
}

export function SlotChip({ slot, looping, onPress, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const times = `${formatClock(slot.inMs)}–${formatClock(slot.outMs)}`;
  return (
    <Touch
      label={`${slot.name}, ${times}`}
      aria-pressed={looping}
      accessibilityState={{ selected: looping }}
      accessibilityHint={t('learn.slots.hint')}
      accessibilityActions={[{ name: 'longpress', label: t('learn.slots.edit') }]}
      style={[styles.chip, looping && styles.looping]}
      onPress={onPress}
      onLongPress={onEdit}
      onAccessibilityAction={onEdit}
      onKeyUp={({ nativeEvent }) => EDIT_KEYS.includes(nativeEvent.key) && onEdit()}
    >
      <AppText variant="control" numberOfLines={1} color={looping ? colors.onAccent : colors.text}>
        {slot.name}
      </AppText>
      <AppText variant="caption" tabular color={looping ? colors.onAccent : colors.time}>
        {times}
      </AppText>
    </Touch>
  );
}

const styles = StyleSheet.create({
  chip: {
    height: TOUCH,
    maxWidth: 170,
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  looping: { backgroundColor: tints.learn.bright },
});
