const { TestEnvironment } = require('jest-environment-node');

/**
 * Runs a test file in Europe/Berlin, which has daylight saving time. A test
 * cannot set `TZ` itself, because Jest gives it a copy of `process.env`.
 */
module.exports = class BerlinEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.originalTimeZone = process.env.TZ;
    process.env.TZ = 'Europe/Berlin';
  }

  async teardown() {
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
