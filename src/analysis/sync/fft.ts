/** A complex signal whose length is a power of two. */
export interface Complex {
  re: Float64Array;
  im: Float64Array;
}

interface Plan {
  cos: Float64Array;
  sin: Float64Array;
  places: Uint16Array;
}

const plans = new Map<number, Plan>();

export function createComplex(size: number): Complex {
  return { re: new Float64Array(size), im: new Float64Array(size) };
}

function planFor(size: number): Plan {
  const known = plans.get(size);
  if (known) return known;
  const plan = {
    cos: new Float64Array(size),
    sin: new Float64Array(size),
    places: new Uint16Array(size),
  };
  for (let k = 0; k < size; k++) {
    plan.cos[k] = Math.cos((2 * Math.PI * k) / size);
    plan.sin[k] = Math.sin((-2 * Math.PI * k) / size);
    plan.places[k] = (plan.places[k >> 1] + (k & 1) * size) >> 1;
  }
  plans.set(size, plan);
  return plan;
}

/** Where `fft` leaves each bin: at its bit-reversed index. */
export function binPlaces(size: number): Uint16Array {
  return planFor(size).places;
}

function radix2Pass({ re, im }: Complex, { cos, sin }: Plan): void {
  const half = re.length >> 1;
  for (let p = 0, q = half; p < half; p++, q++) {
    const pRe = re[p];
    const pIm = im[p];
    const qRe = re[q];
    const qIm = im[q];
    const x = pRe - qRe;
    const y = pIm - qIm;
    const c = cos[p];
    const s = sin[p];
    re[p] = pRe + qRe;
    im[p] = pIm + qIm;
    re[q] = x * c - y * s;
    im[q] = x * s + y * c;
  }
}

/** Splits each run of `run` values into four transforms of a quarter of the length. */
function radix4Pass({ re, im }: Complex, { cos, sin }: Plan, run: number): void {
  const size = re.length;
  const quarter = run >> 2;
  const stride = size / run;
  for (let k = 0, turn = 0; k < quarter; k++, turn += stride) {
    const c1 = cos[turn];
    const s1 = sin[turn];
    const c2 = cos[2 * turn];
    const s2 = sin[2 * turn];
    const c3 = cos[3 * turn];
    const s3 = sin[3 * turn];
    for (let p = k; p < size; p += run) {
      const q = p + quarter;
      const r = q + quarter;
      const s = r + quarter;
      let x = re[p];
      let y = re[r];
      const evenSumRe = x + y;
      const evenGapRe = x - y;
      x = im[p];
      y = im[r];
      const evenSumIm = x + y;
      const evenGapIm = x - y;
      x = re[q];
      y = re[s];
      const oddSumRe = x + y;
      const oddGapRe = x - y;
      x = im[q];
      y = im[s];
      const oddSumIm = x + y;
      const oddGapIm = x - y;
      re[p] = evenSumRe + oddSumRe;
      im[p] = evenSumIm + oddSumIm;
      if (k === 0) {
        // Over a quarter of all butterflies have no rotation to apply.
        re[q] = evenSumRe - oddSumRe;
        im[q] = evenSumIm - oddSumIm;
        re[r] = evenGapRe + oddGapIm;
        im[r] = evenGapIm - oddGapRe;
        re[s] = evenGapRe - oddGapIm;
        im[s] = evenGapIm + oddGapRe;
        continue;
      }
      x = evenSumRe - oddSumRe;
      y = evenSumIm - oddSumIm;
      re[q] = x * c2 - y * s2;
      im[q] = x * s2 + y * c2;
      x = evenGapRe + oddGapIm;
      y = evenGapIm - oddGapRe;
      re[r] = x * c1 - y * s1;
      im[r] = x * s1 + y * c1;
      x = evenGapRe - oddGapIm;
      y = evenGapIm + oddGapRe;
      re[s] = x * c3 - y * s3;
      im[s] = x * s3 + y * c3;
    }
  }
}

/**
 * Transforms in place, for sizes up to 65,536. Bin k ends up at `binPlaces(size)[k]`: every caller
 * reads each bin once, so sorting them would be a wasted pass.
 */
export function fft(signal: Complex): void {
  let run = signal.re.length;
  const plan = planFor(run);
  if (Math.clz32(run) % 2 === 0) {
    radix2Pass(signal, plan);
    run >>= 1;
  }
  for (; run > 1; run >>= 2) radix4Pass(signal, plan, run);
}

/** Takes bins in their natural order, and leaves sample i, times the size, at `binPlaces(size)[i]`. */
export function inverseFft({ re, im }: Complex): void {
  fft({ re: im, im: re });
}
