import { toast } from '@tamagui/toast';
import { t } from 'i18next';
import { AccessibilityInfo } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

/** The message is its own id, so that one repeated shows once. */
export function notify(kind: 'success' | 'error' | 'info', message: string): void {
  toast[kind](message, { id: message });
  // A phone's screen reader says nothing of a live region that has only just appeared.
  AccessibilityInfo.announceForAccessibility(message);
}

export function reportSaveFailure(): void {
  notify('error', t('common.saveFailed'));
}

export function hapticTick(): void {
  trigger('selection');
}

export function hapticSuccess(): void {
  trigger('notificationSuccess');
}
