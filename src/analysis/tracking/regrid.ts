import { CELLS, COLUMNS, ROWS, type Transform } from './grid';

type Layer = Uint8Array | Int16Array | Int32Array | Float32Array;

/** Moves each layer to a new grid, whose cells `toOld` takes to the old one's. New cells are 0. */
export function regridLayers(layers: Layer[], toOld: Transform): void {
  const source = (origin: number, cell: number) => Math.floor(origin + toOld.scale * (cell + 0.5));
  const columns = Int32Array.from({ length: COLUMNS }, (_, x) => source(toOld.x, x));
  const rows = Int32Array.from({ length: ROWS }, (_, y) => source(toOld.y, y) * COLUMNS);
  const first = columns.filter(x => x < 0).length;
  const end = columns.filter(x => x < COLUMNS).length;
  for (const layer of layers) {
    const old = layer.slice();
    layer.fill(0);
    for (let y = 0; y < ROWS && first < end; y++) {
      const start = rows[y];
      if (start < 0 || start >= CELLS) continue;
      if (toOld.scale === 1) {
        layer.set(
          old.subarray(start + columns[first], start + columns[end - 1] + 1),
          y * COLUMNS + first,
        );
      } else {
        for (let x = first; x < end; x++) layer[y * COLUMNS + x] = old[start + columns[x]];
      }
    }
  }
}
