import process from 'node:process';
import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit.js';

const canvasKitPromise = initializeCanvasKit();
const hostTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Adds the globals `setTimeZone` and `CanvasKit`, which Skia's Jest mock draws with. */
export default class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
    // A test's own `process.env` is a copy, which has no effect on `Date`.
    this.global.setTimeZone = (timeZone = hostTimeZone) => {
      process.env.TZ = timeZone;
    };
  }
}
