import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFollowAlong } from '../../hooks/useFollowAlong';
import { useSmartCrop } from '../../hooks/useSmartCrop';
import type { Clip, Playback, TimeRange } from '../../playback/types';
import { usePlayback } from '../../playback/usePlayback';
import type { PracticeSlot } from '../../services/database/slots';
import { isTakeUnderWay } from '../../services/recorder/followAlong';
import { updateSession } from '../../stores/sessions';
import type { Rect } from '../../types/geometry';
import type { Session } from '../../types/session';
import { AutoTip } from '../AutoTip';
import { loopOf } from '../player/loopMarks';
import { PlayerFrame } from '../player/PlayerFrame';
import type { PlayerProps } from '../player/SessionGate';
import { usePaneFraming } from '../player/usePaneFraming';
import { usePlayerKeys } from '../player/usePlayerKeys';
import { VideoPane } from '../player/VideoPane';
import { FollowAlongLayer } from './FollowAlongLayer';
import { LearnBottomBar } from './LearnBottomBar';
import { LearnTopBar } from './LearnTopBar';
import { SlotDialog } from './SlotDialog';
import { SlotStrip } from './SlotStrip';

export function LearnPlayer({ session, a, onError }: PlayerProps): ReactNode {
  const { id } = session;
  const { t } = useTranslation();
  const playback = usePlayback({
    a,
    b: null,
    offsetMs: 0,
    speed: session.speed,
    loop: loopOf(session, { inMs: 0, outMs: a.durationMs }),
    sound: 'A',
    startMs: session.positionMs,
    onRest: positionMs => updateSession(id, { positionMs }),
    onEnd: () => followAlong.flow.stop(),
    onError,
  });
  const { transport } = playback;
  const followAlong = useFollowAlong(transport);

  // A take has the whole screen, and nothing on it that a passing hand could upset.
  const [hidden, setHidden] = useState(false);
  const recording = isTakeUnderWay(followAlong.state);
  const controlsVisible = !hidden && !recording;
  const toggleControls = () => !recording && setHidden(!hidden);
  usePlayerKeys(transport, toggleControls, recording ? { ' ': followAlong.flow.stop } : {});

  // The jump waits for the render that hands the new loop to the player.
  const [jump, setJump] = useState<{ toMs: number } | null>(null);
  useEffect(() => {
    if (!jump) return;
    transport.seek(jump.toMs);
    transport.play();
  }, [jump, transport]);
  const loop = ({ inMs, outMs }: TimeRange) => {
    updateSession(id, { loopInMs: inMs, loopOutMs: outMs, looping: true });
    setJump({ toMs: inMs });
  };
  // The strip moves between the bars on rotation, which would close a dialog of its own.
  const [edited, setEdited] = useState<PracticeSlot | null>(null);
  const slots = <SlotStrip session={session} onLoop={loop} onEdit={setEdited} />;

  return (
    <PlayerFrame
      title={session.title}
      controlsVisible={controlsVisible}
      top={
        <LearnTopBar session={session} transport={transport} camera={followAlong} slots={slots} />
      }
      overlay={edited && <SlotDialog slot={edited} onClose={() => setEdited(null)} />}
      bottom={
        <>
          <AutoTip id="learnPlayer" message={t('learn.tip')} />
          <LearnBottomBar session={session} playback={playback} slots={slots} />
        </>
      }
    >
      {stage => (
        <>
          <LearnPane
            session={session}
            clip={a}
            playback={playback}
            frame={stage}
            controlsVisible={controlsVisible}
            onTap={toggleControls}
          />
          <FollowAlongLayer {...followAlong} stage={stage} controlsVisible={controlsVisible} />
        </>
      )}
    </PlayerFrame>
  );
}

interface PaneProps {
  session: Session;
  clip: Clip;
  playback: Playback;
  frame: Rect;
  controlsVisible: boolean;
  onTap(): void;
}

function LearnPane({ session, clip, playback, ...props }: PaneProps): ReactNode {
  const crop = useSmartCrop(session.videoA);
  const mirrored = session.mirrorA;
  const framing = usePaneFraming({ session, pane: 'A', clip, crop, size: props.frame, mirrored });
  return <VideoPane pane="A" player={playback.playerA} {...framing} {...props} />;
}
