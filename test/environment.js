const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

const DEFAULT_TIME_ZONE = 'UTC';

let canvasKitPromise;

/** Adds CanvasKit for Skia, and sets the time zone from a test file's `@timezone` docblock tag. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    process.env.TZ = context.docblockPragmas.timezone ?? DEFAULT_TIME_ZONE;
  }

  async setup() {
    await super.setup();
    canvasKitPromise ??= initializeCanvasKit();
    this.global.CanvasKit = await canvasKitPromise;
  }
};
