import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { ANALYSIS_DECODERS } from '../services/decoder';
import { useAllowance } from '../stores/entitlement';
import { TrackRunner, type TrackDemand } from '../stores/trackRunner';
import { createTracks, type Tracks } from '../stores/tracks';
import { PANES } from '../types/session';

/** The panes that take turns at each decoder. */
const LANES = ANALYSIS_DECODERS < PANES.length ? [PANES] : PANES.map(pane => [pane]);

/** Loads a session's tracks, and works on them while the player is in front and needs them. */
export function useTracks(
  sessionId: string,
  demand: Omit<TrackDemand, 'maxTargets' | 'redetect'>,
): Tracks {
  const [tracks] = useState(() => createTracks(sessionId));
  const runners = useRef<TrackRunner[]>([]);
  const { maxTargets, redetect } = useAllowance();
  const focused = useIsFocused();

  useEffect(() => {
    const started = LANES.map(panes => new TrackRunner(tracks, panes));
    runners.current = started;
    // Tracks that cannot be read can still be drawn again.
    tracks.load().catch(() => tracks.store.setState({ loaded: true }));
    return () => started.forEach(runner => runner.close());
  }, [tracks]);
  useEffect(() => {
    const now = { ...demand, wanted: demand.wanted && focused, maxTargets, redetect };
    runners.current.forEach(runner => runner.update(now));
  });
  return tracks;
}
