// Keeps a session's tracks ahead of the playhead, one batch and one decoder at a time.

import { proposeDancer } from '../analysis/framing/proposal';
import { clamp } from '../analysis/geometry';
import { createTracker, type Tracker } from '../analysis/tracking';
import { nextBatch, type Batch } from '../analysis/tracks/schedule';
import { resumeSeed, type Segment } from '../analysis/tracks/segments';
import type { Clip } from '../playback/types';
import { withFrames } from '../services/decoder/withFrames';
import { pacerFor } from '../services/pacing';
import type { SmartCrop } from '../types/framing';
import { PANES, type Pane } from '../types/session';
import type { TrackSeed } from '../types/tracking';
import { followedPanes, type Tracks } from './tracks';

/** This near the start, tracking from the start catches up as fast as a second proposal would. */
const NEAR_START_MS = 3000;
/** A dancer is told by moving, so a proposal needs this much video after it. */
const PROPOSAL_ROOM_MS = 4000;
/** The part before a mid-clip proposal gets its own once the playhead has this much in hand. */
const LEAD_IN_AFTER_MS = 8000;

/** What the player needs just now. */
export interface TrackDemand {
  clips: Record<Pane, Clip>;
  crops: Record<Pane, SmartCrop | null>;
  /** Whether anything on screen uses the tracks. */
  wanted: boolean;
  /** Smart Auto-Zoom is on, so a pane with no box gets one. */
  proposing: boolean;
  maxTargets: number;
  redetect: boolean;
  playheadMs(pane: Pane): number;
}

interface Job {
  leadMs: number;
  run(): Promise<void>;
}

export class TrackRunner {
  private readonly stop = new AbortController();
  private readonly pacer = pacerFor(this.stop.signal);
  /** By target, for the `redetect` that they were made with. */
  private trackers = new Map<string, Tracker>();
  private readonly leadIns = new Set<Pane>();
  private readonly unsubscribe: () => void;
  private demand: TrackDemand | null = null;
  private busy = false;

  constructor(private readonly tracks: Tracks) {
    this.unsubscribe = tracks.store.subscribe(() => void this.work());
  }

  update(demand: TrackDemand): void {
    if (demand.redetect !== this.demand?.redetect) this.trackers = new Map();
    this.demand = demand;
    void this.work();
  }

  close(): void {
    this.unsubscribe();
    this.stop.abort();
  }

  private async work(): Promise<void> {
    if (this.busy) return;
    this.busy = true;
    for (let job = this.nextJob(); job; job = this.nextJob()) await job.run();
    this.busy = false;
  }

  private nextJob(): Job | undefined {
    const { demand } = this;
    if (!demand?.wanted || this.stop.signal.aborted) return;
    if (!this.tracks.store.getState().loaded) return;
    return PANES.flatMap(pane => this.jobsFor(pane, demand)).sort((a, b) => a.leadMs - b.leadMs)[0];
  }

  private jobsFor(pane: Pane, demand: TrackDemand): Job[] {
    const state = this.tracks.store.getState();
    const { segments, proposal } = state[pane];
    const clip = demand.clips[pane];
    const crop = demand.crops[pane];
    if (!crop) return [];
    const playheadMs = clamp(demand.playheadMs(pane), 0, clip.durationMs);

    if (segments.length === 0) {
      if (!demand.proposing || proposal === 'unsure') return [];
      return [{ leadMs: -Infinity, run: () => this.propose(pane, clip, crop, playheadMs) }];
    }
    if (!followedPanes(state, demand.maxTargets).includes(pane)) return [];

    const jobs: Job[] = [];
    const isOpen = (segment: Segment) => this.isOpen(segment, demand.redetect);
    const batch = nextBatch(segments, isOpen, playheadMs, clip.durationMs);
    if (batch) {
      jobs.push({
        leadMs: batch.leadMs,
        run: () => this.track(batch, clip, crop, demand.redetect),
      });
    }
    if (this.leadIns.has(pane)) {
      const needed = playheadMs < segments[0].target.startMs;
      jobs.push({
        leadMs: needed ? 0 : LEAD_IN_AFTER_MS,
        run: () => this.leadIn(pane, clip, crop),
      });
    }
    return jobs;
  }

  /** A dancer who was lost before Pro came is searched for once. */
  private isOpen({ target, failed }: Segment, redetect: boolean): boolean {
    if (failed || target.status === 'done') return false;
    return target.status !== 'lost' || (redetect && !this.trackers.has(target.id));
  }

  private async track(batch: Batch, clip: Clip, crop: SmartCrop, redetect: boolean): Promise<void> {
    const { id, pane } = batch.segment.target;
    const { trackers } = this;
    try {
      const tracker =
        trackers.get(id) ??
        createTracker({
          video: clip,
          seed: resumeSeed(batch.segment),
          picture: crop.picture,
          redetect,
        });
      trackers.set(id, tracker);
      const frames = await withFrames(clip.uri, reader =>
        tracker.run(reader, batch.untilMs, this.pacer),
      );
      if (this.stop.signal.aborted) return;
      const status = tracker.state === 'tracking' && batch.last ? 'done' : tracker.state;
      if (status === 'done') trackers.delete(id);
      this.tracks.extend(pane, id, frames, status);
    } catch {
      this.tracks.fail(pane, id);
    }
  }

  private findDancer(clip: Clip, crop: SmartCrop, atMs: number): Promise<TrackSeed | null> {
    return withFrames(clip.uri, reader =>
      proposeDancer(reader, clip, atMs, crop, this.pacer),
    ).catch(() => null);
  }

  private async propose(
    pane: Pane,
    clip: Clip,
    crop: SmartCrop,
    playheadMs: number,
  ): Promise<void> {
    this.tracks.setProposal(pane, 'finding');
    const latestMs = Math.min(playheadMs, clip.durationMs - PROPOSAL_ROOM_MS);
    const atMs = latestMs < NEAR_START_MS ? 0 : latestMs;
    const seed = await this.findDancer(clip, crop, atMs);
    // A box that the user drew meanwhile wins.
    if (this.stop.signal.aborted || this.tracks.store.getState()[pane].proposal !== 'finding')
      return;
    if (seed) this.tracks.follow(pane, seed);
    if (seed && atMs > 0) this.leadIns.add(pane);
    this.tracks.setProposal(pane, seed ? 'shown' : 'unsure');
  }

  private async leadIn(pane: Pane, clip: Clip, crop: SmartCrop): Promise<void> {
    this.leadIns.delete(pane);
    const seed = await this.findDancer(clip, crop, 0);
    const [first] = this.tracks.store.getState()[pane].segments;
    if (this.stop.signal.aborted || !seed || !first || seed.tMs >= first.target.startMs) return;
    this.tracks.follow(pane, seed, first.target.startMs);
  }
}
