import { createAuditEvent } from "../../../domain/audit/auditEvent.js";
import { listStaffAuditTotals } from "../../../domain/audit/staffTotals.js";
import { calculateSummaries } from "../../../domain/reports/calculateSummaries.js";

function createEvent([staffId, group, amountIdr], index) {
  const stamp = { staffId, staffName: "Sari", at: new Date("2027-01-08T03:00Z") };
  return createAuditEvent({
    sourceId: index,
    kind: group,
    group,
    stamp,
    branchId: "tebet",
    amountIdr,
  });
}

function listTotals(events) {
  const branches = [{ id: "tebet", timeZone: "WIB" }];
  return listStaffAuditTotals(
    calculateSummaries({ branches, transfers: [], auditEvents: events.map(createEvent) }),
  );
}

test("namesakes have separate totals, largest first", () => {
  const totals = listTotals([
    ["first", "discount", 10000],
    ["second", "difference", -185000],
    ["second", "reversal", 72000],
    ["second", "discount", 30000],
  ]);

  expect(totals).toMatchObject([
    { id: "second", shortageIdr: 185000, reversalIdr: 72000, discountIdr: 30000, totalIdr: 287000 },
    { id: "first", totalIdr: 10000 },
  ]);
});

test("an overage does not hide another session's shortage", () => {
  const totals = listTotals([
    ["sari", "difference", -20000],
    ["sari", "difference", 20000],
  ]);

  expect(totals).toMatchObject([{ shortageIdr: 20000 }]);
});
