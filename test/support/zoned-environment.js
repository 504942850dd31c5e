const { TestEnvironment } = require('jest-environment-node');

/** Gives tests `setDeviceZone`. Inside Jest, `process.env` is a copy, so setting TZ there does nothing. */
module.exports = class ZonedEnvironment extends TestEnvironment {
  originalZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setDeviceZone = (zone) => (process.env.TZ = zone);
  }

  async teardown() {
    process.env.TZ = this.originalZone;
    await super.teardown();
  }
};
