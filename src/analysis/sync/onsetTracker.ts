import { BAND_COUNT } from './bandEnergy';

export interface OnsetTracker {
  bands: Int8Array[];
  strength: Float32Array;
  push(energy: Float64Array): void;
}

/** Turns band energies, frame by frame, into onset envelopes. */
export function createOnsetTracker(frames: number): OnsetTracker {
  const bands = Array.from({ length: BAND_COUNT }, () => new Int8Array(frames));
  const strength = new Float32Array(frames);
  const [level, previous, rises, mean, power] = Array.from(
    { length: 5 },
    () => new Float64Array(BAND_COUNT),
  );
  let frame = 0;
  let peak = 0;
  return {
    bands,
    strength,
    push(energy) {
      const slow = 1 / Math.min(frame + 1, 128);
      const fast = 1 / Math.min(frame + 1, 24);
      let common = 0;
      for (let band = 0; band < BAND_COUNT; band++) {
        const now = energy[band];
        const before = frame ? previous[band] : now;
        const floor = 0.01 * (level[band] += (now - level[band]) * slow) + 1e-12;
        const rise = now > before ? Math.log((now + floor) / (before + floor)) : 0;
        previous[band] = now;
        common += rises[band] = rise - (mean[band] += (rise - mean[band]) * fast);
      }
      common /= BAND_COUNT;
      for (let band = 0; band < BAND_COUNT; band++) {
        const own = rises[band] - common;
        const spread = (power[band] += (own * own - power[band]) * fast);
        bands[band][frame] = (24 * own) / Math.sqrt(spread + 0.02);
      }
      peak = Math.max(0.99 * peak, common, 0.2);
      strength[frame++] = Math.max(0, common / peak);
    },
  };
}
