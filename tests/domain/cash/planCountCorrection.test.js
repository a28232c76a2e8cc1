import { createCashSessionFields } from "../../../domain/cash/cashSession.js";
import { planCountCorrection } from "../../../domain/cash/planCountCorrection.js";
import { getErrorCode } from "../../support/errors.js";

const at = new Date("2027-01-08T03:00Z");

/** Plans the owner's correction of Sari's opening from Rp100.000 to Rp10.000. */
function planOpeningCorrection(sessionFields) {
  const opening = {
    branchId: "tebet",
    staff: { id: "sari", name: "Sari" },
    openingIdr: 100000,
    openedAt: at,
  };
  const records = {
    staff: { id: "dewi", name: "Dewi", role: "owner" },
    cashSession: { ...createCashSessionFields(opening), id: "morning", ...sessionFields },
    correction: null,
  };
  const input = { field: "openingIdr", expectedIdr: 100000, amountIdr: 10000, reason: "Salah" };
  return planCountCorrection(records, input, { sourceId: "correction", at });
}

test("the audit event names the cashier, both amounts and the author", () => {
  const { fields } = planOpeningCorrection().find(({ path }) => path.startsWith("auditEvents/"));

  expect(fields).toMatchObject({
    staffId: "sari",
    amountIdr: -90000,
    subject: "Rp100.000 → Rp10.000 · Dewi",
  });
});

test("an opening below what the open session has paid out is rejected", () => {
  const code = getErrorCode(() => planOpeningCorrection({ expensesIdr: 50000 }));

  expect(code).toBe("cash-session/insufficient-cash");
});
