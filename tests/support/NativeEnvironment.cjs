const { TestEnvironment } = require("jest-environment-node");

const NETWORK_GLOBALS = [
  "fetch",
  "Headers",
  "Request",
  "Response",
  "AbortController",
  "TextDecoder",
];

/** Runs React Native code with the Node builds of the Firebase SDK, which reach the emulators. */
module.exports = class NativeEnvironment extends TestEnvironment {
  customExportConditions = ["require", "react-native", "node"];
  #timeouts = new Set();

  constructor(config, context) {
    super(config, context);
    // jest-expo replaces these with mocks; restoreNetworkGlobals.js restores them.
    this.global.nodeNetworkGlobals = Object.fromEntries(
      NETWORK_GLOBALS.map((name) => [name, globalThis[name]]),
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
