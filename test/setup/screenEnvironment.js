const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

const withTimeZoneControl = require('./withTimeZoneControl');

let canvasKitPromise;

module.exports = class extends withTimeZoneControl(NativeEnvironment) {
  async setup() {
    await super.setup();
    canvasKitPromise ??= initializeCanvasKit({});
    this.global.CanvasKit = await canvasKitPromise;
  }
};
