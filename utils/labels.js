export const SESSION_LABELS = {
  flash: 'Flashcards',
  quiz: 'Quiz',
  pairs: 'Confusable Pairs',
  expert: 'Expert Challenge',
};

export const STRENGTH_LABELS = {
  new: 'New',
  learning: 'Learning',
  weak: 'Weak',
  mastered: 'Mastered',
};

export const formatExpertScore = bestPct =>
  bestPct === null ? 'Not attempted' : `Best score ${bestPct}%`;
