// Test clips, made with ffmpeg from the built-in sample and its song.

import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { SAMPLE_RATE, soundtrack } from '../../scripts/scene/music';

const FOLDER = `test-results/media-${process.pid}`;
export const REFERENCE_FILE = 'src/assets/sample/reference.mp4';
export const TAKE_FILE = 'src/assets/sample/take.mp4';
const H264 = '-c:v libx264 -preset ultrafast -pix_fmt yuv420p';

/** Each worker has its own copy, as a browser cannot read a picked file that has been written again. */
function cached(name: string, write: (path: string) => void) {
  const path = join(FOLDER, name);
  if (!existsSync(path)) {
    mkdirSync(FOLDER, { recursive: true });
    write(path);
  }
  return path;
}

export const encoded = (name: string, options: string, input?: () => Float32Array) =>
  cached(name, path =>
    execFileSync('ffmpeg', ['-v', 'error', '-y', ...options.split(/\s+/), path], {
      input: input?.(),
    }),
  );

/** A test card with this sound. */
const withSound = (name: string, sound: () => Float32Array) =>
  encoded(
    name,
    `-f lavfi -i testsrc=s=160x90:r=30 -f f32le -ar ${SAMPLE_RATE} -ac 1 -i - -shortest ${H264} -g 30`,
    sound,
  );

export const clips = {
  silent: () => encoded('silent.mp4', `-i ${TAKE_FILE} -c copy -an`),
  noise: () =>
    encoded(
      'noise.mp4',
      `-i ${TAKE_FILE} -f lavfi -i anoisesrc=r=16000:seed=1 -map 0:v -map 1 -c:v copy -t 12`,
    ),
  rotated: () => encoded('rotated.mov', `-i ${TAKE_FILE} -c copy -t 6 -metadata:s:v rotate=90`),
  /** The take, with its dancer hidden from 3 s to 6 s. */
  hidden: () =>
    encoded(
      'hidden.mp4',
      `-i ${TAKE_FILE} -t 10 -vf scale=854:480,drawbox=c=gray:t=fill:enable='between(t,3,6)' ${H264} -g 30`,
    ),
  wholeSong: () => withSound('whole-song.mp4', () => soundtrack(0, 90_000, false)),
  /** From 70 s into the song. */
  chorus: () => withSound('chorus.mp4', () => soundtrack(70_000, 12_000, true)),
  /** The song's first 8 s, three times. */
  looped: () =>
    withSound('looped.mp4', () => {
      const once = soundtrack(0, 8000, false).subarray(0, 8 * SAMPLE_RATE);
      return Float32Array.from({ length: 3 * once.length }, (_, i) => once[i % once.length]);
    }),
  /** From 1 s to 7 s of the song. */
  phrase: () => withSound('phrase.mp4', () => soundtrack(1000, 6000, true)),
  hours: (count: number) =>
    encoded(`${count}-hours.mp4`, `-f lavfi -i color=s=64x36:r=1:d=${count * 3600} ${H264}`),
};

export const unplayable = {
  empty: () => cached('empty.mp4', path => writeFileSync(path, '')),
  'not a video': () => cached('page.mp4', path => writeFileSync(path, '<html>Not found</html>')),
  'cut short': () =>
    cached('cut.mp4', path => writeFileSync(path, readFileSync(TAKE_FILE).subarray(0, 3000))),
  'sound but no picture': () => encoded('sound.mp4', `-i ${TAKE_FILE} -vn -c copy`),
  ProRes: () => encoded('prores.mov', '-f lavfi -i testsrc=s=160x90:d=1 -c:v prores'),
  'longer than 3 hours': () => clips.hours(3.1),
};
