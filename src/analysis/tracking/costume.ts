// What the dancer looks like. It is all that the tracker keeps across a loss or a cut.

import { COLUMNS } from './grid';
import { bandOf, BODY_BANDS, Palette, type Swatch } from './palette';
import { COLOUR_BINS } from './tones';

/** Dancers bend and raise their arms, so a colour is expected away from its own height too. */
const MIXING = 0.31;
/** The share of the colours that stays as first seen, so that mistakes cannot take over. */
const ANCHOR = 0.8;
/** How fast the rest follows the dancer, per lesson. */
const LEARNING_RATE = 0.037;
/** Every cell of a trunk counts this much towards its likeness, on top of its evidence. */
const BASE_WEIGHT = 0.052;

export class Costume {
  readonly first = new Palette(MIXING);
  private readonly recent = new Palette(MIXING);
  private readonly counts = new Float32Array(COLOUR_BINS);

  /** The share of a band that has this colour. Above and below the body, the nearest band's. */
  share(band: number, bin: number): number {
    const onBody = band < 1 ? 1 : band > BODY_BANDS ? BODY_BANDS : band;
    return ANCHOR * this.first.share(onBody, bin) + (1 - ANCHOR) * this.recent.share(onBody, bin);
  }

  reset(swatch: Swatch): void {
    this.first.learn(swatch, 1);
    this.recent.learn(swatch, 1);
  }

  learn(swatch: Swatch): void {
    this.recent.learn(swatch, LEARNING_RATE);
  }

  /** How well (0–1) the swatch agrees with the costume: the bands' mean Bhattacharyya coefficient. */
  likeness({
    picture: { y, u, v },
    tones: { binY, binU, binV },
    weights,
    area,
    box,
  }: Swatch): number {
    const { counts } = this;
    let [sum, bands] = [0, 0];
    for (let row = area.top; row < area.bottom; bands++) {
      const band = bandOf(row, box);
      const seen: number[] = [];
      let total = 0;
      for (; row < area.bottom && bandOf(row, box) === band; row++) {
        for (let i = row * COLUMNS + area.left, end = row * COLUMNS + area.right; i < end; i++) {
          const weight = weights[i] + BASE_WEIGHT;
          const bin = binY[y[i]] + binU[u[i]] + binV[v[i]];
          if (counts[bin] === 0) seen.push(bin);
          counts[bin] += weight;
          total += weight;
        }
      }
      for (const bin of seen) {
        sum += Math.sqrt((counts[bin] / total) * this.share(band, bin));
        counts[bin] = 0;
      }
    }
    // A dancer who is half out of the picture is judged by the half that shows.
    return sum / Math.max(bands, BODY_BANDS / 2);
  }
}
