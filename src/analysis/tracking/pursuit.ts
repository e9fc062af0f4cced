// Turns frames into boxes, one at a time: through the opening, occlusions, losses and cuts.

import type { FrameReader, Picture } from '../../types/media';
import { clamp } from '../geometry';
import type { Pacer } from '../pacer';
import type { Luma } from './alignment';
import { Camera, type CameraMove } from './camera';
import { compose, invert, mapEdges, type Edges, type Transform } from './grid';
import type { Lens } from './lens';
import { searchPicture, Trial } from './redetect';
import { Rehearsal } from './rehearsal';
import { Shot } from './shot';

/** Someone who passes in front is gone within this time, and searching sooner would only find lookalikes. */
const PATIENCE_MS = 1000;
const LONG_ABSENCE_MS = 2500;
/** Searches pause for this share of the time lost, and at most this long, to keep a long absence cheap. */
const BACK_OFF = 0.25;
const MIN_PAUSE_MS = 150;
const MAX_PAUSE_MS = 1000;

/** One frame's result. `seen` is null without the dancer; its box is in the video's pixels. */
export interface Report {
  tMs: number;
  seen: { box: Edges; clarity: number } | null;
  cut: boolean;
}

export interface PursuitOptions {
  lens: Lens;
  startMs: number;
  /** The dancer, in the video's pixels. */
  box: Edges;
  redetect: boolean;
  /** Called once for each later frame, in order, though sometimes a while after it. */
  report(report: Report): void;
}

const lumaOf = ({ w, h, y }: Picture): Luma => ({ w, h, values: y });

export class Pursuit {
  private rehearsal: Rehearsal | null;
  private replay: Generator<number | null, void> | null = null;
  /** A candidate on trial, and the reports that stand if they pass. */
  private trial: Trial | null = null;
  private held: Report[] = [];
  /** From a cut until the dancer is found, the shot's plate shows another scene. */
  private afterCut = false;
  private cutUnreported = false;
  private lastSeen: { tMs: number; box: Edges };
  private searchedMs = -Infinity;

  private constructor(
    private readonly options: PursuitOptions,
    private readonly camera: Camera,
    private shot: Shot,
  ) {
    this.rehearsal = new Rehearsal(shot, options.startMs);
    this.lastSeen = { tMs: options.startMs, box: options.box };
  }

  /** Starts on the held frame. */
  static async start(reader: FrameReader, options: PursuitOptions): Promise<Pursuit> {
    const camera = new Camera(lumaOf(await options.lens.thumbnail(reader)));
    return new Pursuit(options, camera, await Shot.meet(options.lens, reader, options.box));
  }

  /** Whether frames have been taken in that are not reported yet. */
  get owesReports(): boolean {
    return this.rehearsal !== null || this.replay !== null || this.trial !== null;
  }

  /** Takes in the held frame. After a rejection it can be called again on the same frame. */
  async follow(reader: FrameReader, tMs: number, pacer: Pacer): Promise<void> {
    const { lens } = this.options;
    if (this.replay) await this.flush(pacer);
    const thumbnail = await lens.thumbnail(reader);
    const toThumbnail = invert(lens.thumbnailToVideo);
    const move = this.camera.follow(lumaOf(thumbnail), mapEdges(toThumbnail, this.shot.box));
    const motion = compose(lens.thumbnailToVideo, compose(move.motion, toThumbnail));
    if (move.cut) this.afterCut = this.cutUnreported = true;
    if (this.cutUnreported) await this.flush(pacer);
    if (pacer.due()) await pacer.rest();

    if (!this.afterCut) {
      await this.shot.read(reader, motion);
      if (pacer.due()) await pacer.rest();
      if (this.rehearsal) {
        if (this.rehearsal.record(tMs)) this.endRehearsal();
        return;
      }
      if (this.stepShot(tMs)) return;
      if (pacer.due()) await pacer.rest();
    }
    if (this.trial) await this.continueTrial(this.trial, reader, tMs, motion, pacer);
    else await this.seek(reader, tMs, { lens, thumbnail, move }, pacer);
  }

  /** Reports every frame that is owed, however little of the opening or of a trial there has been. */
  async flush(pacer: Pacer): Promise<void> {
    this.endRehearsal();
    while (this.replay) {
      if (pacer.due()) await pacer.rest();
      const { done, value: tMs } = this.replay.next();
      if (done) this.replay = null;
      else if (tMs !== null) this.report(tMs, this.shot.step());
    }
    this.endTrial(false);
  }

  private endRehearsal() {
    if (this.rehearsal) this.replay = this.rehearsal.replay();
    this.rehearsal = null;
  }

  /** Gives whether the dancer is in sight, and if so reports it. */
  private stepShot(tMs: number): boolean {
    const clarity = this.shot.step();
    if (clarity === null) return false;
    this.endTrial(false);
    this.report(tMs, clarity);
    this.shot.recentre(true);
    return true;
  }

  private report(tMs: number, clarity: number | null) {
    const seen = clarity === null ? null : { box: this.shot.box, clarity };
    this.deliver({ tMs, seen, cut: false });
  }

  private deliver(report: Report) {
    if (report.seen) this.lastSeen = { tMs: report.tMs, box: report.seen.box };
    this.options.report(report);
  }

  /** Opens a trial on the held frame if one is due and anybody is worth it. */
  private async seek(
    reader: FrameReader,
    tMs: number,
    frame: { lens: Lens; thumbnail: Picture; move: CameraMove },
    pacer: Pacer,
  ) {
    const { shot, afterCut, cutUnreported: cut } = this;
    const lostMs = tMs - this.lastSeen.tMs;
    const pauseMs = clamp(BACK_OFF * lostMs, MIN_PAUSE_MS, MAX_PAUSE_MS);
    if (cut || ((afterCut || lostMs >= PATIENCE_MS) && tMs - this.searchedMs >= pauseMs)) {
      const loss = {
        shot,
        box: this.lastSeen.box,
        unbounded: afterCut || lostMs >= LONG_ABSENCE_MS,
      };
      // Many cuts only drop a pause, and leave the dancer where they were.
      const boxes = afterCut ? [loss.box] : [];
      if (this.options.redetect) boxes.push(...(await searchPicture(loss, frame, pacer)));
      this.trial = await Trial.open(reader, boxes, loss, pacer);
      this.searchedMs = tMs;
    }
    this.cutUnreported = false;
    if (this.trial) this.held.push({ tMs, seen: { box: this.trial.shot.box, clarity: 1 }, cut });
    else this.deliver({ tMs, seen: null, cut });
  }

  private async continueTrial(
    trial: Trial,
    reader: FrameReader,
    tMs: number,
    motion: Transform,
    pacer: Pacer,
  ) {
    const verdict = await trial.step(reader, motion);
    const winner = verdict === 'passed' ? await trial.winner(reader, pacer) : null;
    this.held.push({ tMs, seen: { box: trial.shot.box, clarity: 1 }, cut: false });
    this.searchedMs = tMs;
    if (winner) {
      // The trial's own boxes missed the same part of the dancer.
      const { top, bottom } = winner.box;
      for (const { seen } of winner === trial.shot ? [] : this.held) {
        if (seen) seen.box = { ...seen.box, top, bottom };
      }
      this.shot = winner;
      this.afterCut = false;
    }
    if (verdict !== 'open') this.endTrial(verdict === 'passed');
  }

  private endTrial(passed: boolean) {
    for (const report of this.held.splice(0))
      this.deliver(passed ? report : { ...report, seen: null });
    this.trial = null;
  }
}
