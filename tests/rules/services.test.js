import { serverTimestamp } from "firebase/firestore";
import { addStarterGroups, saveServiceGroup } from "../../data/services/services.js";
import { STARTER_SERVICES } from "../../domain/services/starterServices.js";
import { KILOAN } from "../support/business.js";
import { createSecondClient } from "../support/clients.js";
import {
  ACTIVE_STAFF,
  createActors,
  deleteAs,
  expectAllowed,
  expectDenied,
  getAs,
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

test("the owner adds the whole starter list in one commit", async () => {
  const groupIds = STARTER_SERVICES.map(({ groupId }) => groupId);

  await expectAllowed(addStarterGroups(actors.owner, { groupIds }));
});

test("only one of two simultaneous services gets a name", async () => {
  const terms = { ...KILOAN, speeds: [KILOAN] };
  const secondDevice = await createSecondClient(actors.owner);
  const outcomes = await Promise.allSettled([
    saveServiceGroup(actors.owner, { ...terms, groupId: "first", name: "Helm" }),
    saveServiceGroup(secondDevice, { ...terms, groupId: "second", name: "HELM" }),
  ]);

  expect(outcomes.map(({ status, reason }) => reason?.code ?? status).sort()).toEqual([
    "fulfilled",
    "service/name-taken",
  ]);
});

test.each(listActorsExcept("owner"))("%s cannot read the catalog's lock", async (name) => {
  const path = `${business.path}/locks/services`;

  await expectDenied(getAs(actors[name], path));
});

test.each(listActorsExcept("owner"))("%s cannot write the catalog's lock", async (name) => {
  const path = `${business.path}/locks/services`;

  await expectDenied(setAs(actors[name], path, { updatedAt: serverTimestamp() }));
});

describe("the price list's settings", () => {
  const settings = {
    rounding: { stepIdr: 500, mode: "down" },
    maxDiscountPercent: 12.5,
    fragrances: ["Snappy"],
  };

  test("the owner changes them", async () => {
    await expectAllowed(updateAs(actors.owner, business.path, settings));
  });

  test.each(listActorsExcept("owner"))("%s cannot change them", async (name) => {
    await expectDenied(updateAs(actors[name], business.path, { maxDiscountPercent: null }));
  });

  test.each([
    { rounding: { stepIdr: 250, mode: "down" } },
    { rounding: { stepIdr: 500, mode: "up" } },
    { maxDiscountPercent: 101 },
    { fragrances: [1] },
  ])("the owner cannot write %j", async (fields) => {
    await expectDenied(updateAs(actors.owner, business.path, fields));
  });
});

test.each(listActorsExcept("owner"))("%s cannot change a price", async (name) => {
  await expectDenied(updateAs(actors[name], `${business.path}/services/kiloan`, { priceIdr: 1 }));
});

test.each([
  { priceIdr: -1 },
  { priceIdr: 0.5 },
  { unit: "litre" },
  { name: "" },
  { speed: "instant" },
  { category: "food" },
  { favoriteRank: -1 },
  { branchPricesIdr: { tebet: -1 } },
  { branchPricesIdr: { tebet: 0.5 } },
  { excludedBranchIds: [1] },
  { extra: true },
])("the owner cannot write %j", async (fields) => {
  await expectDenied(updateAs(actors.owner, `${business.path}/services/kiloan`, fields));
});

test("the owner cannot delete a service", async () => {
  await expectDenied(deleteAs(actors.owner, `${business.path}/services/kiloan`));
});

test("a service cannot have an oversized id", async () => {
  const { id, ...fields } = await business.read("services/kiloan");
  const path = `${business.path}/services/${OVERSIZED_ID}`;

  await expectDenied(setAs(actors.owner, path, { ...fields, createdAt: serverTimestamp() }));
});
