export const CORRECT_ANSWER_XP = { flash: 2, quiz: 10, pairs: 15, expert: 20 };
const AGAIN_XP = 1;
const SESSION_BONUS_XP = 10;
const LEVEL_BASE_XP = 100;

export const calculateSessionXp = (type, correct, total) =>
  correct * CORRECT_ANSWER_XP[type] +
  (type === 'flash' ? (total - correct) * AGAIN_XP : 0) +
  SESSION_BONUS_XP;

export const calculateLevel = totalXp =>
  Math.floor(Math.sqrt(totalXp / LEVEL_BASE_XP)) + 1;

export const getLevelProgress = totalXp => {
  const level = calculateLevel(totalXp);
  const startXp = LEVEL_BASE_XP * (level - 1) ** 2;
  const endXp = LEVEL_BASE_XP * level ** 2;
  return {
    level,
    remainingXp: endXp - totalXp,
    fraction: (totalXp - startXp) / (endXp - startXp),
  };
};

export const setTotalXp = (profile, totalXp) => ({
  ...profile,
  totalXp,
  level: calculateLevel(totalXp),
});
