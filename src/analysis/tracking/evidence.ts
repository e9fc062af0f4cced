// Weighs, cell by cell, whether a view shows the dancer or something else, and learns the room.

import type { Body } from './body';
import type { Costume } from './costume';
import {
  CELLS,
  cellsWithin,
  COLUMNS,
  ROWS,
  strip,
  type Edges,
  type Transform,
  type View,
} from './grid';
import { guardOf } from './guard';
import { bandOf, BODY_BANDS, Palette } from './palette';
import { PLAIN_MATCH, Plate } from './plate';
import { Stillness } from './stillness';
import { COLOUR_BINS, type Tones } from './tones';

// Each explanation of a cell gives its colour a chance, and the evidence is the dancer's share.

/** Most cells near the dancer are not the dancer. */
const ROOM_ODDS = 4.1;
/** For a colour that has never been seen on the dancer, or round them. */
const NEW_ON_DANCER = 0.0017;
const NEW_IN_ROOM = 0.00042;
/** For the plate's own colour, for a shade of it on the floor, and for one that has long stood still. */
const PLATE_CHANCE = 1.3;
const SHADE_CHANCE = 0.043;
const STILL_CHANCE = 0.0023;
/** How often a known cell is covered by somebody else: at least, and per unit of bustle. */
const COVERED = 0.075;
const COVERED_BY_BUSTLE = 0.12;
/** In a bustle, a new colour is more likely a stranger's: how fast its chance on the dancer falls. */
const NEW_BY_BUSTLE = 4.3;
/** How many times likelier a wholly still cell is to be the room. */
const STILL_ODDS = 3.6;
/** Stillness says less while the dancer's own activity is under this, as in a held pose. */
const LIVELY = 0.26;
/** The floor starts this share of the box above its bottom. */
const FLOOR_SHARE = 0.086;
/** A short box may have lost the legs, so the floor moves down by this share of what it lacks. */
const FLOOR_DROP = 0.73;
/** A colour that fills this share of a band is half sure to be the costume's, not a stranger's. */
const FAMILIAR = 0.011;

const ROOM_MIXING = 0.074;
/** How fast the room's colours are replaced, per lesson. */
const ROOM_RATE = 0.1;

/** Half the trunk's width, as a share of the size. */
const TRUNK = 0.095;
/** Keeps colours that are rare on the dancer from counting towards the layout. */
const LAYOUT_FLOOR = 0.0069;
/** A band's colours are sought this many bands from where they were. */
const LAYOUT_REACH = 2;

export class Evidence {
  readonly plate = new Plate();
  readonly stillness = new Stillness();
  /** From `weigh`: the chance (0–1) that each cell shows the dancer, wherever they may be. */
  readonly cells = new Float32Array(CELLS);
  /** From `weigh`: each column's mean over the dancer's rows, counting only familiar colours. */
  readonly presence = new Float32Array(COLUMNS);
  /** The share of the room that the plate fails to explain: other people, mostly. */
  private bustle = 0;
  /** From `weigh`: how much the dancer is moving, 0–1. */
  private lively = 1;
  private readonly room = new Palette(ROOM_MIXING);
  private readonly bins = new Uint16Array(CELLS);
  /** The chance of each cell's colour if it is not the dancer. */
  private readonly otherwise = new Float32Array(CELLS);
  /** The palettes' answers by bin, and the band that each was looked up for. */
  private readonly onDancer = new Float32Array(COLOUR_BINS);
  private readonly inRoom = new Float32Array(COLOUR_BINS);
  private readonly lookedUp = new Int8Array(COLOUR_BINS);

  constructor(
    private readonly tones: Tones,
    private readonly costume: Costume,
  ) {}

  /** Takes in a new view. Call it before anything else is asked about that view. */
  look(view: View, noise: number): void {
    this.plate.compare(view, this.tones, noise);
    this.stillness.update(view, this.tones);
  }

