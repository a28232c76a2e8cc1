import {
  FOLLOW_UP_COMMANDS,
  RECOVERABLE_COMMANDS,
} from "../../../data/saves/recoverableCommands.js";
import { createSaveFields, getStoredResult } from "../../../domain/saves/saveRecord.js";
import catalog from "../../../locales/id/saves.json";
import { getErrorCode } from "../../support/errors.js";

const REQUEST = {
  userId: "sari",
  operation: "recordExpense",
  input: { saveId: "gas", amountIdr: 5000 },
};
const SAVE = createSaveFields({ ...REQUEST, result: { code: "TBT-0001" } });

test("a repeat matches despite its key order and null fields", () => {
  const input = { amountIdr: 5000, photo: null, saveId: "gas" };

  expect(getStoredResult(SAVE, { ...REQUEST, input })).toEqual({ code: "TBT-0001" });
});

test.each([
  ["input", { saveId: "gas", amountIdr: 500 }, "save/input-changed"],
  ["operation", "recordCashMovement", "save/input-changed"],
  ["userId", "dewi", "access/denied"],
])("a repeat with another %s is rejected", (field, value, expectedCode) => {
  expect(getErrorCode(() => getStoredResult(SAVE, { ...REQUEST, [field]: value }))).toBe(
    expectedCode,
  );
});

test.each(Object.keys(RECOVERABLE_COMMANDS))("a pending %s has a title", (operation) => {
  expect(catalog.pendingSaves.operations).toHaveProperty(operation);
});

test.each(Object.keys(FOLLOW_UP_COMMANDS))("the follow-up %s has its text", (operation) => {
  expect(Object.keys(catalog.followUps[operation])).toEqual([
    "sending",
    "unsent",
    "discardMessage",
  ]);
});
