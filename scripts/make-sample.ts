// Draws the two videos behind "Try the sample". Needs ffmpeg on PATH.

import { renderScene } from './scene/render';
import { REFERENCE, TAKE } from './scene/sample';

async function makeSample(): Promise<void> {
  await renderScene(REFERENCE, 'src/assets/sample/reference.mp4', 'slow');
  await renderScene(TAKE, 'src/assets/sample/take.mp4', 'slow');
}

void makeSample();
