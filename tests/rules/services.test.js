import { saveService } from "../../data/services/services.js";
import { KILOAN } from "../support/business.js";
import {
  createActors,
  deleteAs,
  expectAllowed,
  expectDenied,
  listActorsExcept,
  listAs,
  updateAs,
} from "../support/rules.js";

const READERS = ["owner", "cashier", "operator", "driver", "otherBranchCashier"];

let business;
let actors;

beforeAll(async () => {
  ({ business, actors } = await createActors());
});

test.each(READERS)("%s lists services", async (name) => {
  await expectAllowed(listAs(actors[name], `${business.path}/services`));
});

test.each(listActorsExcept(...READERS))("%s cannot list services", async (name) => {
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
