import { expect } from '@playwright/test';
import { buildSeed } from './support/appDriver';
import { test } from './support/fixtures';
import { TOURS } from './support/screenTours';

const SMALL_VIEWPORT = { width: 320, height: 568 };

/** Texts that are wider than their own box or than their parent. */
const listOverflowingTexts = page =>
  page.evaluate(() =>
    [...document.body.querySelectorAll('[dir=auto]')]
      .filter(
        element =>
          element.checkVisibility({ visibilityProperty: true }) &&
          !element.closest('[aria-hidden=true]') &&
          getComputedStyle(element).textOverflow !== 'ellipsis' &&
          element.scrollWidth >
            Math.min(element.clientWidth, element.parentElement.clientWidth) +
              1,
      )
      .map(element => element.textContent),
  );

for (const [textSize, pagePath] of [
  ['normal', '/'],
  ['200%', '/?fontScale=2'],
]) {
  test.describe(`on a small phone with ${textSize} text`, () => {
    test.use({ viewport: SMALL_VIEWPORT, pagePath });

    for (const [tourName, runTour] of Object.entries(TOURS)) {
      test(`the ${tourName} tour reaches every control, and no text overflows`, async ({
        app,
        page,
      }) => {
        await runTour(app, stateName =>
          expect.poll(() => listOverflowingTexts(page), stateName).toEqual([]),
        );
      });
    }
  });
}

test.describe('on a small phone', () => {
  test.use({ viewport: SMALL_VIEWPORT });

  test('both marked options stay in view after a wrong answer', async ({
    app,
    page,
  }) => {
    await app.launch(buildSeed('New'));
    await app.tap('ESG basics');
    await app.tap('Quiz');

    await app.selectOption(false);

    for (const name of [/, correct answer$/, /, your answer, wrong$/]) {
      await expect(page.getByRole('button', { name })).toBeInViewport({
        ratio: 0.95,
      });
    }
  });
});

test('the Path opens at the current module', async ({ app }) => {
  await app.launch(buildSeed('One module left'));

  await expect(
    app.getControl('The European Green Deal, available'),
  ).toBeInViewport({ ratio: 1 });
});

test('recycled Path rows show their own status after scrolling away and back', async ({
  app,
  page,
}) => {
  await app.launch(buildSeed('Mid-course'));
  await app.getControl('ESRS').hover();
  await page.mouse.wheel(0, 20000);
  await expect(app.getControl('Expert Challenge, locked')).toBeInViewport();

  await page.mouse.wheel(0, -20000);

  for (const title of [
    'ESG basics',
    'Sustainability concepts',
    'Materiality and stakeholders',
  ]) {
    await expect(app.getControl(`${title}, completed`)).toBeInViewport();
  }
});
