const { TestEnvironment } = require('jest-environment-node');

/** Sets the host time zone. A test cannot, because Jest gives it only a copy of `process.env`. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    process.env.TZ = config.projectConfig.globals.HOST_TIME_ZONE;
    super(config, context);
  }
};
