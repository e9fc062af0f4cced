import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { type Canvas, createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { angleAt, dancerAt } from './dancer';
import { reflectionOf } from './floor';
import { SAMPLE_RATE, soundtrack } from './music';
import { paintDancer } from './paintDancer';
import { paintRoom } from './rooms';
import { SCENE_FPS, type Scene } from './types';

/** A mirror shows the dancer's back, with left and right where they are in the room. */
function paintReflection(context: SKRSContext2D, scene: Scene, tMs: number): void {
  const { spot, forms } = dancerAt(scene, tMs, 180);
  const image = reflectionOf(spot);
  context.save();
  context.translate(2 * image.x * scene.width, 0);
  context.scale(-1, 1);
  paintDancer(context, { spot: image, forms });
  context.restore();
  context.fillStyle = 'rgba(200, 214, 208, 0.14)';
  context.fillRect(0, 0, scene.width, scene.height);
}

/** Gives a function that paints the scene at a time. Each call reuses the same canvas. */
export function createPainter(scene: Scene): (tMs: number) => Canvas {
  const { width, height, picture } = scene;
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  const backdrops = scene.angles.map(({ room }) => {
    const brush = createCanvas(width, height).getContext('2d');
    paintRoom(brush, room);
    return brush.getImageData(0, 0, width, height);
  });
  return tMs => {
    const angle = angleAt(scene, tMs);
    context.reset();
    context.putImageData(backdrops[scene.angles.indexOf(angle)], 0, 0);
    if (angle.room === 'mirrored') paintReflection(context, scene, tMs);
    paintDancer(context, dancerAt(scene, tMs));
    context.fillStyle = 'black';
    context.beginPath();
    context.rect(0, 0, width, height);
    context.rect(picture.x * width, picture.y * height, picture.w * width, picture.h * height);
    context.fill('evenodd');
    return canvas;
  };
}

function* framesOf(scene: Scene): Generator<Buffer> {
  const paint = createPainter(scene);
  for (let frame = 0; frame < (scene.durationMs * SCENE_FPS) / 1000; frame++) {
    yield Buffer.from(paint((frame * 1000) / SCENE_FPS).data());
  }
}

/** Writes an MP4 with a keyframe every second, through the ffmpeg on PATH. `preset` is x264's. */
export async function renderScene(scene: Scene, file: string, preset = 'veryfast'): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), 'scene-'));
  try {
    const sound = join(folder, 'sound.f32');
    await writeFile(sound, soundtrack(scene.songStartMs, scene.durationMs, scene.roomSound));
    const options = (text: string): string[] => text.split(/\s+/);
    const ffmpeg = spawn(
      'ffmpeg',
      [
        ...options(`-v error -y -f rawvideo -pix_fmt rgba -s ${scene.width}x${scene.height}
          -r ${SCENE_FPS} -i - -f f32le -ar ${SAMPLE_RATE} -ac 1 -i`),
        sound,
        ...options(`-vf scale=out_color_matrix=bt709,format=yuv420p -colorspace bt709
          -color_primaries bt709 -color_trc bt709 -c:v libx264 -preset ${preset} -crf 26
          -g ${SCENE_FPS} -sc_threshold 0 -threads 1 -c:a aac -b:a 64k -movflags +faststart`),
        file,
      ],
      { stdio: ['pipe', 'inherit', 'inherit'] },
    );
    const [[status]] = await Promise.all([
      once(ffmpeg, 'close'),
      pipeline(framesOf(scene), ffmpeg.stdin),
    ]);
    if (status !== 0) throw new Error(`ffmpeg could not write ${file}`);
  } finally {
    await rm(folder, { recursive: true });
  }
}
