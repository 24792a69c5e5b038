import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit.js';

const canvasKitPromise = initializeCanvasKit();

/** Adds the `CanvasKit` global that Skia's Jest mock draws with. */
export default class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
  }
}
