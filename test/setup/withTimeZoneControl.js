/**
 * Adds `setProcessTimeZone` to a Jest environment. A test sees only a copy of `process.env`, so
 * the real `TZ` variable can be set from the environment alone.
 */
module.exports = function withTimeZoneControl(BaseEnvironment) {
  return class extends BaseEnvironment {
    async setup() {
      await super.setup();
      this.global.setProcessTimeZone = (timeZone) => {
        process.env.TZ = timeZone;
      };
      this.global.setProcessTimeZone('UTC');
    }
  };
};
