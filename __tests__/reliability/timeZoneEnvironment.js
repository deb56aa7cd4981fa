const { TestEnvironment } = require('jest-environment-node');

/**
 * Adds `setTimeZone` to the test's globals. A test has only a copy of
 * process.env, whereas assigning the real TZ makes Node reload the time zone.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.initialTimeZone = process.env.TZ;
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    if (this.initialTimeZone === undefined) {
      delete process.env.TZ;
    } else {
      process.env.TZ = this.initialTimeZone;
    }
    await super.teardown();
  }
};
