import type { Page } from '@playwright/test';
import { button, expect, radio, startCompare, test } from './support/app';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const autoTips = (page: Page) => page.getByRole('switch', { name: 'Auto-tips' });
const setupTip = (page: Page) => page.getByText('Pick two videos with the same music');

test('acceptance 12: 简体中文 switches every screen at once, and outlasts a restart', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Settings').click();
  await radio(page, '简体中文').click();
  await expect(heading(page, '设置')).toBeVisible();

  await button(page, '使用指南').click();
  for (const topic of ['对比', '学舞', '跟跳录制', '保存说明']) {
    await expect(heading(page, topic)).toBeVisible();
  }
  await button(page, '返回').click();
  await button(page, '升级 Pro').click();
  await expect(button(page, '订阅')).toBeVisible();
  await button(page, '关闭').click();
  await button(page, '返回').click();
  await expect(page.getByText('还没有练习记录')).toBeVisible();

  await page.reload();
  await button(page, '学舞').click();
  await expect(page.getByText('要学的舞')).toBeVisible();
  await button(page, '返回').click();
  await button(page, '对比').click();
  await button(page, '试试示例').click();
  await button(page, '开始').click();
  await expect(button(page, '同步')).toBeVisible();
});

test.describe('on a Chinese system', () => {
  test.use({ locale: 'zh-CN' });

  test('Follow System is Chinese, and English overrides it', async ({ page }) => {
    await page.goto('/');
    await button(page, '设置').click();
    await expect(radio(page, '跟随系统')).toBeChecked();
    await radio(page, 'English').click();
    await expect(heading(page, 'Settings')).toBeVisible();
    await radio(page, 'Follow System').click();
    await expect(heading(page, '设置')).toBeVisible();
  });
});

test('each screen shows its tip once, also across a restart', async ({ page }) => {
  const playerTip = page.getByText('Tap Sync to line up the music');
  await page.goto('/');
  await button(page, 'Compare').click();
  await expect(setupTip(page)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Compare').click();
  await expect(button(page, 'Start')).toBeVisible();
  await expect(setupTip(page)).toBeHidden();

  await startCompare(page);
  await expect(playerTip).toBeVisible();
  await startCompare(page);
  await expect(playerTip).toBeHidden();
});

test('the countdown and auto-tips are remembered, and no tip shows while off', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Settings').click();
  await expect(radio(page, '3 s')).toBeChecked();
  await radio(page, '5 s').click();
  await autoTips(page).click();

  await page.reload();
  await button(page, 'Compare').click();
  await expect(button(page, 'Start')).toBeVisible();
  await expect(setupTip(page)).toBeHidden();
  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await expect(radio(page, '5 s')).toBeChecked();
  await expect(autoTips(page)).not.toBeChecked();
});

test('a player’s Info button leads to the guide and its Pro Tips', async ({ page }) => {
  await startCompare(page);
  await button(page, 'Info').click();
  await button(page, 'How to Use').click();
  for (const topic of ['Compare', 'Learn', 'Follow-along', 'How saving works']) {
    await expect(heading(page, topic)).toBeVisible();
  }
  await expect(page.getByText('Pro Tips')).toHaveCount(4);
  await expect(page.getByText('{{')).toHaveCount(0);
});
