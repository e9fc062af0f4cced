import type { Page } from '@playwright/test';
import { button, pick, video, videosReady } from './app';

/** From a fresh page to the Learn Player, with a file or else the sample. */
export async function startLearn(page: Page, file?: string) {
  await page.goto('/');
  await button(page, 'Learn').click();
  if (file) await pick(page, button(page, 'Video'), file);
  else await button(page, 'Try the sample').click();
  await button(page, 'Start').click();
  await videosReady(page);
}

export const positionMs = (page: Page) =>
  video(page, 'A').evaluate((element: HTMLVideoElement) => 1000 * element.currentTime);

export const isPaused = (page: Page) =>
  video(page, 'A').evaluate((element: HTMLVideoElement) => element.paused);
