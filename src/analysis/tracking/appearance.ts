// Weighs, cell by cell, whether a picture shows the dancer or something else.

import type { Picture } from '../../types/media';
import { clamp } from '../geometry';
import { bandOf, BODY_BANDS, Palette } from './colours';
import type { Body } from './body';
import { CELLS, cellsWithin, COLUMNS, grow, ROWS, type Edges } from './grid';
import { Plate } from './plate';
import { COLOUR_BINS, Tones } from './tones';

const DANCER_MIXING = 0.45;
const ROOM_MIXING = 0.12;
const DANCER_RATE = 0.022;
const ROOM_RATE = 0.038;
/** The share of the dancer's colours that stays as first seen, so that mistakes cannot take over. */
const ANCHOR = 0.71;
/** The chance of a colour that has never been seen on the dancer, or round them. */
const NEW_ON_DANCER = 0.0016;
const NEW_IN_ROOM = 0.00046;
/** The chance of a cell's colour when it matches the plate exactly. */
const PLATE_PEAK = 1.8;
/** How often a known cell is covered by a shadow or by somebody else. */
const PLATE_MISS = 0.08;
/** Most cells near the dancer are not the dancer. */
const ROOM_ODDS = 3.1;
const FULL_BAND = 15;
const MARGIN = 0.97;
const MOVER_WEIGHT = 0.93;
const SEED_ROUNDS = 3;
const SEED_WIDTH = 0.25;
const CORE_WIDTH = 0.056;
const CORE_GUARD = 0.85;
const MAX_GUARD = 0.97;
const OPEN_GUARD = 0.95;
const FLOOR_PEAK = 0.044;
const FLOOR_SHARE = 0.096;
const RIVAL_GUARD = 0.83;
const LIKE_WIDTH = 0.12;
const LIKE_BASE = 0.1;
const BLUR = 0;
const MOVER_MIXING = 0.2;
const MOVER_RATE = 0.1;
const MOVER_GAIN = 0;
const NEW_MOVER = 0.00003;
const LIVELY = 0.3;
const FAMILIAR = 0.0084;
const STILL_PEAK = 0.0047;
const STILL_ODDS = 3.8;
const LAYOUT_WIDTH = 0.13;
const LAYOUT_FLOOR = 0.011;
const EDGE_GUARD = 0.28;
const EXTEND = 0.56;

/** A picture of the grid, and the cells of it that lie inside the video's picture. */
export interface View {
  picture: Picture;
  area: Edges;
}

export class Appearance {
  plate = new Plate();
  rehearsing = true;
  readonly tones: Tones;
  /** From `weigh`: the chance (0–1) that each cell shows the dancer, wherever they may be. */
  readonly evidence = new Float32Array(CELLS);
  readonly presence = new Float32Array(COLUMNS);
  private readonly other = new Float32Array(CELLS);
  private readonly familiar = new Float32Array(COLOUR_BINS);
  private readonly counts = new Float32Array(COLOUR_BINS);
  readonly first = new Palette(DANCER_MIXING);
  private readonly recent = new Palette(DANCER_MIXING);
  private readonly room = new Palette(ROOM_MIXING);
  private readonly movers = new Palette(MOVER_MIXING);
  private readonly moving = new Float32Array(COLOUR_BINS);
  private readonly ones = new Float32Array(CELLS);
  private readonly bins = new Uint16Array(CELLS);
  private readonly weights = new Float32Array(CELLS);
  private readonly onDancer = new Float32Array(COLOUR_BINS);
  private readonly inRoom = new Float32Array(COLOUR_BINS);
  private readonly lookedUp = new Int8Array(COLOUR_BINS);

  constructor(view: View) {
    this.tones = new Tones(view.picture, view.area);
  }

  dancerShare(band: number, bin: number): number {
    const onBody = band < 1 ? 1 : band > BODY_BANDS ? BODY_BANDS : band;
    return ANCHOR * this.first.share(onBody, bin) + (1 - ANCHOR) * this.recent.share(onBody, bin);
  }

