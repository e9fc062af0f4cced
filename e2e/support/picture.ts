// Measures what the panes show.

import { createCanvas, loadImage } from '@napi-rs/canvas';
import type { Page } from '@playwright/test';
import { dancerBox } from '../../scripts/scene/dancer';
import { isTakeTop, REFERENCE, TAKE } from '../../scripts/scene/sample';
import { centreOf, expect, settledBox, touch, video } from './app';

type Pane = 'A' | 'B';

export const paneBox = (page: Page, pane: Pane) => settledBox(page.getByTestId(`pane-${pane}`));

export async function zoomOf(page: Page, pane: Pane) {
  return parseFloat(await page.getByTestId(`zoom-readout-${pane}`).inputValue());
}

/** The pane, the video, the tracked box and the video's time, all from one displayed frame. */
export function snapshot(page: Page, pane: Pane) {
  return video(page, pane).evaluate((element: HTMLVideoElement, name) => {
    const boxOf = (id: string) =>
      document.querySelector(`[data-testid="${id}-${name}"]`)?.getBoundingClientRect().toJSON();
    return {
      pane: boxOf('pane'),
      picture: boxOf('video'),
      tracked: boxOf('track-box'),
      tMs: 1000 * element.currentTime,
    };
  }, pane);
}

/** Where the sample's dancer truly is on screen, from the script that drew them. */
export async function sampleDancer(page: Page, pane: Pane) {
  const shown = await snapshot(page, pane);
  const { x, y, width, height } = shown.picture;
  const box = dancerBox(pane === 'A' ? REFERENCE : TAKE, shown.tMs);
  const dancer = {
    x: x + box.x * width,
    y: y + box.y * height,
    width: box.w * width,
    height: box.h * height,
  };
  return { ...shown, dancer, share: dancer.height / shown.pane.height };
}

export const holds = (outer, inner, slack = 1) =>
  inner.x >= outer.x - slack &&
  inner.y >= outer.y - slack &&
  inner.x + (inner.width ?? 0) <= outer.x + outer.width + slack &&
  inner.y + (inner.height ?? 0) <= outer.y + outer.height + slack;

export async function drawRoundDancer(page: Page, pane: Pane) {
  await settledBox(video(page, pane));
  const { x, y, width, height } = (await sampleDancer(page, pane)).dancer;
  await touch(page, [
    [
      { x, y },
      { x: x + width, y: y + height },
    ],
  ]);
}

export async function tapPicture(page: Page, pane: Pane) {
  const { x, y } = centreOf(await paneBox(page, pane));
  await page.touchscreen.tap(x, y);
}

/** Finds the pixels of a pane's screenshot that pass a test: their middle, in window points, and area. */
async function findIn(page: Page, pane: Pane, matches: typeof isTakeTop) {
  const clip = await paneBox(page, pane);
  const image = await loadImage(await page.screenshot({ clip }));
  const context = createCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  const { data } = context.getImageData(0, 0, image.width, image.height);
  const sum = { x: 0, y: 0, area: 0 };
  for (let i = 0; i < data.length / 4; i++) {
    if (!matches(data[4 * i], data[4 * i + 1], data[4 * i + 2])) continue;
    sum.x += i % image.width;
    sum.y += Math.floor(i / image.width);
    sum.area++;
  }
  return { x: clip.x + sum.x / sum.area, y: clip.y + sum.y / sum.area, area: sum.area };
}

export const takeTopIn = (page: Page, pane: Pane) => findIn(page, pane, isTakeTop);

export const litAreaIn = async (page: Page, pane: Pane) =>
  (await findIn(page, pane, (...levels) => Math.max(...levels) > 60)).area;

/** Waits until both smart crops have eased in. */
export async function smartCropReady(page: Page) {
  await expect(page.locator('[role=img][aria-busy=false]')).toHaveCount(2, { timeout: 60_000 });
  await settledBox(video(page, 'A'));
  await settledBox(video(page, 'B'));
}
