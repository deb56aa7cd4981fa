import { expect } from '@playwright/test';
import { buildSeed } from './support/appDriver';
import { test } from './support/fixtures';

const TEN_GOOD_RATINGS = Array(10).fill('Good');

test('a new learner unlocks the second module, and a reload keeps it', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.tap('Next');
  await app.tap('Next');
  await app.tap('Start learning');
  await app.tap('Start');
  await app.rateCards(TEN_GOOD_RATINGS);
  await app.tap('Continue');
  await app.tap('Quiz');
  await app.answerItems(10, 8);
  await app.tap('Continue');
  await app.tap('Confusable Pairs');
  await app.answerItems(8);

  await page.reload();

  await expect(app.getControl('ESG basics, completed')).toBeVisible();
  await expect(
    app.getControl('Sustainability concepts, available'),
  ).toBeVisible();
  await expect(page.getByLabel('250 of 50 XP today')).toBeVisible();
});

test('acceptance 11: a session completes with the network off and makes no request', async ({
  app,
  page,
  context,
}) => {
  await app.launch(buildSeed('New'));
  await app.tap('ESG basics');
  // A phone has the fonts installed.
  await page.evaluate(() =>
    Promise.all([...document.fonts].map(font => font.load())),
  );
  const requestedUrls = [];
  page.on('request', request => requestedUrls.push(request.url()));
  page.on('websocket', socket => requestedUrls.push(socket.url()));
  await context.setOffline(true);

  await app.tap('Quiz');
  await app.answerItems(10);

  await expect(app.getText('Module complete')).toBeVisible();
  expect(requestedUrls).toEqual([]);
});

test('scrolling the intro sideways reaches the goal picker', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.getText('Speak fluent ESG').hover();

  await page.mouse.wheel(780, 0);

  await expect(app.getControl('Start learning')).toBeVisible();
});
