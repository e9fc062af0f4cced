// Keeps the tracks of some panes ahead of the playhead, one batch and one decoder at a time.

import { proposeDancer } from '../analysis/framing/proposal';
import { clamp } from '../analysis/geometry';
import { createTracker, type Tracker } from '../analysis/tracking';
import { nextBatch, type Batch } from '../analysis/tracks/schedule';
import { resumeSeed, type Segment } from '../analysis/tracks/segments';
import type { Clip } from '../playback/types';
import { withFrames } from '../services/decoder/withFrames';
import { pacerFor } from '../services/pacing';
import type { SmartCrop } from '../types/framing';
import type { Pane } from '../types/session';
import type { TrackSeed, TrackTarget } from '../types/tracking';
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
  run(signal: AbortSignal): Promise<void>;
}

export class TrackRunner {
  /** By target, for the `redetect` that they were made with. */
  private trackers = new Map<string, Tracker>();
  /** The proposed targets that start mid-clip, and have nothing before them yet. */
  private readonly leadIns = new Set<string>();
  private readonly unsubscribe: () => void;
  private demand: TrackDemand | null = null;
  private running: { premise: string; stop: AbortController } | null = null;

  constructor(
    private readonly tracks: Tracks,
    private readonly panes: readonly Pane[],
  ) {
    this.unsubscribe = tracks.store.subscribe(() => this.review());
  }

  update(demand: TrackDemand): void {
    if (demand.redetect !== this.demand?.redetect) this.trackers = new Map();
    this.demand = demand;
    this.review();
  }

  close(): void {
    this.unsubscribe();
    this.demand = null;
    this.running?.stop.abort();
  }

  private targetIds(): string[] {
    const state = this.tracks.store.getState();
    return this.panes.flatMap(pane => state[pane].segments.map(({ target }) => target.id));
  }

  /** What a job was chosen under. A batch takes seconds, which a new box must not wait for. */
  private premise(): string {
    return [this.demand?.proposing, ...this.targetIds()].join();
  }

  private review(): void {
    if (!this.running) void this.work();
    else if (this.running.premise !== this.premise()) this.running.stop.abort();
  }

  private async work(): Promise<void> {
    for (let job = this.nextJob(); job; job = this.nextJob()) {
      const inUse = this.targetIds();
      for (const id of this.trackers.keys()) if (!inUse.includes(id)) this.trackers.delete(id);
      this.running = { premise: this.premise(), stop: new AbortController() };
      await job.run(this.running.stop.signal);
    }
    this.running = null;
  }

  private nextJob(): Job | undefined {
    const { demand } = this;
    if (!demand?.wanted || !this.tracks.store.getState().loaded) return;
    return this.panes
      .flatMap(pane => this.jobsFor(pane, demand))
      .sort((a, b) => a.leadMs - b.leadMs)[0];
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
      return [
        { leadMs: -Infinity, run: signal => this.propose(pane, clip, crop, playheadMs, signal) },
      ];
    }
    if (!followedPanes(state, demand.maxTargets).includes(pane)) return [];

    const jobs: Job[] = [];
    const isOpen = (segment: Segment) => this.isOpen(segment, demand.redetect);
    const batch = nextBatch(segments, isOpen, playheadMs, clip.durationMs);
    if (batch) {
      jobs.push({
        leadMs: batch.leadMs,
        run: signal => this.track(batch, clip, crop, demand.redetect, signal),
      });
    }
    const first = segments[0].target;
    if (demand.proposing && this.leadIns.has(first.id)) {
      const needed = playheadMs < first.startMs;
      jobs.push({
        leadMs: needed ? 0 : LEAD_IN_AFTER_MS,
        run: signal => this.leadIn(first, clip, crop, signal),
      });
    }
    return jobs;
  }

  /** A dancer who was lost before Pro came is searched for. */
  private isOpen({ target, failed }: Segment, redetect: boolean): boolean {
    if (failed || target.status === 'done') return false;
    return target.status !== 'lost' || (redetect && this.trackers.get(target.id)?.state !== 'lost');
  }

  private async track(
    batch: Batch,
    clip: Clip,
    crop: SmartCrop,
    redetect: boolean,
    signal: AbortSignal,
  ): Promise<void> {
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
        tracker.run(reader, batch.untilMs, pacerFor(signal)),
      );
      if (!this.demand) return;
      const status = tracker.state === 'tracking' && batch.last ? 'done' : tracker.state;
      if (status === 'done') trackers.delete(id);
      this.tracks.extend(pane, id, frames, status);
    } catch {
      // An interrupted tracker keeps its frames for its next batch.
      if (!signal.aborted) this.tracks.fail(pane, id);
    }
  }

  private findDancer(
    clip: Clip,
    crop: SmartCrop,
    atMs: number,
    signal: AbortSignal,
  ): Promise<TrackSeed | null> {
    return withFrames(clip.uri, reader =>
      proposeDancer(reader, clip, atMs, crop, pacerFor(signal)),
    ).catch(() => null);
  }

  private async propose(
    pane: Pane,
    clip: Clip,
    crop: SmartCrop,
    playheadMs: number,
    signal: AbortSignal,
  ): Promise<void> {
    this.tracks.setProposal(pane, 'finding');
    const latestMs = Math.min(playheadMs, clip.durationMs - PROPOSAL_ROOM_MS);
    const atMs = latestMs < NEAR_START_MS ? 0 : latestMs;
    const seed = await this.findDancer(clip, crop, atMs, signal);
    if (signal.aborted) return this.tracks.setProposal(pane, 'none');
    if (seed) {
      const { id } = this.tracks.follow(pane, seed);
      if (atMs > 0) this.leadIns.add(id);
    }
    this.tracks.setProposal(pane, seed ? 'shown' : 'unsure');
  }

  private async leadIn(
    first: TrackTarget,
    clip: Clip,
    crop: SmartCrop,
    signal: AbortSignal,
  ): Promise<void> {
    const seed = await this.findDancer(clip, crop, 0, signal);
    if (signal.aborted) return;
    this.leadIns.delete(first.id);
    if (seed && seed.tMs < first.startMs) this.tracks.follow(first.pane, seed, first.startMs);
  }
}
