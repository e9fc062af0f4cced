import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { FollowAlongControl } from '../../hooks/useFollowAlong';
import { recorderAccess } from '../../services/recorder/access';
import { isTakeUnderWay } from '../../services/recorder/followAlong';
import { layout } from '../../styles/layout.styles';
import type { Rect } from '../../types/geometry';
import { Notice } from '../Notice';
import { Countdown } from './Countdown';
import { FloatingPreview } from './FloatingPreview';
import { RecordButton } from './RecordButton';

interface Props extends FollowAlongControl {
  /** Where the video is, in window points. */
  stage: Rect;
  controlsVisible: boolean;
}

/** Everything that follow-along lays over the player. */
export function FollowAlongLayer({ flow, state, stage, controlsVisible }: Props): ReactNode {
  const { t } = useTranslation();
  if (state.phase === 'closed') return null;
  const { openSettings } = recorderAccess;
  const onStage = { left: stage.x, top: stage.y, width: stage.w, height: stage.h };
  // On a wide stage the corner leaves the dancer's feet clear.
  const aside = stage.w > stage.h && state.phase !== 'blocked' && styles.aside;

  return (
    <View style={[styles.layer, layout.passThrough]}>
      {state.phase !== 'blocked' && <FloatingPreview flow={flow} state={state} />}
      {state.phase === 'countdown' && <Countdown secondsLeft={state.secondsLeft} />}
      <View style={[styles.dock, layout.passThrough, onStage, aside]}>
        {state.phase === 'blocked' ? (
          <Notice
            icon="camera-off"
            message={t(`learn.camera.obstacles.${state.obstacle}`)}
            action={
              openSettings && state.obstacle !== 'noCamera'
                ? { label: t('common.openSettings'), onPress: openSettings }
                : undefined
            }
            style={styles.banner}
            onClose={flow.close}
          />
        ) : (
          (controlsVisible || isTakeUnderWay(state)) && <RecordButton flow={flow} state={state} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, zIndex: 2 },
  dock: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.gap,
  },
  aside: { alignItems: 'flex-end' },
  banner: { width: '100%', maxWidth: 520 },
});
