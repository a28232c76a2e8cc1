import { queryAuditEvents, queryUnreviewedEvents } from "../../../data/audit/auditEvents.js";
import { AUDIT_GROUPS, planAuditEvent } from "../../../domain/audit/auditEvent.js";
import { createTestBusiness } from "../../support/business.js";
import { listFieldValues } from "../../support/queries.js";

const EVENTS = [
  ["variance", "difference", "sari", "tebet"],
  ["void", "reversal", "dimas", "depok"],
  ["discount", "discount", "sari", "depok"],
];

let business;

beforeAll(async () => {
  business = await createTestBusiness();
  for (const [index, [kind, group, staffId, branchId]] of EVENTS.entries()) {
    const stamp = { staffId, staffName: staffId, at: new Date(Date.UTC(2027, 0, 8, index)) };
    const { path, fields } = planAuditEvent({ sourceId: "event", kind, group, stamp, branchId });
    await business.seed(path, fields);
  }
});

function listKinds(buildQuery, filter) {
  const params = {
    branchId: null,
    staffId: null,
    groups: AUDIT_GROUPS,
    period: "2027-01",
    timeZone: "WIB",
  };
  return listFieldValues(buildQuery(business.owner, { ...params, ...filter }), "kind");
}

describe.each([
  [{}, ["discount", "void", "variance"], ["void", "variance", "discount"]],
  [{ branchId: "depok" }, ["discount", "void"], ["void", "discount"]],
  [{ staffId: "sari" }, ["discount", "variance"], ["variance", "discount"]],
  [{ staffId: "sari", branchId: "tebet" }, ["variance"], ["variance"]],
  [{ groups: ["reversal"] }, ["void"], ["void"]],
])("with the filter %j", (filter, expectedHistory, expectedUnreviewed) => {
  test("a month lists the newest event first", async () => {
    expect(await listKinds(queryAuditEvents, filter)).toEqual(expectedHistory);
  });

  test("unreviewed events list money first", async () => {
    expect(await listKinds(queryUnreviewedEvents, filter)).toEqual(expectedUnreviewed);
  });
});
