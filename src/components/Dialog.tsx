import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../constants/theme';
import { layout } from '../styles/layout.styles';
import { AppText } from './AppText';
import { Glass } from './Glass';
import { PillButton } from './PillButton';

export interface DialogAction {
  label: string;
  look?: 'accent' | 'quiet' | 'danger';
  disabled?: boolean;
  onPress(): void;
}

interface Props {
  title: string;
  actions: readonly DialogAction[];
  /** The back key, Escape, or a tap outside. */
  onClose(): void;
  /** A tap outside does nothing, so that typed text is not lost. */
  firm?: boolean;
  children?: ReactNode;
}

/** A glass dialog. It is open for as long as it is mounted. */
export function Dialog({ title, actions, onClose, firm, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.stage, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          {!firm && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              style={StyleSheet.absoluteFill}
              onPress={onClose}
            />
          )}
          <Glass frosted style={styles.card}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              tabIndex={firm ? undefined : 0}
              contentContainerStyle={layout.stack}
            >
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {children}
            </ScrollView>
            <View style={layout.spacedRow}>
              {actions.map(action => (
                <PillButton key={action.label} small look="quiet" style={layout.fill} {...action} />
              ))}
            </View>
          </Glass>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.edge },
  card: {
    width: '100%',
    maxWidth: 440,
    maxHeight: '100%',
    gap: 16,
    padding: spacing.inset,
    borderRadius: radii.card,
  },
});
