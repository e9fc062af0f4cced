import { useEffect, useRef, useState } from 'react';
import type { Pacer } from '../analysis/pacer';
import { matchClips, type ClipSound, type OnsetCurve, type SyncResult } from '../analysis/sync';
import { SYNC_MAX_OFFSET_MS } from '../constants/limits';
import { overlapOf } from '../playback/timeline';
import type { Transport } from '../playback/types';
import { hapticSuccess } from '../services/notify';
import { pacerFor } from '../services/pacing';
import { analyseSound, openingSounds } from '../stores/analyses';
import { updateSession, useSessions } from '../stores/sessions';
import type { VideoRef } from '../types/media';
import type { Pane } from '../types/session';

/** Matching is this share of a whole-video search; listening is the rest. */
const MATCH_SHARE = 0.25;
/** After a match the playhead has at least this much of both clips ahead of it. */
const WATCHABLE_MS = 1000;

export type SyncStage =
  | { kind: 'closed' | 'listening' | 'showing' | 'failed' }
  | { kind: 'searching'; percent: number }
  | (SyncResult & { wide: boolean; previousMs: number });

export interface Sync {
  stage: SyncStage;
  onsets: Record<Pane, OnsetCurve> | null;
  /** The spec's search: the first minute, within ±20 s. */
  run(): void;
  searchWhole(): void;
  showBeats(): void;
  /** Sets the offset, and brings the playhead to where both clips have picture. */
  apply(offsetMs: number): void;
  /** Stops a search, and leaves the strip showing. */
  cancel(): void;
  close(): void;
}

export function useSync(sessionId: string, a: VideoRef, b: VideoRef, transport: Transport): Sync {
  const [stage, setStage] = useState<SyncStage>({ kind: 'closed' });
  const [onsets, setOnsets] = useState<Sync['onsets']>(null);
  const job = useRef<AbortController>(null);
  useEffect(() => () => job.current?.abort(), []);

  function apply(offsetMs: number): void {
    updateSession(sessionId, { offsetMs });
    const overlap = overlapOf(a.durationMs, b.durationMs, offsetMs);
    const atMs = transport.positionMs();
    if (overlap && (atMs < overlap.inMs || atMs > overlap.outMs - WATCHABLE_MS)) {
      // A rests in the middle of a frame, which must not fall before B begins.
      transport.seek(overlap.inMs + 500 / a.fps);
    }
  }

  /** Ends whatever was running. Nothing that `work` does after the next `start` is shown. */
  function start(first: SyncStage, work?: (pacer: Pacer, signal: AbortSignal) => Promise<unknown>) {
    job.current?.abort();
    const { signal } = (job.current = new AbortController());
    setStage(first);
    work?.(pacerFor(signal), signal).catch(() => signal.aborted || setStage({ kind: 'failed' }));
  }

  async function listen(signal: AbortSignal): Promise<ClipSound[]> {
    const sounds = await Promise.all([openingSounds.result(a), openingSounds.result(b)]);
    if (!signal.aborted) setOnsets(known => known ?? { A: sounds[0].onsets, B: sounds[1].onsets });
    return sounds;
  }

  function conclude(result: SyncResult, wide: boolean, signal: AbortSignal): void {
    if (signal.aborted) return;
    setStage({ ...result, wide, previousMs: useSessions.getState()[sessionId]?.offsetMs ?? 0 });
    if (result.kind !== 'match') return;
    apply(Math.round(result.offsetMs));
    hapticSuccess();
  }

  return {
    stage,
    onsets,
    apply,
    run: () =>
      start({ kind: 'listening' }, async (pacer, signal) => {
        const [soundA, soundB] = await listen(signal);
        conclude(await matchClips(soundA, soundB, SYNC_MAX_OFFSET_MS, pacer), false, signal);
      }),
    searchWhole: () =>
      start({ kind: 'searching', percent: 0 }, async (pacer, signal) => {
        let shown = 0;
        const progress = (from: number, to: number) => (share: number) => {
          const percent = Math.floor(100 * (from + (to - from) * share));
          if (percent > shown && !signal.aborted) setStage({ kind: 'searching', percent });
          shown = Math.max(shown, percent);
        };
        const heardBoth = 1 - MATCH_SHARE;
        const heardA = (heardBoth * a.durationMs) / (a.durationMs + b.durationMs);
        const soundA = await analyseSound(a, a.durationMs, pacer, progress(0, heardA));
        const soundB = await analyseSound(b, b.durationMs, pacer, progress(heardA, heardBoth));
        setOnsets({ A: soundA.onsets, B: soundB.onsets });
        const result = await matchClips(soundA, soundB, Infinity, pacer, progress(heardBoth, 1));
        conclude(result, true, signal);
      }),
    showBeats: () => start({ kind: 'showing' }, (_, signal) => listen(signal)),
    cancel: () => start({ kind: 'showing' }),
    close: () => start({ kind: 'closed' }),
  };
}
