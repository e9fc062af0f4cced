// Takes the README's picture from the web build, with the built-in sample.

import { writeFile } from 'node:fs/promises';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import type { Page } from '@playwright/test';
import { control, withWebBuild } from '../bench/webBuild';

const PHONE = { w: 390, h: 844 };
const GAP = 24;
const AT_REST_MS = 5000;

async function tour(page: Page): Promise<Buffer[]> {
  const shots: Buffer[] = [];
  const tap = async (...names: string[]) => {
    for (const name of names) await control(page, name).click();
  };
  const shoot = async () => {
    await page.waitForTimeout(AT_REST_MS);
    shots.push(await page.screenshot());
  };
  const skip = () => page.keyboard.press('Shift+ArrowRight');

  await tap('Compare', 'Try the sample', 'Start', 'Sync');
  await control(page, 'Undo').waitFor();
  await skip();
  await shoot();
  await tap('Hide the beats', 'Auto-Zoom', 'Subscribe');
  await page.waitForTimeout(AT_REST_MS);
  await shoot();
  await tap('Back', 'Learn', 'Try the sample', 'Start');
  for (const mark of ['In', 'Out']) {
    await page.waitForTimeout(1000);
    await skip();
    await tap(mark);
  }
  await tap('+ Slot', '0.5×');
  await shoot();
  await tap('Back');
  await shoot();
  return [shots[3], ...shots.slice(0, 3)];
}

void withWebBuild(process.env.E2E_DIST, async openPage => {
  const shots = await tour(
    await openPage(() => localStorage.setItem('settings', '{"autoTips":false}')),
  );
  const canvas = createCanvas(GAP + shots.length * (PHONE.w + GAP), PHONE.h + 2 * GAP);
  const context = canvas.getContext('2d');
  context.fillStyle = '#2C2C2E';
  context.fillRect(0, 0, canvas.width, canvas.height);
  for (const [index, shot] of shots.entries()) {
    const x = GAP + index * (PHONE.w + GAP);
    context.save();
    context.beginPath();
    context.roundRect(x, GAP, PHONE.w, PHONE.h, 28);
    context.clip();
    context.drawImage(await loadImage(shot), x, GAP);
    context.restore();
  }
  await writeFile('docs/screens.jpg', await canvas.encode('jpeg', 90));
});
