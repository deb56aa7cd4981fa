import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 900 } });

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.tap('Mid-course');
});

test('a wide window shows the app in a phone-sized frame', async ({ page }) => {
  await expect(page.locator('#root')).toHaveJSProperty('clientWidth', 414);
});

test('loading a learner relaunches the app with that learner', async ({
  page,
}) => {
  await expect(page.getByLabel('12-day streak')).toBeVisible();
});

test('moving the date reaches the running app', async ({ app, page }) => {
  await page.getByLabel('12-day streak').waitFor();

  await app.tap('+7 d');

  await expect(page.getByLabel('0-day streak')).toBeVisible();
});

test('failing writes raises the toast', async ({ app, page }) => {
  await page.getByLabel('Fail writes').check();

  await app.tap('Settings', 'tab');
  await app.tap('20 XP', 'radio');

  await expect(app.getText("Progress couldn't be saved")).toBeVisible();
});

test('corrupting moduleProgress rebuilds that key only', async ({
  app,
  page,
}) => {
  await app.tap('moduleProgress');

  await expect(app.getControl('ESG basics, available')).toBeVisible();
  await expect(page.getByLabel('12-day streak')).toBeVisible();
});
