const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
require('./skipWorkerTeardown');

const DEFAULT_TIME_ZONE = 'Europe/Paris';

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/**
 * Starts every test in DEFAULT_TIME_ZONE and exposes a global `setTimeZone`.
 * A test cannot set TZ itself, because Jest gives it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    setTimeZone(DEFAULT_TIME_ZONE);
    this.global.setTimeZone = setTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      setTimeZone(DEFAULT_TIME_ZONE);
    }
  }
};
