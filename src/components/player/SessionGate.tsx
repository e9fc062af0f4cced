import { useEffect, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants/theme';
import { useClip } from '../../hooks/useClip';
import { usePrefetch } from '../../hooks/usePrefetch';
import type { Clip } from '../../playback/types';
import { updateSession, useSessions } from '../../stores/sessions';
import { layout } from '../../styles/layout.styles';
import { PANES, type Pane, type Session } from '../../types/session';
import { Screen } from '../Screen';
import { MissingVideo } from '../setup/MissingVideo';

export interface PlayerProps {
  session: Session;
  a: Clip;
  /** Null in Learn. */
  b: Clip | null;
  /** For `usePlayback`. */
  onError(pane: Pane): void;
}

interface Props {
  sessionId: string;
  player: ComponentType<PlayerProps>;
}

/** Shows a player once its session's videos are open, and a slot for any that cannot be. */
export function SessionGate({ sessionId, player: Player }: Props): ReactNode {
  const { t } = useTranslation();
  const session = useSessions(all => all[sessionId]);
  const clips = {
    A: useClip(sessionId, 'A', session?.videoA ?? null),
    B: useClip(sessionId, 'B', session?.videoB ?? null),
  };
  usePrefetch(session?.videoA, session?.kind);
  usePrefetch(session?.videoB, session?.kind);
  useEffect(() => updateSession(sessionId, { lastOpenedAt: Date.now() }), [sessionId]);

  const { A, B } = clips;
  if (session && A.clip && (B.clip || !session.videoB)) {
    return <Player session={session} a={A.clip} b={B.clip} onError={pane => clips[pane].fail()} />;
  }
  return (
    <Screen title={session?.title ?? ''}>
      {PANES.map(pane => {
        const { error, retry } = clips[pane];
        return (
          error && (
            <MissingVideo
              key={pane}
              sessionId={sessionId}
              pane={pane}
              error={error}
              onRetry={retry}
            />
          )
        );
      })}
      {session && !A.error && !B.error && (
        <ActivityIndicator
          aria-label={t('setup.opening')}
          color={colors.accent}
          style={layout.fill}
        />
      )}
    </Screen>
  );
}