  weigh({ picture, area }: View, box: Edges): void {
    this.plate.compare(picture, area, this.tones);
    const { y, u, v } = picture;
    const { binY, binU, binV } = this.tones;
    const { trust, match } = this.plate;
    const { evidence, bins, onDancer, inRoom, lookedUp } = this;
    const floor = box.bottom - FLOOR_SHARE * (box.bottom - box.top);
    evidence.fill(0);
    lookedUp.fill(-1);
    const { presence, familiar } = this;
    const { still } = this.plate;
    presence.fill(0);
    const lively = Math.min(1, this.plate.activity(cellsWithin(box, area)) / LIVELY);
    const stillPeak = STILL_PEAK * lively,
      stillOdds = STILL_ODDS * lively;
    for (let row = area.top; row < area.bottom; row++) {
      const band = bandOf(row, box);
      const rowShare = band > 0 && band <= BODY_BANDS ? 1 / (box.bottom - box.top) : 0;
      for (let i = row * COLUMNS + area.left, end = row * COLUMNS + area.right; i < end; i++) {
        const bin = binY[y[i]] + binU[u[i]] + binV[v[i]];
        if (lookedUp[bin] !== band) {
          lookedUp[bin] = band;
          onDancer[bin] = (this.dancerShare(band, bin) + NEW_ON_DANCER) / ROOM_ODDS;
          familiar[bin] = this.dancerShare(band, bin) / (this.dancerShare(band, bin) + FAMILIAR);
          inRoom[bin] = this.room.share(band, bin) + NEW_IN_ROOM;
        }
        const dancer = onDancer[bin];
        const other =
          (inRoom[bin] * (1 - (1 - PLATE_MISS) * trust[i]) +
            PLATE_PEAK * match[i] +
            stillPeak * still[i] * still[i]) *
          (1 + stillOdds * still[i]);
        this.other[i] = other;
        bins[i] = bin;
        evidence[i] =
          dancer /
          (dancer +
            other +
            (row >= floor ? FLOOR_PEAK * this.plate.shading(picture, i, this.tones) : 0));
        presence[i - row * COLUMNS] += rowShare * evidence[i] * familiar[bin];
      }
    }
  }

  /** How well (0–1) the colours on a trunk at `axis` agree with the dancer's, band by band. */
  likeness({ area }: View, body: Body, axis: number): number {
    const on = cellsWithin(
      grow({ ...body.box, left: axis, right: axis }, LIKE_WIDTH * body.size, 0),
      area,
    );
    const { bins, evidence, counts } = this;
    let [sum, bands] = [0, 0];
    for (let row = on.top; row < on.bottom;) {
      const band = bandOf(row, body.box);
      const seen: number[] = [];
      let total = 0;
      for (; row < on.bottom && bandOf(row, body.box) === band; row++) {
        for (let i = row * COLUMNS + on.left, end = row * COLUMNS + on.right; i < end; i++) {
          const weight = evidence[i] + LIKE_BASE;
          if (counts[bins[i]] === 0) seen.push(bins[i]);
          counts[bins[i]] += weight;
          total += weight;
        }
      }
      for (const bin of seen) {
        sum += Math.sqrt((counts[bin] / total) * this.dancerShare(band, bin));
        counts[bin] = 0;
      }
      bands++;
    }
    return sum / Math.max(bands, BODY_BANDS / 2);
  }

  /** For each band, the running sum down the rows of how well the trunk's cells fit its first colours. */
  layout({ area }: View, body: Body): Float32Array[] {
    const on = cellsWithin(
      grow({ ...area, left: body.axis, right: body.axis }, LAYOUT_WIDTH * body.size, 0),
      area,
    );
    const { bins, other, first } = this;
    return Array.from({ length: BODY_BANDS }, (_, n) => {
      const sums = new Float32Array(ROWS + 1);
      for (let row = 0; row < ROWS; row++) {
        let sum = 0;
        if (row >= on.top && row < on.bottom)
          for (let i = row * COLUMNS + on.left, end = row * COLUMNS + on.right; i < end; i++) {
            const share = first.share(n + 1, bins[i]);
            sum += share / (share + ROOM_ODDS * other[i] + LAYOUT_FLOOR);
          }
        sums[row + 1] = sums[row] + sum / Math.max(1, on.right - on.left);
      }
      return sums;
    });
  }

