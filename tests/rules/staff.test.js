import { queryPendingInvites } from "../../data/staff/staff.js";
import { seedDocuments } from "../support/database.js";
import { listFieldValues } from "../support/queries.js";
import {
  ACTIVE_STAFF,
  ACTOR_NAMES,
  createActors,
  deleteAs,
  describeDocumentAccess,
  expectAllowed,
  expectDenied,
  getAs,
  listActorsExcept,
  listAs,
  setAs,
  updateAs,
} from "../support/rules.js";

let business;
let actors;

beforeAll(async () => {
  ({ business, actors } = await createActors());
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

describe.each([
  ["sharedDevices/device", ["owner"]],
  ["sharedDeviceSecrets/device", []],
  ["staffPins/staff", []],
])("shared device records", (path, readers) => {
  beforeAll(() => business.seed(path, { createdAt: new Date() }));

  describeDocumentAccess(path, readers, () => ({ business, actors }));
});

test("staff cannot read the hash of their own PIN", async () => {
  await expectDenied(getAs(actors.cashier, `${business.path}/staffPins/${actors.cashier.userId}`));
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
    expect(await listFieldValues(queryPendingInvites(actors.owner, new Date()), "role")).toEqual([
      "driver",
    ]);
  });

  test.each(listActorsExcept("owner"))("%s cannot list them", async (name) => {
    await expectDenied(listAs(actors[name], `${business.path}/pendingInvites`));
  });

  test.each(ACTOR_NAMES)("%s cannot restore a revoked one", async (name) => {
    await expectDenied(setAs(actors[name], `${business.path}/pendingInvites/JKMN2345`, {}));
  });
});

describe("invites", () => {
  const getPath = () => `invites/${business.id}`;

  beforeAll(() => seedDocuments({ [getPath()]: { businessId: business.id } }));

  test.each(ACTOR_NAMES)("%s cannot read one", async (name) => {
    await expectDenied(getAs(actors[name], getPath()));
  });

  test.each(ACTOR_NAMES)("%s cannot write one", async (name) => {
    await expectDenied(setAs(actors[name], getPath(), { businessId: business.id }));
  });
});
