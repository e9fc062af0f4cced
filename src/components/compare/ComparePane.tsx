import { useEffect, useMemo, type ReactNode } from 'react';
import { useDerivedValue, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { planCamera, type CameraStyle } from '../../analysis/framing/camera';
import { stillView } from '../../analysis/framing/manualView';
import { clamp } from '../../analysis/geometry';
import type { Clip, Playback } from '../../playback/types';
import { updateSession } from '../../stores/sessions';
import type { Tracks } from '../../stores/tracks';
import type { SmartCrop } from '../../types/framing';
import type { Rect } from '../../types/geometry';
import type { Pane, Session } from '../../types/session';
import { usePaneFraming } from '../player/usePaneFraming';
import { VideoPane } from '../player/VideoPane';
import { FocusMask } from './FocusMask';
import { TrackBox } from './TrackBox';
import { TrackStatus } from './TrackStatus';
import type { CompareView } from './useCompareView';
import { usePaneTrack } from './usePaneTrack';

/** How long Smart Auto-Zoom shows which dancer it chose. */
const PROPOSAL_SHOWN_MS = 4000;

interface Props {
  pane: Pane;
  session: Session;
  view: CompareView;
  clip: Clip;
  crop: SmartCrop | null;
  frame: Rect;
  playback: Playback;
  tracks: Tracks;
  controlsVisible: boolean;
  ghostOpacity: SharedValue<number>;
  liveShare: SharedValue<number>;
  onTap(): void;
}

/** One side of a comparison: its video, framed by hand or by the camera that follows its dancer. */
export function ComparePane(props: Props): ReactNode {
  const { pane, session, view, clip, crop, frame, playback, tracks } = props;
  const { viewMode: mode, dancerShare } = session;
  const { autoZoom } = view;
  const upper = view.ghost && pane === 'B';
  const mirrored = view.mirrorA && pane === 'A';
  const framing = usePaneFraming({
    session,
    pane,
    clip,
    crop,
    size: frame,
    mirrored,
    loose: upper,
  });
  const { limits } = framing;
  const byCamera = autoZoom || mode === 'focus';
  const smartCrop = useMemo(() => stillView(null, crop, limits), [crop, limits]);
  const still = byCamera ? smartCrop : framing.still;

  const sharedClock = playback.clock;
  const shiftMs = pane === 'B' ? session.offsetMs : 0;
  const { durationMs } = clip;
  const clock = useDerivedValue(() => clamp(sharedClock.get() + shiftMs, 0, durationMs));
  const inUse = autoZoom || mode !== 'zoom';
  const track = usePaneTrack(tracks, pane, durationMs, clock, inUse);
  const { frames, range, proposal, standing } = track;

  const path = useMemo(() => {
    if (frames.length === 0 || !crop) return null;
    let style: CameraStyle = { kind: 'follow', home: still };
    if (byCamera) style = autoZoom ? { kind: 'autoZoom', share: dancerShare } : { kind: 'focus' };
    const { pane: size, maxZoom } = limits;
    const options = { style, video: clip, pane: size, picture: crop.picture, rest: still, maxZoom };
    return planCamera(frames, options, range);
  }, [frames, range, byCamera, autoZoom, dancerShare, still, clip, crop, limits]);

  useEffect(() => {
    if (proposal !== 'shown') return;
    const timer = setTimeout(() => tracks.setProposal(pane, 'none'), PROPOSAL_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [proposal, tracks, pane]);

  // In Ghost, one pane's mask would hide the other's dancer.
  const masked = mode === 'focus' && !view.ghost;
  const draft = useSharedValue<Rect | null>(null);
  const asksForBox = autoZoom && (proposal !== 'none' || standing === 'lost');
  const drawing = {
    draft,
    onStart: playback.transport.pause,
    onBox: (box: Rect) => {
      const tMs = clamp(playback.transport.positionMs() + shiftMs, 0, durationMs - 1000 / clip.fps);
      tracks.follow(pane, { tMs, box });
      tracks.setProposal(pane, 'none');
    },
  };

  return (
    <VideoPane
      {...framing}
      named
      pane={pane}
      still={still}
      player={playback[`player${pane}`]}
      frame={frame}
      controlsVisible={props.controlsVisible}
      opacity={upper ? props.ghostOpacity : undefined}
      covered={view.ghost && !upper}
      fixed={mode === 'focus'}
      steering={{
        clock,
        path,
        share: autoZoom ? dancerShare : null,
        liveShare: props.liveShare,
        onShare: share => updateSession(session.id, { dancerShare: share }),
      }}
      drawing={mode === 'track' || asksForBox ? drawing : undefined}
      marks={paneView =>
        masked ? (
          <FocusMask pane={pane} track={track} clock={clock} view={paneView} />
        ) : (
          inUse && (
            <TrackBox
              pane={pane}
              track={track}
              clock={clock}
              view={paneView}
              mirrored={mirrored}
              draft={draft}
              shown={mode === 'track' || (asksForBox && props.controlsVisible)}
            />
          )
        )
      }
      status={inUse && <TrackStatus pane={pane} track={track} mode={mode} autoZoom={autoZoom} />}
      onTap={props.onTap}
    />
  );
}