  /** Learns the dancer's colours from a box round them: those that the room lacks, mostly near its middle. */
  meet(view: View, box: Edges): void {
    const { weights, evidence, bins } = this;
    const inside = cellsWithin(box, view.area);
    this.plate.still.fill(0);
    this.weigh(view, box);
    weights.fill(1);
    for (let row = inside.top; row < inside.bottom; row++) {
      weights.fill(0, row * COLUMNS + inside.left, row * COLUMNS + inside.right);
    }
    this.room.learn(bins, weights, view.area, box, 1, FULL_BAND);
    const { match } = this.plate;
    for (let round = 0; round < SEED_ROUNDS; round++) {
      for (let x = inside.left; x < inside.right; x++) {
        const off = (x + 0.5 - (box.left + box.right) / 2) / (SEED_WIDTH * (box.right - box.left));
        const central = Math.exp((-off * off) / 2);
        for (let i = inside.top * COLUMNS + x; i < inside.bottom * COLUMNS; i += COLUMNS) {
          weights[i] = central * (round === 0 ? 1 - match[i] : evidence[i]);
        }
      }
      this.first.learn(bins, weights, inside, box, 1, FULL_BAND / 4);
      this.recent.learn(bins, weights, inside, box, 1, FULL_BAND / 4);
      this.plate.still.fill(0);
      this.weigh(view, box);
    }
  }

  /** After `weigh`. `mask` is the dancer's own cells. */
  learnDancer({ area }: View, body: Body, mask: Float32Array): void {
    this.recent.learn(
      this.bins,
      mask,
      cellsWithin(body.box, area),
      body.box,
      DANCER_RATE,
      FULL_BAND,
    );
  }

  /** After `weigh`. Learns from every cell, as far as the dancer is unlikely to be in it. */
  learnRoom({ picture, area }: View, body: Body, rivals: number[]): void {
    const { weights, evidence } = this;
    const { trust, match } = this.plate;
    const near = cellsWithin(
      grow(
        body.box,
        MARGIN,
        MARGIN + Math.max(0, EXTEND * (body.size - body.box.bottom + body.box.top)),
      ),
      area,
    );
    weights.fill(0);
    for (let x = near.left; x < near.right; x++) {
      const off = (x + 0.5 - body.axis) / (CORE_WIDTH * body.size);
      const core = Math.exp((-off * off) / 2);
      const free = (1 - EDGE_GUARD) * (1 - CORE_GUARD * core);
      for (let i = near.top * COLUMNS + x; i < near.bottom * COLUMNS; i += COLUMNS) {
        const clear = 1 - evidence[i];
        weights[i] = 1 - free * (1 - MAX_GUARD + MAX_GUARD * clear * clear * clear);
      }
    }
    for (const rival of rivals) {
      const on = cellsWithin(
        grow({ ...body.box, left: rival, right: rival }, body.width / 2, 0),
        area,
      );
      for (let row = on.top; row < on.bottom; row++)
        for (let i = row * COLUMNS + on.left, end = row * COLUMNS + on.right; i < end; i++)
          weights[i] = Math.max(weights[i], RIVAL_GUARD * evidence[i]);
    }
    this.plate.learn(picture, area, this.tones, weights);
    for (let row = area.top; row < area.bottom; row++) {
      for (let i = row * COLUMNS + area.left, end = row * COLUMNS + area.right; i < end; i++) {
        const guard = weights[i];
        weights[i] =
          guard === 0 ? 1 + MOVER_WEIGHT * (trust[i] - match[i]) : (1 - guard) * match[i];
      }
    }
    this.room.learn(this.bins, weights, area, body.box, ROOM_RATE, FULL_BAND);
  }
}
