import {
  ACTOR_NAMES,
  createActors,
  deleteAs,
  expectAllowed,
  expectDenied,
  listActorsExcept,
  listAs,
  setAs,
  updateAs,
} from "../support/rules.js";

let business;
let actors;

beforeAll(async () => {
  ({ business, actors } = await createActors());
  await business.seed("auditEvents/discount", {
    branchId: "tebet",
    amountIdr: 2000,
    isReviewed: false,
  });
});

function updateEvent(name, fields) {
  return updateAs(actors[name], `${business.path}/auditEvents/discount`, fields);
}

test.each([true, false])("the owner sets isReviewed to %s", async (isReviewed) => {
  await expectAllowed(updateEvent("owner", { isReviewed }));
});

test.each([{ amountIdr: 0 }, { isReviewed: "yes" }])("the owner cannot set %j", async (fields) => {
  await expectDenied(updateEvent("owner", fields));
});

test.each(listActorsExcept("owner"))("%s cannot mark an audit event", async (name) => {
  await expectDenied(updateEvent(name, { isReviewed: true }));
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
