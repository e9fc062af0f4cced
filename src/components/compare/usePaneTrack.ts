import { useMemo } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { planRange } from '../../analysis/framing/camera';
import { standingAt } from '../../analysis/tracks/playhead';
import {
  allFrames,
  progressOf,
  standingsOf,
  type Segment,
  type Standing,
} from '../../analysis/tracks/segments';
import { useUiValue } from '../../hooks/useUiValue';
import { useAllowance } from '../../stores/entitlement';
import { followedPanes, type Proposal, type Tracks } from '../../stores/tracks';
import type { Pane } from '../../types/session';
import type { TrackFrame } from '../../types/tracking';

const NO_SEGMENTS: Segment[] = [];

/** A pane's track, as far as it matters at the playhead. */
export interface PaneTrackView {
  frames: TrackFrame[];
  /** The stretch round the playhead that the UI thread is given. It moves every few seconds. */
  range: { fromMs: number; toMs: number };
  standing: Standing;
  liveStanding: DerivedValue<Standing>;
  /** 0–1. */
  progress: number;
  proposal: Proposal;
  /** A box here would take the only target from the other pane. */
  otherPaneHasIt: boolean;
}

/** Unless the track is `inUse`, the pane has none, and the playhead causes no render. */
export function usePaneTrack(
  tracks: Tracks,
  pane: Pane,
  durationMs: number,
  clock: DerivedValue<number>,
  inUse: boolean,
): PaneTrackView {
  const { maxTargets } = useAllowance();
  const { store } = tracks;
  const segments = useStore(store, state =>
    inUse && followedPanes(state, maxTargets).includes(pane) ? state[pane].segments : NO_SEGMENTS,
  );
  const otherPaneHasIt = useStore(store, state => {
    const followed = followedPanes(state, maxTargets);
    return followed.length === maxTargets && !followed.includes(pane);
  });
  const proposal = useStore(store, state => state[pane].proposal);
  const frames = useMemo(() => allFrames(segments), [segments]);
  const standings = useMemo(() => standingsOf(segments, durationMs), [segments, durationMs]);

  const liveStanding = useDerivedValue(() => standingAt(standings, clock.get()));
  const tracked = segments.length > 0;
  const liveRange = useDerivedValue(() => {
    const { fromMs, toMs } = planRange(clock.get());
    return tracked ? `${fromMs} ${toMs}` : null;
  });
  const rangeKey = useUiValue(liveRange, '0 0');
  const range = useMemo(() => {
    const [fromMs, toMs] = rangeKey.split(' ').map(Number);
    return { fromMs, toMs };
  }, [rangeKey]);

  return {
    frames,
    range,
    standing: useUiValue<Standing>(liveStanding, 'untracked'),
    liveStanding,
    progress: progressOf(segments, durationMs),
    proposal,
    otherPaneHasIt,
  };
}
