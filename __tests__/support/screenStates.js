// Every screen and dialog, for the tests that apply one rule to all of them.
import {
  answerItems,
  enterText,
  openGlossary,
  press,
  rateCards,
  searchGlossary,
  selectCorrectOption,
  selectWrongOption,
} from './appDriver';
import { renderApp } from './renderApp';
import { TODAY, buildDailyLog } from './buildLearner';
import {
  ALL_MODULE_IDS,
  DUE,
  MASTERED,
  WEAK,
  buildCard,
  buildCards,
  buildLearner,
} from './screenFixtures';

const MID_COURSE = buildLearner({
  profile: {
    totalXp: 390,
    currentStreak: 2,
    longestStreak: 2,
    lastActiveDate: TODAY,
  },
  completedIds: ['alpha'],
  dailyLogs: [buildDailyLog('2027-01-09', 30), buildDailyLog(TODAY, 60)],
  cardStates: [
    ...buildCards('alpha', 10, DUE),
    buildCard('alpha-11', WEAK),
    buildCard('alpha-12', MASTERED),
  ],
});

const ALL_COMPLETE = buildLearner({
  completedIds: ALL_MODULE_IDS,
  profile: { expertBestPct: 80, lastReviewDate: TODAY },
});

/** `labels` are pressed in turn, and then runSteps(app) is called. */
const createState = ({
  name,
  learner = MID_COURSE,
  labels = [],
  runSteps,
  hasGreenBar = true,
}) => ({
  name,
  hasGreenBar,
  showState: colorScheme => {
    const app = renderApp({ learner, colorScheme });
    press(...labels);
    runSteps?.(app);
  },
});

const showErrorScreen = app => {
  // React logs each error that a boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  app.storage.setReadFailure(true);
  app.relaunchApp();
  logError.mockRestore();
};

const PLAIN_STATES = [
  { name: 'onboarding intro', learner: {} },
  { name: 'onboarding privacy', learner: {}, labels: ['Next'] },
  { name: 'onboarding goal picker', learner: {}, labels: ['Next', 'Next'] },
  { name: 'card front', labels: ['Beta', 'Flashcards'] },
  { name: 'card back', labels: ['Beta', 'Flashcards', 'Show definition'] },
  {
    name: 'returning card',
    labels: ['Beta', 'Flashcards'],
    runSteps: () => rateCards('Again', 3),
  },
  {
    name: 'quit confirmation',
    labels: ['Beta', 'Quiz', 'Right option', 'Close'],
  },
  { name: 'unanswered question', labels: ['Beta', 'Quiz'] },
  {
    name: 'wrong answer',
    labels: ['Beta', 'Quiz'],
    runSteps: selectWrongOption,
  },
  {
    name: 'right answer to a pair',
    labels: ['Alpha', 'Confusable Pairs'],
    runSteps: selectCorrectOption,
  },
  { name: 'error screen', runSteps: showErrorScreen },
];

const GREEN_BAR_STATES = [
  {
    name: 'Path of a new learner, with a toast',
    learner: buildLearner(),
    labels: ['Beta'],
  },
  { name: 'Path with a review' },
  { name: 'Path with everything done', learner: ALL_COMPLETE },
  { name: 'Module Detail', labels: ['Alpha'] },
  { name: 'locked Expert Challenge', labels: ['Expert Challenge'] },
  {
    name: 'open Expert Challenge',
    learner: ALL_COMPLETE,
    labels: ['Expert Challenge'],
  },
  {
    name: 'Summary with rewards',
    labels: ['Beta', 'Quiz'],
    runSteps: () => answerItems(3),
  },
  {
    name: 'Summary with mistakes',
    labels: ['Beta', 'Quiz'],
    runSteps: () => {
      answerItems(3, 2);
      press('Go over your 1 mistake');
    },
  },
  { name: 'Progress', labels: ['Progress'] },
  { name: 'earned achievement', labels: ['Progress', 'First Lesson'] },
  {
    name: 'unearned achievement',
    learner: buildLearner(),
    labels: ['Progress', 'Level 5'],
  },
  { name: 'glossary', runSteps: openGlossary },
  {
    name: 'glossary without a result',
    runSteps: () => {
      openGlossary();
      press('Weak');
      searchGlossary('gamma');
    },
  },
  { name: 'weak list', labels: ['Progress', 'See 1 weak term'] },
  {
    name: 'term detail',
    learner: buildLearner(),
    labels: ['Alpha', 'Alpha 1'],
  },
  {
    name: 'Settings after a failed save',
    labels: ['Settings'],
    runSteps: app => {
      app.storage.failWritesAfter(0);
      press('Sound');
    },
  },
  {
    name: 'reset dialog with an error',
    labels: ['Settings', 'Reset progress'],
    runSteps: () => {
      enterText('Type RESET to confirm', 'RES');
      press('Reset');
    },
  },
  { name: 'Privacy', labels: ['Settings', 'Privacy'] },
  { name: 'content version', labels: ['Settings', 'Content version'] },
  { name: 'Licences', labels: ['Settings', 'Licences', '@babel/runtime'] },
];

export const SCREEN_STATES = [
  ...PLAIN_STATES.map(state => createState({ ...state, hasGreenBar: false })),
  ...GREEN_BAR_STATES.map(createState),
];
