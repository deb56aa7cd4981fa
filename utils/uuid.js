import random from 'lodash-es/random';

/** Version 4 UUID. Hermes has no crypto, and a session id is not a secret. */
export const createUuid = () =>
  'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, placeholder =>
    (placeholder === 'x' ? random(15) : random(8, 11)).toString(16),
  );
