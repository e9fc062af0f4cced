import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { FollowAlongControl } from '../../hooks/useFollowAlong';
import type { Transport } from '../../playback/types';
import { updateSession } from '../../stores/sessions';
import { layout } from '../../styles/layout.styles';
import { bars } from '../../styles/PlayerBars.styles';
import type { Session } from '../../types/session';
import { AppText } from '../AppText';
import { BackButton } from '../BackButton';
import { Glass } from '../Glass';
import { InfoButton } from '../InfoButton';
import { useWideBars } from '../player/PlayerFrame';
import { ToolButton } from '../player/ToolButton';
import { LoopTools } from '../player/LoopTools';

const INFO = [
  ['repeat', 'loop'],
  ['bookmark', 'slots'],
  ['m:flip-horizontal', 'mirror'],
  ['video', 'camera'],
] as const;

interface Props {
  session: Session;
  transport: Transport;
  camera: FollowAlongControl;
  /** A wide bar takes the slots and the loop's tools, which leaves the bottom bar one line. */
  slots: ReactNode;
}

export function LearnTopBar({ session, transport, camera, slots }: Props): ReactNode {
  const { t } = useTranslation();
  const wide = useWideBars();
  const cameraOn = camera.state.phase !== 'closed' && camera.state.phase !== 'blocked';
  const points = INFO.map(([icon, key]) => ({ icon, text: t(`learn.info.${key}`) }));

  return (
    <View style={layout.spacedRow}>
      <BackButton />
      {wide ? (
        <>
          {slots}
          <Glass style={bars.strip}>
            <LoopTools session={session} transport={transport} />
          </Glass>
        </>
      ) : (
        <AppText aria-hidden variant="control" numberOfLines={2} style={styles.title}>
          {session.title}
        </AppText>
      )}
      <Glass style={bars.strip}>
        <ToolButton
          icon="m:flip-horizontal"
          label={t('learn.mirror')}
          on={session.mirrorA}
          style={styles.tool}
          onPress={() => updateSession(session.id, { mirrorA: !session.mirrorA })}
        />
        <ToolButton
          icon="video"
          label={t('learn.camera.label')}
          on={cameraOn}
          style={styles.tool}
          onPress={cameraOn ? camera.flow.close : camera.flow.open}
        />
      </Glass>
      <InfoButton title={t('learn.info.title')} points={points} />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, marginLeft: spacing.tight },
  tool: { minWidth: 62 },
});
