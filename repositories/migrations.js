import { parseProfile } from './learnerSchemas';

/**
 * MIGRATIONS[n] converts the stored JSON values from schema version n + 1 to
 * n + 2. Each one must be idempotent and accept corrupt values, because a lost
 * profile restarts from version 1.
 */
export const MIGRATIONS = [];

/** Returns `storedValues` itself only when no migration ran. */
export const runMigrations = (storedValues, migrations) =>
  migrations
    .slice(parseProfile(storedValues.profile).schemaVersion - 1)
    .reduce((values, migrate) => ({ ...migrate(values) }), storedValues);
