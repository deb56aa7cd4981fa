import { screen } from '@testing-library/react-native';
import {
  answerItems,
  expectLabel,
  expectNoText,
  expectText,
  goBackBySystem,
  press,
  rateCards,
} from '../support/appDriver';
import { renderApp } from '../support/renderApp';
import { TODAY, buildDailyLog } from '../support/buildLearner';
import {
  ALL_MODULE_IDS,
  DUE,
  buildCards,
  buildLearner,
} from '../support/screenFixtures';
import { countStackScreens } from '../support/screenTree';

/** Beta, with 3 terms, is the current module. */
const renderAtBeta = learnerFields =>
  renderApp({
    learner: buildLearner({
      completedIds: ['alpha'],
      profile: { totalXp: 100 },
      ...learnerFields,
    }),
  });

const finishFlashcards = learnerFields => {
  renderAtBeta(learnerFields);
  press('Beta', 'Flashcards');
  rateCards('Good', 3);
};

const finishQuiz = (correctCount, learnerFields) => {
  renderAtBeta(learnerFields);
  press('Beta', 'Quiz');
  return answerItems(3, correctCount);
};

const finishReview = () => {
  renderAtBeta({ completedIds: [], cardStates: buildCards('alpha', 1, DUE) });
  press('Review');
  rateCards('Good');
};

const finishExpertChallenge = () => {
  renderAtBeta({ completedIds: ALL_MODULE_IDS });
  press('Expert Challenge', 'Start the challenge');
  answerItems(5);
};

describe('states', () => {
  test('a plain summary shows XP, accuracy and the daily goal, and no reward', () => {
    finishFlashcards();

    expectLabel('+16 XP earned');
    expectLabel('100% Accuracy');
    expectText('16 / 50 XP');
    expectNoText(/^(Level up|New achievement|Daily goal met|Go over)/);
  });

  test('a completed module names the module that it opened', () => {
    finishQuiz(3);

    expectText('Module complete');
    expectText('Gamma is now open');
  });

  test('a quiz under 80% says how many more right answers were needed', () => {
    renderApp();
    press('Alpha', 'Quiz');

    answerItems(10, 6);

    expectText('You needed 2 more right answers for 80%');
  });

  test("the daily goal is met with the day's earlier XP", () => {
    finishFlashcards({ dailyLogs: [buildDailyLog(TODAY, 34)] });

    expectText('Daily goal met');
    expectText('50 / 50 XP');
  });

  test('a level-up names the new level', () => {
    finishFlashcards({ profile: { totalXp: 384 } });

    expectText('You reached level 3');
  });

  test('several achievements are listed together', () => {
    finishQuiz(3, {
      completedIds: ['alpha', 'gamma'],
      profile: {
        totalXp: 1590,
        currentStreak: 6,
        longestStreak: 6,
        lastActiveDate: '2027-01-09',
      },
    });

    expect(screen.getAllByText('New achievement')).toHaveLength(3);
    ['7-Day Streak', 'Level 5', 'Curriculum Complete'].forEach(expectText);
  });
});

describe('mistakes', () => {
  test('a quiz mistake lists its question, right answer and explanation', () => {
    const [correctItem, , wrongItem] = finishQuiz(2);

    press('Go over your 1 mistake');

    expectText(wrongItem.prompt);
    expectText('Right option');
    expectText(wrongItem.explanation);
    expectNoText(correctItem.prompt);
  });

  test('a card rated Again lists its term and definition', () => {
    renderAtBeta();
    press('Beta', 'Flashcards');
    rateCards('Again');
    rateCards('Good', 3);

    press('Go over your 1 mistake');

    expectText('Beta 1');
    expectText('Definition of Beta 1.');
  });
});

describe('follow-up', () => {
  test('Try again starts a new quiz in place of the summary', () => {
    finishQuiz(1);

    press('Try again');

    expectText('1 / 3');
    expect(countStackScreens()).toBe(3);
  });

  test('flashcards that leave unseen terms offer more flashcards', () => {
    renderApp();
    press('Alpha', 'Flashcards');
    rateCards('Good', 10);

    press('More flashcards');

    expectLabel('Alpha 11');
  });

  test('flashcards that cover every term offer the quiz', () => {
    finishFlashcards();

    press('Next: Quiz');

    expectText(/^What is Beta \d\?$/);
  });

  test('a completed module offers the next module, and Back then leads to the Path', () => {
    finishQuiz(3);

    press('Next: Gamma');
    expectText('Description of Gamma.');

    press('Back');
    expectLabel('Gamma, available');
  });

  test("a review offers the current module's next step", () => {
    finishReview();

    press('Next: Flashcards · Alpha');

    expectText('1 / 10');
  });
});

describe.each([
  ['Continue', () => press('Continue')],
  ['system back', goBackBySystem],
])('%s', (name, closeSummary) => {
  test('leads to Module Detail after a module session', () => {
    finishQuiz(3);

    closeSummary();

    expectText('3 terms · Best quiz 100% · Completed');
    expect(countStackScreens()).toBe(2);
  });

  test.each([
    ['a review', finishReview],
    ['the Expert Challenge', finishExpertChallenge],
  ])('leads to the Path after %s', (sessionName, finishSession) => {
    finishSession();

    closeSummary();

    expectText('First unit');
    expect(countStackScreens()).toBe(1);
  });
});

test("Continue leads to Module Detail after a lesson from today's card, and Back to the Path", () => {
  renderAtBeta();
  press('Start');
  rateCards('Good', 3);

  press('Continue');
  expectText('Description of Beta.');

  press('Back');
  expectLabel('16 of 50 XP today');
});
