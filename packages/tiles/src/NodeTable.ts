import type { Position } from './features';

export const MAX_NODES = 6_000_000;

/** OpenStreetMap's own precision, so nothing is lost. */
const STEPS_PER_DEGREE = 1e7;

/** Positions by node id, at 20 bytes each. A Map of a few million would take most of a gigabyte. */
export class NodeTable {
  private readonly ids = new Float64Array(MAX_NODES);
  private readonly lons = new Int32Array(MAX_NODES);
  private readonly lats = new Int32Array(MAX_NODES);
  private rowsById?: Uint32Array;
  count = 0;

  add(id: number, [lon, lat]: Position): void {
    this.ids[this.count] = id;
    this.lons[this.count] = Math.round(lon * STEPS_PER_DEGREE);
    this.lats[this.count++] = Math.round(lat * STEPS_PER_DEGREE);
    this.rowsById = undefined;
  }

  find(id: number): Position | undefined {
    const idOf = (row = 0): number => this.ids[row] ?? 0;
    const rows = (this.rowsById ??= new Uint32Array(this.count)
      .map((_, row) => row)
      .sort((one, other) => idOf(one) - idOf(other)));
    let [low, high] = [0, rows.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (idOf(rows[middle]) < id) low = middle + 1;
      else high = middle;
    }
    const row = rows[low];
    if (row === undefined || idOf(row) !== id) return undefined;
    return [(this.lons[row] ?? 0) / STEPS_PER_DEGREE, (this.lats[row] ?? 0) / STEPS_PER_DEGREE];
  }
}
