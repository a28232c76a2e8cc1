import { queryAuditEvents } from "../../data/audit/auditEvents.js";
import { listFieldValues } from "../support/queries.js";
import {
  ACTOR_NAMES,
  createActors,
  deleteAs,
  expectDenied,
  listActorsExcept,
  listAs,
  setAs,
} from "../support/rules.js";

let business;
let actors;

beforeAll(async () => {
  ({ business, actors } = await createActors());
});

test.each([
  [null, ["discount"]],
  ["depok", []],
])("the owner lists the audit events of branchId %s", async (branchId, expectedKinds) => {
  const auditEvent = { kind: "discount", branchId: "tebet", businessDate: "2027-01-08" };
  await business.seed("auditEvents/discount", { ...auditEvent, at: new Date() });

  const eventQuery = queryAuditEvents(actors.owner, { branchId, period: "2027-01" });

  expect(await listFieldValues(eventQuery, "kind")).toEqual(expectedKinds);
});

test.each(listActorsExcept("owner"))("%s cannot list audit events", async (name) => {
  await expectDenied(listAs(actors[name], `${business.path}/auditEvents`));
});

test.each(ACTOR_NAMES)("%s cannot write an audit event", async (name) => {
  await expectDenied(
    setAs(actors[name], `${business.path}/auditEvents/event`, { branchId: "tebet" }),
  );
});

test("the owner cannot delete an audit event", async () => {
  await expectDenied(deleteAs(actors.owner, `${business.path}/auditEvents/discount`));
});
