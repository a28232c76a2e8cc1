import * as runSaveModule from "../../data/runSave.js";

/** Makes the app's next save end without a response. `isCommitted` decides whether it is stored. */
export function interruptNextSave({ isCommitted }) {
  const runSaveSpy = jest.spyOn(runSaveModule, "runSave").mockImplementation(async (...args) => {
    runSaveSpy.mockRestore();
    if (isCommitted) await runSaveModule.runSave(...args);
    throw Object.assign(new Error("no response"), { code: "unavailable", mayHaveCommitted: true });
  });
}
