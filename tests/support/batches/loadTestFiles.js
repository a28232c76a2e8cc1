import { MIDNIGHT_TIMEOUT_MS, waitForBusinessDay } from "../midnight.js";

/** Loads each test file into a `describe` block that has the file's path as its title. */
export function loadTestFiles(relativePaths) {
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