  /** The body is where the dancer last was; only its height and its activity count. */
  weigh(view: View, { box, size }: Body): void {
    const { plate, costume, room, cells, presence, bins, otherwise, onDancer, inRoom, lookedUp } =
      this;
    const { trust, match } = plate;
    const {
      picture: { y, u, v },
      area,
    } = view;
    const { binY, binU, binV } = this.tones;
    const stillness = this.stillness.cells;
    const lively = (this.lively = Math.min(
      1,
      this.stillness.activity(cellsWithin(box, area)) / LIVELY,
    ));
    const stillChance = (lively * STILL_CHANCE) / (255 * 255);
    const stillOdds = (lively * STILL_ODDS) / 255;
    const uncovered = (1 - Math.min(1, COVERED + COVERED_BY_BUSTLE * this.bustle)) / 255;
    const plateChance = PLATE_CHANCE / 255;
    const novel = NEW_ON_DANCER / (1 + NEW_BY_BUSTLE * this.bustle);
    const height = box.bottom - box.top;
    cells.fill(0);
    presence.fill(0);
    lookedUp.fill(-1);
    for (let row = area.top; row < area.bottom; row++) {
      const band = bandOf(row, box);
      const onBody = band > 0 && band <= BODY_BANDS;
      const onFloor =
        row >= box.bottom - FLOOR_SHARE * height + FLOOR_DROP * Math.max(0, size - height);
      const start = row * COLUMNS;
      for (let i = start + area.left, end = start + area.right; i < end; i++) {
        if (match[i] >= PLAIN_MATCH) continue;
        const bin = (bins[i] = binY[y[i]] + binU[u[i]] + binV[v[i]]);
        if (lookedUp[bin] !== band) {
          lookedUp[bin] = band;
          onDancer[bin] = costume.share(band, bin);
          inRoom[bin] = room.share(band, bin) + NEW_IN_ROOM;
        }
        const still = stillness[i];
        let other =
          inRoom[bin] * (1 - uncovered * trust[i]) +
          plateChance * match[i] +
          stillChance * (still * still);
        other *= 1 + stillOdds * still;
        if (onFloor) other += SHADE_CHANCE * plate.shading(view, i, this.tones);
        other *= ROOM_ODDS;
        const worn = onDancer[bin];
        const chance = (worn + novel) / (worn + novel + other);
        otherwise[i] = other;
        cells[i] = chance;
        if (onBody) presence[i - start] += (chance * worn) / ((worn + FAMILIAR) * height);
      }
    }
  }

  /** After `weigh`. How well (0–1) a trunk on `axis` wears the costume. */
  likeness({ picture, area }: View, body: Body, axis: number): number {
    const trunk = cellsWithin(strip(body.box, axis, TRUNK * body.size), area);
    return this.costume.likeness({
      picture,
      tones: this.tones,
      weights: this.cells,
      area: trunk,
      box: body.box,
    });
  }

  /**
   * After `weigh`. For each band of the body, how well each row of the trunk shows that band's first
   * colours, as a running sum down the rows.
   */
  layout({ area }: View, body: Body): Float32Array[] {
    const { left, top, right, bottom } = cellsWithin(
      strip(area, body.axis, TRUNK * body.size),
      area,
    );
    const { cells, bins, otherwise } = this;
    const { first } = this.costume;
    const bands = Uint8Array.from({ length: ROWS }, (_, row) => bandOf(row, body.box));
    return Array.from({ length: BODY_BANDS }, (_, n) => {
      const sums = new Float32Array(ROWS + 1);
      for (let row = 0; row < ROWS; row++) {
        let sum = 0;
        if (row >= top && row < bottom && Math.abs(bands[row] - n - 1) <= LAYOUT_REACH) {
          for (let i = row * COLUMNS + left, end = row * COLUMNS + right; i < end; i++) {
            if (cells[i] === 0) continue;
            const worn = first.share(n + 1, bins[i]);
            sum += worn / (worn + otherwise[i] + LAYOUT_FLOOR);
          }
        }
        sums[row + 1] = sums[row] + sum / Math.max(1, right - left);
      }
      return sums;
    });
  }

  /** Takes everything outside `box` as the room's colours. */
  meetRoom({ picture, area }: View, box: Edges): void {
    const { left, top, right, bottom } = cellsWithin(box, area);
    const weights = new Float32Array(CELLS).fill(1);
    for (let row = top; row < bottom; row++)
      weights.fill(0, row * COLUMNS + left, row * COLUMNS + right);
    this.room.learn({ picture, tones: this.tones, weights, area, box }, 1);
  }

  /** After `weigh`. `neighbours` are the axes of lookalikes. Gives the guard that it used. */
  learnPlate(view: View, body: Body, neighbours: number[]): Float32Array {
    const guard = guardOf(this.cells, { body, lively: this.lively, neighbours }, view.area);
    this.plate.learn(view, this.tones, guard);
    return guard;
  }

  /** Learns from every other cell. What moves counts double, since the plate cannot explain it. */
  learnRoom({ picture, area }: View, box: Edges, guard: Float32Array): void {
    const { trust, match } = this.plate;
    const weights = new Float32Array(CELLS);
    let [known, unexplained] = [1, 0];
    for (let row = area.top; row < area.bottom; row++) {
      for (
        let i = row * COLUMNS + area.left + (row & 1), end = row * COLUMNS + area.right;
        i < end;
        i += 2
      ) {
        if (guard[i] > 0) {
          weights[i] = ((1 - guard[i]) * match[i]) / 255;
          continue;
        }
        weights[i] = (255 + trust[i] - match[i]) / 255;
        known += trust[i];
        if (match[i] === 0) unexplained += trust[i];
      }
    }
    this.room.learn({ picture, tones: this.tones, weights, area, box }, ROOM_RATE);
    this.bustle = (this.bustle + unexplained / known) / 2;
  }

  regrid(toOld: Transform): void {
    this.plate.regrid(toOld);
    this.stillness.regrid(toOld);
  }
}
