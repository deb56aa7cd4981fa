import { content as bundledContent } from '../../content';
import { SEEDS } from '../../dev/seededLearners';
import { createContentRepository } from '../../repositories/contentRepository';

export const content = createContentRepository(bundledContent);
export const getToday = () => new Date().toISOString().slice(0, 10);

const questions = [
  ...content.modules.flatMap(module => content.getQuestions(module.id)),
  ...content.expertQuestions,
];

const escapeRegExp = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

export const buildSeed = name => SEEDS[name](bundledContent, getToday());

/** Drives the preview in `page` as a learner would. */
export const createAppDriver = (
  page,
  pagePath,
  clickLocator = locator => locator.click(),
) => {
  /** The control whose label is `label`, or continues from it after a comma. */
  const getControl = (label, role = 'button') =>
    page.getByRole(role, { name: new RegExp(`^${escapeRegExp(label)}(,|$)`) });

  const getText = text =>
    page.getByText(text, { exact: true }).filter({ visible: true }).last();

  const tap = (label, role) => clickLocator(getControl(label, role).last());

  const launch = async (storedValues = {}) => {
    await page.addInitScript(values => {
      if (!sessionStorage.getItem('isSeeded')) {
        sessionStorage.setItem('isSeeded', 'true');
        for (const [key, value] of Object.entries(values)) {
          localStorage.setItem(key, JSON.stringify(value));
        }
      }
    }, storedValues);
    await page.goto(pagePath);
  };

  const findOptions = async () => {
    await page.getByText(/^\d+ \/ \d+$/).waitFor();
    const text = await page.locator('#root').innerText();
    const question = questions.find(({ prompt }) => text.includes(prompt));
    const correctLabel = question
      ? question.options[question.correctIndex]
      : content.terms.find(({ definition }) => text.includes(definition)).term;
    const labels = await page
      .getByRole('button')
      .evaluateAll(buttons => buttons.map(button => button.ariaLabel));
    return {
      correctLabel,
      wrongLabel: labels.findLast(label => label !== correctLabel),
    };
  };

  const selectOption = async isCorrect => {
    const { correctLabel, wrongLabel } = await findOptions();
    const name = isCorrect ? correctLabel : wrongLabel;
    await clickLocator(page.getByRole('button', { name, exact: true }));
  };

  /** Answers the first `correctCount` of `itemCount` items correctly. */
  const answerItems = async (itemCount, correctCount = itemCount) => {
    for (let index = 0; index < itemCount; index += 1) {
      await selectOption(index < correctCount);
      await tap('Next');
    }
  };

  const rateCards = async ratings => {
    for (const rating of ratings) {
      await tap('Show definition');
      await tap(rating);
    }
  };

  const readStoredValue = key =>
    page.evaluate(name => JSON.parse(localStorage.getItem(name)), key);

  /** Clicks a control of the developer panel, which is hidden at phone width. */
  const usePanel = label =>
    page.locator('aside').getByText(label).dispatchEvent('click');

  return {
    page,
    getControl,
    getText,
    tap,
    launch,
    selectOption,
    answerItems,
    rateCards,
    readStoredValue,
    usePanel,
  };
};
