import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';
import { withTarget, type Segment } from '../analysis/tracks/segments';
import {
  appendFrames,
  eraseTargets,
  insertTarget,
  readFrames,
  readTargets,
} from '../services/database/tracks';
import { reportSaveFailure } from '../services/notify';
import { PANES, type Pane } from '../types/session';
import type { TrackFrame, TrackSeed, TrackStatus, TrackTarget } from '../types/tracking';

/** Where Smart Auto-Zoom stands in choosing a pane's dancer. */
export type Proposal = 'none' | 'finding' | 'shown' | 'unsure';

export interface PaneTrack {
  segments: Segment[];
  proposal: Proposal;
}

export interface TrackState extends Record<Pane, PaneTrack> {
  loaded: boolean;
}

/** One open session's tracks. Every change shows at once and is stored behind. */
export interface Tracks {
  store: StoreApi<TrackState>;
  load(): Promise<void>;
  /** Follows a box from its time on, in place of whatever lay between then and `untilMs`. */
  follow(pane: Pane, seed: TrackSeed, untilMs?: number): TrackTarget;
  /** Ignored when the target has been drawn over meanwhile. */
  extend(pane: Pane, targetId: string, frames: TrackFrame[], status: TrackStatus): void;
  fail(pane: Pane, targetId: string): void;
  setProposal(pane: Pane, proposal: Proposal): void;
  clear(): void;
}

const EMPTY: PaneTrack = { segments: [], proposal: 'none' };

/** With fewer targets allowed than drawn, the latest are followed. The others stay stored. */
export function followedPanes(state: TrackState, maxTargets: number): Pane[] {
  const drawnAt = (pane: Pane) => Math.max(...state[pane].segments.map(s => s.target.createdAt));
  return PANES.filter(pane => state[pane].segments.length > 0)
    .sort((a, b) => drawnAt(b) - drawnAt(a))
    .slice(0, maxTargets);
}

export function createTracks(sessionId: string): Tracks {
  const store = createStore<TrackState>(() => ({ loaded: false, A: EMPTY, B: EMPTY }));
  const change = (pane: Pane, patch: Partial<PaneTrack>) =>
    store.setState(state => ({ [pane]: { ...state[pane], ...patch } }));
  const changeSegment = (pane: Pane, id: string, edit: (segment: Segment) => Segment) =>
    change(pane, {
      segments: store.getState()[pane].segments.map(s => (s.target.id === id ? edit(s) : s)),
    });

  return {
    store,
    async load() {
      const targets = await readTargets(sessionId);
      const segments = await Promise.all(
        targets.map(async target => ({ target, frames: await readFrames(target.id) })),
      );
      for (const pane of PANES) {
        change(pane, { segments: segments.filter(segment => segment.target.pane === pane) });
      }
      store.setState({ loaded: true });
    },
    follow(pane, seed, untilMs = Number.MAX_SAFE_INTEGER) {
      const target = {
        id: randomUUID(),
        sessionId,
        pane,
        initialBox: seed.box,
        startMs: seed.tMs,
        status: 'idle' as const,
        createdAt: Date.now(),
      };
      change(pane, { segments: withTarget(store.getState()[pane].segments, target, untilMs) });
      insertTarget(target, untilMs).catch(reportSaveFailure);
      return target;
    },
    extend(pane, targetId, batch, status) {
      const { segments } = store.getState()[pane];
      const index = segments.findIndex(segment => segment.target.id === targetId);
      if (index < 0) return;
      const endMs = segments[index + 1]?.target.startMs ?? Infinity;
      const frames = batch.filter(frame => frame.tMs < endMs);
      const fromMs = frames[0]?.tMs ?? Infinity;
      const target = { ...segments[index].target, status };
      changeSegment(pane, targetId, old => ({
        target,
        frames: [...old.frames.filter(frame => frame.tMs < fromMs), ...frames],
      }));
      appendFrames(target, frames).catch(reportSaveFailure);
    },
    fail: (pane, targetId) => changeSegment(pane, targetId, old => ({ ...old, failed: true })),
    setProposal: (pane, proposal) => change(pane, { proposal }),
    clear() {
      store.setState({ A: EMPTY, B: EMPTY });
      for (const pane of PANES) eraseTargets(sessionId, pane).catch(reportSaveFailure);
    },
  };
}
