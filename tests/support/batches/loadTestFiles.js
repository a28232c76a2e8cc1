import { MIDNIGHT_TIMEOUT_MS, waitForBusinessDay } from "../midnight.js";

/** Loads each test file into a `describe` block that has the file's path as its title. */
export function loadTestFiles(relativePaths) {
  // Frees the worker's earlier sandboxes. Jest reports a worker that takes over 500 ms to exit, and
  // releasing a large heap can.
  globalThis.gc?.();

  describe.each(relativePaths)("%s", (relativePath) => {
    if (process.env.FIRESTORE_EMULATOR_HOST) beforeAll(waitForBusinessDay, MIDNIGHT_TIMEOUT_MS);

    require(`../../../${relativePath}`);

    afterAll(() => {
      jest.useRealTimers();
      jest.restoreAllMocks();
      jest.clearAllMocks();
    });
  });
}
