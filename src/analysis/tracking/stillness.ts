// How long each cell has kept its brightness. Rooms stand still and dancers rarely do, which helps
// where the room behind the dancer has never been seen.

import { CELLS, COLUMNS, type Edges, type Transform, type View } from './grid';
import { regridLayers } from './regrid';
import { LEVEL, type Tones } from './tones';

/** How far a cell that holds its brightness moves towards being wholly still, per frame. */
const SETTLING = 0.27;
/** A step of brightness under this many levels is noise. */
const QUIET_LEVELS = 8.2;

export class Stillness {
  /** 0 for a cell that has just changed, up to 255. */
  readonly cells = new Uint8Array(CELLS);
  private readonly last = new Int16Array(CELLS);
  /** How much of its stillness a cell keeps after a step of so many levels, out of 256. */
  private readonly kept = Uint16Array.from(
    { length: 1024 },
    (_, step) => 256 * Math.min(1, (QUIET_LEVELS / step) ** 2),
  );

  update({ picture: { y }, area }: View, { luma }: Tones): void {
    const { cells, last, kept } = this;
    const settling = Math.round(256 * SETTLING) | 0;
    const toLevels = Math.log2(LEVEL) | 0;
    for (let row = area.top; row < area.bottom; row++) {
      for (let i = row * COLUMNS + area.left, end = row * COLUMNS + area.right; i < end; i++) {
        const now = luma[y[i]];
        const step = now - last[i];
        const still = cells[i];
        last[i] = now;
        cells[i] =
          ((still + (((255 - still) * settling) >> 8)) *
            kept[(step < 0 ? -step : step) >> toLevels]) >>
          8;
      }
    }
  }

  /** How much has moved in `area` of late, 0–1. */
  activity(area: Edges): number {
    const { cells } = this;
    let sum = 0;
    for (let row = area.top; row < area.bottom; row++) {
      for (let i = row * COLUMNS + area.left, end = row * COLUMNS + area.right; i < end; i++) {
        const moving = 255 - cells[i];
        sum += moving * moving;
      }
    }
    const count = (area.right - area.left) * (area.bottom - area.top);
    return count > 0 ? sum / (count * 255 * 255) : 1;
  }

  regrid(toOld: Transform): void {
    regridLayers([this.cells, this.last], toOld);
  }
}
