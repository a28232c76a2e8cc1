import { MIDNIGHT_TIMEOUT_MS, waitForBusinessDay } from "../midnight.js";

/** Loads each test file into a `describe` block that has the file's index as its title. */
export function loadTestFiles(testPaths) {
  // Frees the worker's earlier sandboxes, so that its heap stays small.
  globalThis.gc?.();

  describe.each(testPaths)("%#", (testPath) => {
    if (process.env.FIRESTORE_EMULATOR_HOST) beforeAll(waitForBusinessDay, MIDNIGHT_TIMEOUT_MS);

    require(testPath);

    afterAll(() => {
      jest.useRealTimers();
      jest.restoreAllMocks();
      jest.clearAllMocks();
    });
  });
}
