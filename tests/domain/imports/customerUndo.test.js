import { createCustomerFields } from "../../../domain/customers/customer.js";
import { planCustomerEntryUndo } from "../../../domain/imports/planCustomerEntry.js";
import { getErrorCode } from "../../support/errors.js";

const NOW = new Date("2027-01-08T07:00:00Z");
const profile = { name: "Rina", phone: null, address: "" };
const customer = {
  ...createCustomerFields({ businessId: "melati", profile, createdAt: NOW }),
  id: "rina",
};
const entry = {
  id: "rina",
  recordId: "rina",
  action: "create",
  balances: { points: 0, balanceIdr: 0 },
};

function planUndo(isMergeTarget) {
  return planCustomerEntryUndo(
    { customer, isMergeTarget, orders: [], prepaidEntries: [] },
    entry,
    NOW,
  );
}

test("deletes an unused customer", () => {
  expect(planUndo(false).writes).toMatchObject([
    { path: "customers/rina", fields: { deleted: true } },
  ]);
});

test("keeps a customer into whom another was merged", () => {
  expect(getErrorCode(() => planUndo(true))).toBe("import/record-used");
});
