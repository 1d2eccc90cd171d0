// A test's process.env is a copy, so only an environment can change the time zone of the process.
const { TestEnvironment } = require('jest-environment-node');

/** Adds the global `setTimeZone(name)`, and restores the time zone after the test file. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (name) => {
      process.env.TZ = name;
    };
  }

  async teardown() {
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
