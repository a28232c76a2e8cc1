import { serverTimestamp } from "firebase/firestore";
import { saveService } from "../../data/services/services.js";
import { KILOAN } from "../support/business.js";
import {
  ACTIVE_STAFF,
  createActors,
  deleteAs,
  expectAllowed,
  expectDenied,
  listActorsExcept,
  listAs,
  OVERSIZED_ID,
  setAs,
  updateAs,
} from "../support/rules.js";

let business;
let actors;

beforeAll(async () => {
  ({ business, actors } = await createActors());
});

test.each(ACTIVE_STAFF)("%s lists services", async (name) => {
  await expectAllowed(listAs(actors[name], `${business.path}/services`));
});

test.each(listActorsExcept(...ACTIVE_STAFF))("%s cannot list services", async (name) => {
  await expectDenied(listAs(actors[name], `${business.path}/services`));
});

test("the owner creates a service", async () => {
  await expectAllowed(saveService(actors.owner, { ...KILOAN, serviceId: "second" }));
});

test.each(listActorsExcept("owner"))("%s cannot change a price", async (name) => {
  await expectDenied(updateAs(actors[name], `${business.path}/services/kiloan`, { priceIdr: 1 }));
});

test.each([{ priceIdr: -1 }, { priceIdr: 0.5 }, { unit: "litre" }, { name: "" }, { extra: true }])(
  "the owner cannot write %j",
  async (fields) => {
    await expectDenied(updateAs(actors.owner, `${business.path}/services/kiloan`, fields));
  },
);

test("the owner cannot delete a service", async () => {
  await expectDenied(deleteAs(actors.owner, `${business.path}/services/kiloan`));
});

test("a service cannot have an oversized id", async () => {
  const { id, ...fields } = await business.read("services/kiloan");
  const path = `${business.path}/services/${OVERSIZED_ID}`;

  await expectDenied(setAs(actors.owner, path, { ...fields, createdAt: serverTimestamp() }));
});
