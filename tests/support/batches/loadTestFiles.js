import { MIDNIGHT_TIMEOUT_MS, waitForBusinessDay } from "../midnight.js";

/** Loads each test file into a `describe` block that has the file's path as its title. */
export function loadTestFiles(relativePaths) {
  // Frees the worker's earlier sandboxes, so that its heap stays small.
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
