const { TestEnvironment } = require('jest-environment-node')

/**
 * Adds the global `setTimeZone(name)`. A test's own `process.env` is a copy, so only the environment can set TZ in a
 * way that reaches Date.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup()
    this.initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone
    this.global.setTimeZone = name => (process.env.TZ = name)
  }

  async teardown() {
    process.env.TZ = this.initialTimeZone
    await super.teardown()
  }
}
