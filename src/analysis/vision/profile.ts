// Weighted points, summed along one axis.

export interface Dot {
  x: number;
  y: number;
  weight: number;
}

export type Axis = 'x' | 'y';
/** The first and last index. */
export type Span = [number, number];

export function massOf(dots: Dot[]): number {
  return dots.reduce((sum, dot) => sum + dot.weight, 0);
}

export function within(dots: Dot[], axis: Axis, [first, last]: Span): Dot[] {
  return dots.filter(dot => dot[axis] >= first && dot[axis] <= last);
}

/** The weight within `blur` of each place. */
export function profileOf(dots: Dot[], axis: Axis, length: number, blur: number): number[] {
  const sums = new Array<number>(length).fill(0);
  for (const dot of dots) sums[dot[axis]] += dot.weight;
  return sums.map((_, k) =>
    sums.slice(Math.max(0, k - blur), k + blur + 1).reduce((a, b) => a + b),
  );
}

export function peakOf(profile: number[]): number {
  return profile.indexOf(Math.max(...profile));
}

/** How far the profile stays above `floor` either side of `start`, bridging dips of `gap` places. */
export function spread(profile: number[], start: number, floor: number, gap: number): Span {
  function walk(step: number): number {
    let last = start;
    for (let k = start; k >= 0 && k < profile.length && Math.abs(k - last) <= gap + 1; k += step) {
      if (profile[k] > floor) last = k;
    }
    return last;
  }
  return [walk(-1), walk(1)];
}

/** Where the dots lie, leaving out `share` of their weight at each end. There must be some. */
export function extentOf(dots: Dot[], axis: Axis, share: number): Span {
  const sorted = [...dots].sort((a, b) => a[axis] - b[axis]);
  const spare = share * massOf(dots);
  function firstBeyondSpare(ordered: Dot[]): number {
    let [k, passed] = [0, ordered[0].weight];
    while (passed <= spare) passed += ordered[++k].weight;
    return ordered[k][axis];
  }
  return [firstBeyondSpare(sorted), firstBeyondSpare([...sorted].reverse())];
}
