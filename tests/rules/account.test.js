import { saveBusinessProfile } from "../../data/account/business.js";
import { seedDocuments } from "../support/database.js";
import {
  ACTIVE_STAFF,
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

beforeAll(async () => {
  ({ business, actors } = await createActors());
});

describe("users", () => {
  const getUserPath = (name) => `users/${actors[name].userId}`;

  test("a user reads their own record", async () => {
    await expectAllowed(getAs(actors.cashier, getUserPath("cashier")));
  });

  test.each(listActorsExcept("cashier"))("%s cannot read the cashier's record", async (name) => {
    await expectDenied(getAs(actors[name], getUserPath("cashier")));
  });

  test.each(ACTOR_NAMES)("%s cannot choose their own business", async (name) => {
    await expectDenied(setAs(actors[name], getUserPath(name), { businessId: business.id }));
  });
});

describe("businesses", () => {
  test.each(ACTIVE_STAFF)("%s reads the business", async (name) => {
    await expectAllowed(getAs(actors[name], business.path));
  });

  test.each(listActorsExcept(...ACTIVE_STAFF))("%s cannot read the business", async (name) => {
    await expectDenied(getAs(actors[name], business.path));
  });

  test("the owner edits the profile", async () => {
    await expectAllowed(saveBusinessProfile(actors.owner, { name: "Mawar", city: "Bogor" }));
  });

  test.each(listActorsExcept("owner"))("%s cannot edit the profile", async (name) => {
    await expectDenied(updateAs(actors[name], business.path, { name: "Anggrek" }));
  });

  test.each([
    { ownerId: "other" },
    { gateway: "midtrans" },
    { hasChatChannel: true },
    { name: "" },
    { pointsPerIdr: -1 },
  ])("the owner cannot write %j", async (fields) => {
    await expectDenied(updateAs(actors.owner, business.path, fields));
  });

  test.each(["name", "city"])("the owner cannot write a %s of 81 characters", async (field) => {
    await expectDenied(updateAs(actors.owner, business.path, { [field]: "x".repeat(81) }));
  });

  test("a client cannot create a business", async () => {
    await expectDenied(setAs(actors.owner, `${business.path}2`, { ownerId: actors.owner.userId }));
  });

  test("the owner cannot delete the business directly", async () => {
    await expectDenied(deleteAs(actors.owner, business.path));
  });
});

describe.each([
  ["rateLimits", () => `rateLimits/${actors.owner.userId}`],
  ["credentials", () => `${business.path}/credentials/gateway`],
  ["businessDeletions", () => `businessDeletions/${business.id}`],
  ["removedListings", () => `removedListings/${business.id}`],
])("%s", (_, getPath) => {
  beforeAll(() => seedDocuments({ [getPath()]: { businessId: business.id } }));

  test.each(ACTOR_NAMES)("%s cannot read one", async (name) => {
    await expectDenied(getAs(actors[name], getPath()));
  });

  test.each(ACTOR_NAMES)("%s cannot write one", async (name) => {
    await expectDenied(setAs(actors[name], getPath(), { businessId: business.id }));
  });
});
