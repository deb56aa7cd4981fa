// Each tour visits some screen states and calls capture(name) in each.
import { addDays } from '../../utils/dates';
import { buildSeed, content, getToday } from './appDriver';

const repeatValue = (value, count) => Array(count).fill(value);

const withProfile = (seed, changes) => ({
  ...seed,
  profile: { ...seed.profile, ...changes },
});

const searchGlossary = (app, text) => app.page.getByRole('textbox').fill(text);

const longestTerm = content.terms.reduce((longest, term) =>
  JSON.stringify(term).length > JSON.stringify(longest).length ? term : longest,
);

export const TOURS = {
  onboarding: async (app, capture) => {
    await app.launch();
    await capture('intro');
    await app.tap('Next');
    await capture('private');
    await app.tap('Next');
    await capture('goal');
    await app.tap('Start learning');
    await capture('path-new');
    await app.tap('Sustainability concepts');
    await capture('path-locked-toast');
    await app.tap('Progress', 'tab');
    await capture('progress-first-day');
  },

  flashcards: async (app, capture) => {
    await app.launch(buildSeed('New'));
    await app.tap('ESG basics');
    await capture('module-new');
    await app.tap('Flashcards');
    await capture('front');
    await app.tap('ESG');
    await capture('back');
    await app.tap('Again');
    await app.tap('Close');
    await capture('quit');
    await app.tap('Keep going');
    await app.rateCards(repeatValue('Good', 9));
    await capture('repeat');
    await app.rateCards(['Hard']);
    await capture('summary-first-lesson');
    await app.tap('Continue');
    await capture('module-in-progress');
  },

  quiz: async (app, capture) => {
    await app.launch(buildSeed('Mid-course'));
    await capture('path-mid-course');
    await app.tap('Assurance and filing');
    await app.tap('Quiz');
    await capture('unanswered');
    await app.selectOption(false);
    await capture('wrong');
    await app.tap('Next');
    await app.selectOption(true);
    await capture('correct');
    await app.tap('Next');
    await app.answerItems(8, 6);
    await capture('summary-under-80');
    await app.tap('Go over your 3 mistakes');
    await capture('summary-mistakes');
    await app.tap('Try again');
    await app.answerItems(10, 9);
    await capture('summary-module-complete');
    await app.tap('Continue');
    await capture('module-completed');
  },

  pairs: async (app, capture) => {
    await app.launch(buildSeed('Mid-course'));
    await app.tap('ESRS');
    await app.tap('Confusable Pairs');
    await capture('unanswered');
    await app.selectOption(false);
    await capture('wrong');
    await app.tap('Next');
    await app.selectOption(true);
    await capture('correct');
    await app.tap('Next');
    await app.answerItems(6);
    await capture('summary-level-up');
  },

  review: async (app, capture) => {
    await app.launch(buildSeed('Long absence'));
    await capture('path-backlog');
    await app.tap('Progress', 'tab');
    await capture('progress-broken-streak');
    await app.tap('Path', 'tab');
    await app.tap('Review');
    await app.rateCards(repeatValue('Good', 10));
    await capture('summary-plain');
    await app.tap('Continue');
    await capture('path-review-done');
  },

  curriculum: async (app, capture) => {
    await app.launch({ ...buildSeed('One module left'), dailyLogs: [] });
    await capture('path-expert-locked');
    await app.tap('Expert Challenge');
    await capture('expert-locked');
    await app.tap('Back');
    await app.tap(content.modules.at(-1).title);
    await app.tap('Quiz');
    await app.answerItems(10);
    await capture('summary-several-achievements');
    await app.tap('Continue');
    await app.tap('Back');
    await capture('path-expert-open');
    await app.tap('Expert Challenge');
    await capture('expert-intro');
    await app.tap('Start the challenge');
    await capture('expert-unanswered');
    await app.selectOption(false);
    await capture('expert-wrong');
  },

  finished: async (app, capture) => {
    const changes = { expertBestPct: 84, lastReviewDate: getToday() };
    await app.launch(withProfile(buildSeed('All complete'), changes));
    await capture('path-done-for-today');
    await app.tap('Expert Challenge');
    await capture('expert-best-score');
  },

  progress: async (app, capture) => {
    const seed = buildSeed('Mid-course');
    const todayLog = { date: getToday(), xp: 30, goalXp: 50 };
    await app.launch({ ...seed, dailyLogs: [...seed.dailyLogs, todayLog] });
    await app.tap('Progress', 'tab');
    await capture('active');
    await app.tap('30-Day Streak');
    await capture('achievement-unearned');
    await app.tap('Close');
    await app.tap('7-Day Streak');
    await capture('achievement-earned');
    await app.tap('Close');
    await capture('achievements');
    await app.tap('See 9 weak terms');
    await capture('weak-list');
    await app.tap('Practise 9 weak terms');
    await app.rateCards(['Good', 'Good']);
    await app.tap('Show definition');
    await capture('weak-practice');
  },

  glossary: async (app, capture) => {
    await app.launch(buildSeed('New'));
    await app.tap('Look up any term or acronym');
    await capture('a-to-z');
    await searchGlossary(app, 'materialty');
    await capture('results');
    await app.tap('Mastered', 'radio');
    await capture('filtered-results');
    await searchGlossary(app, '');
    await capture('empty-filter');
    await app.tap('Show all');
    await searchGlossary(app, 'zzzz');
    await capture('no-result');
    await searchGlossary(app, 'cs3d');
    await app.tap('CSDDD');
    await capture('term');
    await app.tap('Add to my review');
    await app.getControl('CSDDD').scrollIntoViewIfNeeded();
    await capture('term-added');
  },

  'long-card': async (app, capture) => {
    const cardState = {
      termId: longestTerm.id,
      ease: 2.5,
      intervalDays: 50,
      dueDate: addDays(getToday(), -1),
      reps: 5,
      lapses: 0,
      lastIncorrectDate: null,
    };
    await app.launch({ ...buildSeed('New'), cardStates: [cardState] });
    await app.tap('Review');
    await capture('front');
    await app.tap('Show definition');
    await capture('back');
  },

  settings: async (app, capture) => {
    await app.launch(buildSeed('Mid-course'));
    await app.tap('Settings', 'tab');
    await capture('main');
    for (const name of ['Privacy', 'Content version']) {
      await app.tap(name);
      await capture(name.toLowerCase().replace(' ', '-'));
      await app.tap('Back');
    }
    await app.tap('Licences');
    await app.tap('@babel/runtime');
    await capture('licences');
    await app.tap('Back');
    await app.tap('Reset progress');
    await app.tap('Reset');
    await capture('reset');
    await app.tap('Cancel');
    await app.usePanel('Fail writes');
    await app.tap('Sound', 'switch');
    await capture('save-failure');
  },
};

/** States that a keyboard shortens. Run these in a viewport without its height. */
export const KEYBOARD_TOURS = {
  keyboard: async (app, capture) => {
    await app.launch(buildSeed('Mid-course'));
    await app.tap('Look up any term or acronym');
    await searchGlossary(app, 'scope');
    await capture('glossary');
    await app.tap('Back');
    await app.tap('Settings', 'tab');
    await app.tap('Reset progress');
    await app.page.getByRole('textbox').fill('RES');
    await capture('reset');
  },
};

/** States in which React logs the error that it caught. */
export const ERROR_TOURS = {
  error: async (app, capture) => {
    await app.launch(buildSeed('Mid-course'));
    await app.usePanel('Fail reads');
    await capture('restart');
  },
};
