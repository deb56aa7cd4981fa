import { content } from '../../content';
import { createContentRepository } from '../../repositories/contentRepository';
import frozenLearner from '../fixtures/learnerSchemaVersion1.json';
import { createDevice } from './storeHarness';

export { frozenLearner };

/** A device with the bundled content and the frozen learner; `overrides` replaces whole keys. */
export const createFrozenLearnerDevice = overrides =>
  createDevice({
    storedValues: { ...frozenLearner, ...overrides },
    content: createContentRepository(content),
  });
