export const ROUTES = {
  FIRST_LAUNCH: 'FirstLaunch',
  TABS: 'Tabs',
  PATH: 'Path',
  PROGRESS: 'Progress',
  SETTINGS: 'Settings',
  MODULE_DETAIL: 'ModuleDetail',
  FLASHCARDS: 'Flashcards',
  QUESTIONS: 'Questions',
  SUMMARY: 'Summary',
  EXPERT_CHALLENGE: 'ExpertChallenge',
  GLOSSARY: 'Glossary',
  TERM_DETAIL: 'TermDetail',
  PRIVACY: 'Privacy',
  CONTENT_INFO: 'ContentInfo',
  LICENCES: 'Licences',
};

/** The route that runs each type of step. The step itself is the route's params. */
export const STEP_ROUTES = {
  module: ROUTES.MODULE_DETAIL,
  flash: ROUTES.FLASHCARDS,
  quiz: ROUTES.QUESTIONS,
  pairs: ROUTES.QUESTIONS,
  expert: ROUTES.QUESTIONS,
};
