// Weighs, cell by cell, whether a picture shows the dancer or something else.

import type { Picture } from '../../types/media';
import { clamp } from '../geometry';
import { bandOf, BODY_BANDS, Palette } from './colours';
import type { Body } from './body';
import { CELLS, cellsWithin, COLUMNS, grow, type Edges } from './grid';
import { Plate } from './plate';
import { COLOUR_BINS, Tones } from './tones';

const DANCER_MIXING = 0.2;
const ROOM_MIXING = 0.15;
const DANCER_RATE = 0.02;
const ROOM_RATE = 0.06;
/** The share of the dancer's colours that stays as first seen, so that mistakes cannot take over. */
const ANCHOR = 0.25;
/** The chance of a colour that has never been seen on the dancer, or round them. */
const NEW_ON_DANCER = 0.0005;
const NEW_IN_ROOM = 0.0008;
/** The chance of a cell's colour when it matches the plate exactly. */
const PLATE_PEAK = 1;
/** How often a known cell is covered by a shadow or by somebody else. */
const PLATE_MISS = 0.15;
/** Most cells near the dancer are not the dancer. */
const ROOM_ODDS = 4;
const FULL_BAND = 15;
const MARGIN = 2;
const MOVER_WEIGHT = 1;
const SEED_ROUNDS = 3;
const SEED_WIDTH = 0.3;
const CORE_WIDTH = 0.12;
const CORE_GUARD = 0.5;
const MAX_GUARD = 0.97;
const GUARD_GAIN = 2;

/** A picture of the grid, and the cells of it that lie inside the video's picture. */
export interface View {
  picture: Picture;
  area: Edges;
}

export class Appearance {
  plate = new Plate();
  readonly tones: Tones;
  /** From `weigh`: the chance (0–1) that each cell shows the dancer, wherever they may be. */
  readonly evidence = new Float32Array(CELLS);
  readonly first = new Palette(DANCER_MIXING);
  private readonly recent = new Palette(DANCER_MIXING);
  private readonly room = new Palette(ROOM_MIXING);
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
    evidence.fill(0);
    lookedUp.fill(-1);
    for (let row = area.top; row < area.bottom; row++) {
      const band = bandOf(row, box);
      for (let i = row * COLUMNS + area.left, end = row * COLUMNS + area.right; i < end; i++) {
        const bin = binY[y[i]] + binU[u[i]] + binV[v[i]];
        if (lookedUp[bin] !== band) {
          lookedUp[bin] = band;
          onDancer[bin] = (this.dancerShare(band, bin) + NEW_ON_DANCER) / ROOM_ODDS;
          inRoom[bin] = this.room.share(band, bin) + NEW_IN_ROOM;
        }
        const dancer = onDancer[bin];
        const other = inRoom[bin] * (1 - (1 - PLATE_MISS) * trust[i]) + PLATE_PEAK * match[i];
        bins[i] = bin;
        evidence[i] = dancer / (dancer + other);
      }
    }
  }

  /** Learns the dancer's colours from a box round them: those that the room lacks, mostly near its middle. */
  meet(view: View, box: Edges): void {
    const { weights, evidence, bins } = this;
    const inside = cellsWithin(box, view.area);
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
  learnRoom({ picture, area }: View, body: Body): void {
    const { weights, evidence } = this;
    const { trust, match } = this.plate;
    const near = cellsWithin(grow(body.box, MARGIN, MARGIN), area);
    weights.fill(0);
    for (let x = near.left; x < near.right; x++) {
      const off = (x + 0.5 - body.axis) / (CORE_WIDTH * body.size);
      const core = Math.exp((-off * off) / 2);
      const ceiling = MAX_GUARD + (1 - MAX_GUARD) * core;
      for (let i = near.top * COLUMNS + x; i < near.bottom * COLUMNS; i += COLUMNS) {
        const guard = GUARD_GAIN * evidence[i] + CORE_GUARD * core;
        weights[i] = guard < ceiling ? guard : ceiling;
      }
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
