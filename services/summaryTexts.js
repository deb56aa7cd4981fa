import { PASS_PCT, REVIEW_MODULE_ID } from '../utils/constants';
import { formatCount } from '../utils/numbers';
import { countMissingAnswers, hasMissedPassMark } from './moduleProgress';

const describeUnlock = ({ unlockedModuleId, moduleId }, content) => {
  if (unlockedModuleId) {
    return `${content.getModule(unlockedModuleId).title} is now open`;
  }
  return content.getNextModule(moduleId)
    ? `You passed ${content.getModule(moduleId).title}`
    : 'You have reached the end of the path';
};

const PLAIN_TITLES = {
  flash: 'Lesson complete',
  quiz: 'Quiz passed',
  pairs: 'Pairs complete',
  expert: 'Challenge passed',
};

/** Summary's header: { title, message, pose }. */
export const describeOutcome = (summary, content) => {
  const { type, moduleId, correct, total } = summary;
  if (summary.hasCompletedModule) {
    return {
      title: 'Module complete',
      message: describeUnlock(summary, content),
      pose: 'celebrating',
    };
  }
  if (hasMissedPassMark(summary)) {
    const missingCount = countMissingAnswers(correct, total);
    return {
      title: correct >= total / 2 ? 'Almost there' : 'Keep going',
      message: `You needed ${formatCount(missingCount, 'more right answer')} for ${PASS_PCT}%`,
      pose: 'thinking',
    };
  }
  return {
    title:
      moduleId === REVIEW_MODULE_ID ? 'Review complete' : PLAIN_TITLES[type],
    message:
      type === 'flash'
        ? `You knew ${correct} of ${formatCount(total, 'card')}`
        : `You got ${correct} of ${total} right`,
    pose: 'celebrating',
  };
};

/** The level-up and new achievements: { icon, overline, title } each. */
export const listRewards = ({ newLevel, newAchievements }) => [
  ...(newLevel
    ? [
        {
          icon: 'arrow-up-bold',
          overline: 'Level up',
          title: `You reached level ${newLevel}`,
        },
      ]
    : []),
  ...newAchievements.map(({ icon, title }) => ({
    icon,
    overline: 'New achievement',
    title,
  })),
];
