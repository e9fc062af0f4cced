import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useAllowance } from '../stores/entitlement';
import { TrackRunner, type TrackDemand } from '../stores/trackRunner';
import { createTracks, type Tracks } from '../stores/tracks';

/** Loads a session's tracks, and works on them while the player is in front and needs them. */
export function useTracks(
  sessionId: string,
  demand: Omit<TrackDemand, 'maxTargets' | 'redetect'>,
): Tracks {
  const [tracks] = useState(() => createTracks(sessionId));
  const runner = useRef<TrackRunner>(null);
  const { maxTargets, redetect } = useAllowance();
  const focused = useIsFocused();

  useEffect(() => {
    const started = new TrackRunner(tracks);
    runner.current = started;
    // Tracks that cannot be read can still be drawn again.
    tracks.load().catch(() => tracks.store.setState({ loaded: true }));
    return () => started.close();
  }, [tracks]);
  useEffect(() => {
    runner.current?.update({ ...demand, wanted: demand.wanted && focused, maxTargets, redetect });
  });
  return tracks;
}
