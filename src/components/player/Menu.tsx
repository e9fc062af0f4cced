import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing, TOUCH } from '../../constants/theme';
import { useKeys } from '../../services/desktopInput';
import { layout } from '../../styles/layout.styles';
import { AppText } from '../AppText';
import { Glass } from '../Glass';
import { Icon, type IconName } from '../Icon';
import { Touch, TOUCH_SHIELD } from '../Touch';

export interface MenuItem {
  icon: IconName;
  label: string;
  /** Makes it a choice, with a tick. */
  checked?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/**
 * A glass menu under the top bar's last button. It is not a Modal, because iOS cannot present the
 * video picker while one is closing.
 */
export function Menu({ items, onClose }: { items: MenuItem[]; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  usePreventRemove(true, onClose);
  useKeys({ Escape: onClose });
  const margins = {
    marginTop: insets.top + TOUCH + 2 * spacing.tight,
    marginRight: insets.right + spacing.tight,
    marginBottom: insets.bottom + spacing.tight,
  };

  return (
    <View accessibilityViewIsModal style={styles.layer}>
      <Pressable
        role="button"
        aria-label={t('player.closeMenu')}
        style={[StyleSheet.absoluteFill, TOUCH_SHIELD]}
        onPress={onClose}
      />
      <Glass frosted style={[styles.menu, margins]}>
        <ScrollView contentContainerStyle={styles.items}>
          {items.map(({ icon, checked, onPress, ...item }) => (
            <Touch
              key={item.label}
              {...item}
              role={checked === undefined ? 'button' : 'checkbox'}
              aria-checked={checked}
              sink={0.02}
              style={[layout.row, styles.item]}
              onPress={() => {
                onClose();
                onPress();
              }}
            >
              <Icon name={icon} size={20} color={checked ? colors.accent : colors.text} />
              <AppText style={layout.fill}>{item.label}</AppText>
              {checked && <Icon name="check" size={18} color={colors.accent} />}
            </Touch>
          ))}
        </ScrollView>
      </Glass>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, zIndex: 2, alignItems: 'flex-end' },
  menu: { width: 280, flexShrink: 1 },
  items: { paddingVertical: spacing.tight },
  item: { minHeight: TOUCH, gap: spacing.edge, paddingHorizontal: 18 },
});
