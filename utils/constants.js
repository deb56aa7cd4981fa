export const DAILY_GOALS_XP = [20, 50, 100];
export const DEFAULT_DAILY_GOAL_XP = 50;
export const THEME_PREFERENCES = ['system', 'light', 'dark'];

export const MIN_EASE = 1.3;
export const MAX_EASE = 3;
export const MAX_INTERVAL_DAYS = 365;

export const PASS_PCT = 80;

/** Values of SessionRecord.moduleId for sessions that span all modules. */
export const REVIEW_MODULE_ID = 'review';
export const EXPERT_MODULE_ID = 'expert';
