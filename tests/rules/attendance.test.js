import {
  ACTOR_NAMES,
  createActors,
  deleteAs,
  expectAllowed,
  expectDenied,
  getAs,
  listActorsExcept,
  setAs,
  updateAs,
} from "../support/rules.js";

let business;
let actors;
let fields;
let path;

beforeAll(async () => {
  ({ business, actors } = await createActors());
  fields = { staffId: actors.operator.userId, branchId: "tebet", kind: "in", at: new Date() };
  path = `${business.path}/attendance/first`;
  await business.seed("attendance/first", fields);
});

test.each(["owner", "operator"])("%s reads the operator's attendance", async (name) => {
  await expectAllowed(getAs(actors[name], path));
});

test.each(listActorsExcept("owner", "operator"))(
  "%s cannot read the operator's attendance",
  async (name) => {
    await expectDenied(getAs(actors[name], path));
  },
);

test.each(ACTOR_NAMES)("%s cannot write an attendance record", async (name) => {
  await expectDenied(setAs(actors[name], `${business.path}/attendance/second`, fields));
});

test.each(["owner", "operator"])("%s cannot backdate a record", async (name) => {
  await expectDenied(updateAs(actors[name], path, { at: new Date(0) }));
});

test.each(["owner", "operator"])("%s cannot delete a record", async (name) => {
  await expectDenied(deleteAs(actors[name], path));
});
