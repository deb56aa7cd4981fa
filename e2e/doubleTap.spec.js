import { expect } from '@playwright/test';
import { buildSeed } from './support/appDriver';
import { test } from './support/fixtures';

const doubleTap = locator => locator.dblclick({ delay: 40 });

test.beforeEach(async ({ app }) => {
  await app.launch(buildSeed('New'));
  await app.tap('ESG basics');
});

test('a double tap on Show definition rates nothing', async ({ app }) => {
  await app.tap('Flashcards');

  await doubleTap(app.getControl('Show definition'));

  await expect(app.getControl('Hard')).toBeVisible();
  expect(await app.readStoredValue('cardStates')).toEqual([]);
});

test('a double tap on Good leaves the next card unflipped', async ({ app }) => {
  await app.tap('Flashcards');
  await app.tap('Show definition');

  await doubleTap(app.getControl('Good'));

  await expect(app.getText('2 / 10')).toBeVisible();
  await expect(app.getControl('Show definition')).toBeVisible();
});

test('a double tap on the last Next stays on Summary', async ({ app }) => {
  await app.tap('Quiz');
  await app.answerItems(9);
  await app.selectOption(true);

  await doubleTap(app.getControl('Next'));

  await expect(app.getText('Module complete')).toBeVisible();
  expect(await app.readStoredValue('sessionRecords')).toHaveLength(1);
});
