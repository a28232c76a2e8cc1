import { saveBusinessProfile } from "../../data/account/business.js";
import { queryPendingInvites } from "../../data/staff/staff.js";
import { seedDocuments } from "../support/database.js";
import { listFieldValues } from "../support/queries.js";
import {
  ACTOR_NAMES,
  createActors,
  deleteAs,
  expectAllowed,
  expectDenied,
  getAs,
  listActorsExcept,
  listAs,
  setAs,
  updateAs,
} from "../support/rules.js";

const ACTIVE_STAFF = ["owner", "cashier", "operator", "driver", "otherBranchCashier"];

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

  test("a client cannot create a business", async () => {
    await expectDenied(setAs(actors.owner, `${business.path}2`, { ownerId: actors.owner.userId }));
  });

  test("the owner cannot delete the business directly", async () => {
    await expectDenied(deleteAs(actors.owner, business.path));
  });
});

describe("staff", () => {
  const getStaffPath = (name) => `${business.path}/staff/${actors[name].userId}`;

  test.each(ACTIVE_STAFF)("%s lists the staff", async (name) => {
    await expectAllowed(listAs(actors[name], `${business.path}/staff`));
  });

  test.each(listActorsExcept(...ACTIVE_STAFF))("%s cannot list the staff", async (name) => {
    await expectDenied(listAs(actors[name], `${business.path}/staff`));
  });

  test("inactive staff read their own record", async () => {
    await expectAllowed(getAs(actors.inactiveCashier, getStaffPath("inactiveCashier")));
  });

  test.each(listActorsExcept("owner"))("%s cannot become an active owner", async (name) => {
    const fields = { ...actors[name].staff, role: "owner", active: true };

    await expectDenied(setAs(actors[name], getStaffPath(name), fields));
  });

  test("the owner cannot change a role directly", async () => {
    await expectDenied(updateAs(actors.owner, getStaffPath("cashier"), { role: "driver" }));
  });

  test("the owner cannot delete a record", async () => {
    await expectDenied(deleteAs(actors.owner, getStaffPath("cashier")));
  });
});

describe("pendingInvites", () => {
  beforeAll(async () => {
    await business.seed("pendingInvites/ABCD2345", {
      role: "driver",
      expiresAt: new Date("2099-01-01"),
    });
    await business.seed("pendingInvites/EFGH6789", { role: "cashier", expiresAt: new Date(0) });
  });

  test("the owner lists the unexpired ones", async () => {
    expect(await listFieldValues(queryPendingInvites(actors.owner), "role")).toEqual(["driver"]);
  });

  test.each(listActorsExcept("owner"))("%s cannot list them", async (name) => {
    await expectDenied(listAs(actors[name], `${business.path}/pendingInvites`));
  });

  test.each(ACTOR_NAMES)("%s cannot restore a revoked one", async (name) => {
    await expectDenied(setAs(actors[name], `${business.path}/pendingInvites/JKMN2345`, {}));
  });
});

describe.each([
  ["invites", () => `invites/${business.id}`],
  ["rateLimits", () => `rateLimits/${actors.owner.userId}`],
  ["credentials", () => `${business.path}/credentials/gateway`],
  ["businessDeletions", () => `businessDeletions/${business.id}`],
])("%s", (_, getPath) => {
  beforeAll(() => seedDocuments({ [getPath()]: { businessId: business.id } }));

  test.each(ACTOR_NAMES)("%s has no access", async (name) => {
    await expectDenied(getAs(actors[name], getPath()));
    await expectDenied(setAs(actors[name], getPath(), { businessId: business.id }));
  });
});
