const {testEnvironment} = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

/**
 * Runs each test file in UTC and exposes `setTimeZone`. Jest gives tests a copy of `process.env`,
 * so only the environment can change the zone that `Date` uses.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = 'UTC';
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }
};
