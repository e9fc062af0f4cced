import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { VideoSlotState } from '../../hooks/useVideoSlot';
import { PLAYER_ROUTES } from '../../navigation/routes';
import { reportSaveFailure } from '../../services/notify';
import { createSession } from '../../stores/sessions';
import { layout } from '../../styles/layout.styles';
import { PillButton } from '../PillButton';
import { MediaNotice } from './MediaNotice';

/** A setup screen's footer: what went wrong, the sample, and Start. Learn has no `b`. */
export function SetupActions({ a, b }: { a: VideoSlotState; b?: VideoSlotState }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const starting = useRef(false);
  const slots = b ? [a, b] : [a];
  const error = b?.error ?? a.error;

  const start = async () => {
    if (starting.current || !a.video) return;
    starting.current = true;
    try {
      const { id, kind } = await createSession(a.video, b?.video ?? null);
      if (!navigation.isFocused()) return;
      navigation.dispatch(StackActions.replace(PLAYER_ROUTES[kind], { sessionId: id }));
    } catch {
      starting.current = false;
      reportSaveFailure();
    }
  };
  const trySample = () => {
    void a.loadSample('reference');
    void b?.loadSample('take');
  };

  const wide = width > height;
  return (
    <>
      {error && <MediaNotice error={error} />}
      <View style={[layout.stack, wide && styles.wide]}>
        <PillButton
          small={!wide}
          look="quiet"
          icon="m:creation"
          label={t('setup.sample')}
          style={wide && layout.fill}
          onPress={trySample}
        />
        <PillButton
          label={t('setup.start')}
          disabled={slots.some(slot => slot.busy || !slot.video)}
          style={wide && layout.fill}
          onPress={start}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ wide: { flexDirection: 'row', gap: spacing.gap } });
