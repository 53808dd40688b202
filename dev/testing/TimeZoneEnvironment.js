const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Adds the global `setTimeZone`. A test cannot set `TZ` itself, because Jest gives it a copy of `process.env`. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
