import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveValue } from '../../hooks/useLiveValue';
import { useSmartCrop } from '../../hooks/useSmartCrop';
import { useSync } from '../../hooks/useSync';
import { useTracks } from '../../hooks/useTracks';
import { frameMs, overlapOf } from '../../playback/timeline';
import { usePlayback } from '../../playback/usePlayback';
import { updateSession } from '../../stores/sessions';
import { PANES } from '../../types/session';
import { loopOf } from '../player/loopMarks';
import { PlayerFrame } from '../player/PlayerFrame';
import type { PlayerProps } from '../player/SessionGate';
import { usePlayerKeys } from '../player/usePlayerKeys';
import { BottomBar } from './BottomBar';
import { CompareMenu } from './CompareMenu';
import { ComparePane } from './ComparePane';
import { GhostSlider } from './GhostSlider';
import { nudge } from './Nudges';
import { paneFrames } from './paneFrames';
import { TopBar } from './TopBar';
import { Tray } from './Tray';
import { useCompareView } from './useCompareView';

export function ComparePlayer({ session, a, b: clipB, onError }: PlayerProps): ReactNode {
  // A Compare session always has a B.
  const [b, videoB] = [clipB!, session.videoB!];
  const { id, offsetMs, viewMode, videoA } = session;
  const { t } = useTranslation();
  const view = useCompareView(session);
  const [controlsVisible, setControlsVisible] = useState(true);
  const [menuOpen, setMenuOpen] = useState(false);
  const [noteRead, setNoteRead] = useState(false);
  const toggleControls = () => setControlsVisible(visible => !visible);

  const overlap = overlapOf(a.durationMs, b.durationMs, offsetMs);
  const playback = usePlayback({
    a,
    b,
    offsetMs,
    speed: session.speed,
    loop: loopOf(session, overlap ?? { inMs: 0, outMs: a.durationMs }),
    sound: view.sound,
    startMs: session.positionMs,
    onRest: positionMs => updateSession(id, { positionMs }),
    onError,
  });
  const { transport } = playback;
  usePlayerKeys(transport, toggleControls, {
    ArrowUp: () => nudge(id, frameMs(b.fps)),
    ArrowDown: () => nudge(id, -frameMs(b.fps)),
  });

  const clips = { A: a, B: b };
  const crops = { A: useSmartCrop(videoA), B: useSmartCrop(videoB) };
  const sync = useSync(id, videoA, videoB, transport);
  const tracks = useTracks(id, {
    clips,
    crops,
    wanted: view.autoZoom || viewMode !== 'zoom',
    proposing: view.autoZoom,
    playheadMs: pane => transport.positionMs() + (pane === 'B' ? offsetMs : 0),
  });
  const ghostOpacity = useLiveValue(session.ghostOpacity);
  const liveShare = useLiveValue(session.dancerShare);

  const silent = PANES.find(pane => !clips[pane].hasAudio);
  const noAudio = silent ? t('sync.noAudio', { pane: silent }) : null;
  const split = session[view.sideBySideField] ? 'sideBySide' : 'stacked';
  const shared = { session, view, playback, tracks, controlsVisible, ghostOpacity, liveShare };

  return (
    <PlayerFrame
      title={session.title}
      controlsVisible={controlsVisible}
      top={
        <TopBar
          session={session}
          view={view}
          sync={sync}
          noAudio={noAudio}
          onMenu={() => setMenuOpen(true)}
        />
      }
      bottom={
        <>
          <Tray
            session={session}
            sync={sync}
            playback={playback}
            note={noteRead ? null : noAudio}
            onNoteRead={() => setNoteRead(true)}
          />
          <BottomBar
            session={session}
            playback={playback}
            b={b}
            overlap={overlap}
            ghostSlider={view.ghost && <GhostSlider session={session} opacity={ghostOpacity} />}
          />
        </>
      }
      overlay={
        menuOpen && (
          <CompareMenu
            session={session}
            view={view}
            sync={sync}
            tracks={tracks}
            bothHaveAudio={!silent}
            onClose={() => setMenuOpen(false)}
          />
        )
      }
    >
      {stage =>
        PANES.map(pane => (
          <ComparePane
            key={pane}
            {...shared}
            pane={pane}
            clip={clips[pane]}
            crop={crops[pane]}
            frame={paneFrames(stage, view.ghost ? 'ghost' : split)[pane]}
            onTap={toggleControls}
          />
        ))
      }
    </PlayerFrame>
  );
}
