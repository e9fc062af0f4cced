import { createTamagui, TamaguiProvider } from '@tamagui/core';
import { Toast, type ToastT } from '@tamagui/toast';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, tints, TOUCH } from '../constants/theme';
import { createAnimations } from '../services/toastAnimations';
import { Notice } from './Notice';

const config = createTamagui({
  animations: createAnimations({}),
  themes: { dark: {} },
  tokens: { color: {}, radius: {}, size: {}, space: {}, zIndex: {} },
});

const LOOKS = {
  success: { icon: 'check-circle', tint: tints.compare },
  error: { icon: 'alert-circle', tint: tints.alert },
  info: { icon: 'info', tint: tints.learn },
} as const;

function lookOf({ type }: ToastT) {
  return LOOKS[type === 'success' || type === 'error' ? type : 'info'];
}

/** Shows what `notify` sends, over every screen. */
export function Toasts(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <TamaguiProvider config={config} defaultTheme="dark">
      <Toast position="top-center" visibleToasts={1} duration={5000}>
        <Toast.Viewport
          portalToRoot={false}
          label={t('common.messages')}
          offset={{
            // Below a screen's back button, which it would cover for seconds.
            top: TOUCH + 2 * spacing.gap,
            left: insets.left + spacing.edge,
            right: insets.right + spacing.edge,
          }}
          top={insets.top}
        >
          <Toast.List
            renderItem={({ toast, index }) => (
              <Toast.Item toast={toast} index={index}>
                <Notice message={String(toast.title)} {...lookOf(toast)} />
              </Toast.Item>
            )}
          />
        </Toast.Viewport>
      </Toast>
    </TamaguiProvider>
  );
}
