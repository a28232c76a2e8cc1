const EmulatorEnvironment = require("./EmulatorEnvironment.cjs");

const NODE_GLOBAL_NAMES = [
  "fetch",
  "Headers",
  "Request",
  "Response",
  "AbortController",
  "TextDecoder",
  "performance",
];

/** Runs React Native code with the Node builds of the Firebase SDK, which reach the emulators. */
module.exports = class NativeEnvironment extends EmulatorEnvironment {
  customExportConditions = ["require", "react-native", "node"];
  #timeouts = new Set();

  constructor(config, context) {
    super(config, context);
    // In the bundle, Expo's Babel preset inlines this.
    this.global.process.env.EXPO_OS = config.projectConfig.haste.defaultPlatform;
    // jest-expo replaces these with mocks; restoreNodeGlobals.js restores them.
    this.global.nodeGlobals = Object.fromEntries(
      NODE_GLOBAL_NAMES.map((name) => [name, globalThis[name]]),
    );
    this.global.setTimeout = (callback, delayMs, ...args) => {
      const timeout = setTimeout(() => {
        this.#timeouts.delete(timeout);
        callback(...args);
      }, delayMs);
      this.#timeouts.add(timeout);
      return timeout;
    };
  }

  // An animation timer that fires after teardown would crash the worker.
  async teardown() {
    this.#timeouts.forEach(clearTimeout);
    await super.teardown();
  }
};
