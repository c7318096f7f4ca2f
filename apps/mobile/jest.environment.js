const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Tests write literal local times in this zone. */
const DEFAULT_TIME_ZONE = 'Asia/Shanghai';

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/** A test sees only a copy of `process.env`, so it changes the zone through a global function. */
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
