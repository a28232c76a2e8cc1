import { createTestBusiness } from "../../support/business.js";
import { createUserClient } from "../../support/clients.js";
import { readDocument, seedDocuments } from "../../support/database.js";
import { expectRejection } from "../../support/errors.js";
import { createInvite, redeemInvite, runStaffOperation, updateStaff } from "../../support/staff.js";

let business;
let owner;

beforeEach(async () => {
  business = await createTestBusiness();
  owner = business.owner;
});

function readStaff(client) {
  return business.read(`staff/${client.userId}`);
}

async function listActiveOwnerIds() {
  const allStaff = await business.list("staff");
  return allStaff.filter(({ role, active }) => active && role === "owner").map(({ id }) => id);
}

describe("createInvite", () => {
  test("a cashier cannot invite", async () => {
    await expectRejection(createInvite(await business.addStaff("cashier")), "access/role");
  });

  test("rejects an unknown branch", async () => {
    await expectRejection(createInvite(owner, { branchId: "bogor" }), "branch/not-found");
  });

  test("an invite lasts 7 days", async () => {
    const { code } = await createInvite(owner);

    const { createdAt, expiresAt } = await readDocument(`invites/${code}`);
    expect(Math.round((expiresAt - createdAt) / 3_600_000)).toBe(168);
  });

  test("a retry returns the same invite", async () => {
    const invite = await createInvite(owner, { requestId: "request" });

    expect(await createInvite(owner, { requestId: "request" })).toEqual(invite);
  });
});

describe("redeemInvite", () => {
  let user;
  let code;

  beforeEach(async () => {
    [user, { code }] = await Promise.all([createUserClient(), createInvite(owner)]);
  });

  test("assigns the invite's role and branch, whatever the caller sends", async () => {
    await runStaffOperation(user, "redeemInvite", { code, name: "Budi", role: "owner" });

    expect(await readStaff(user)).toMatchObject({
      role: "cashier",
      branchId: "depok",
      active: true,
    });
  });

  test("admits one of two simultaneous users", async () => {
    const users = [user, await createUserClient()];

    const outcomes = await Promise.allSettled(users.map((client) => redeemInvite(client, code)));

    expect(outcomes.map(({ status, reason }) => reason?.code ?? status).sort()).toEqual([
      "fulfilled",
      "invite/used",
    ]);
  });

  test("a retry succeeds without reactivating the staff member", async () => {
    await redeemInvite(user, code);
    await business.seed(`staff/${user.userId}`, { active: false });

    await redeemInvite(user, code);

    expect((await readStaff(user)).active).toBe(false);
  });

  test("rejects an expired code", async () => {
    await seedDocuments({ [`invites/${code}`]: { expiresAt: new Date(Date.now() - 1000) } });

    await expectRejection(redeemInvite(user, code), "invite/expired");
  });

  test("rejects a code that a removed owner could read", async () => {
    await updateStaff(owner, await business.addStaff("owner"), { role: "driver" });

    await expectRejection(redeemInvite(user, code), "invite/expired");
  });

  test("removes the invite from the pending list", async () => {
    await redeemInvite(user, code);

    expect(await business.list("pendingInvites")).toEqual([]);
  });

  test("rejects a user who has a business", async () => {
    await expectRejection(redeemInvite(owner, code), "account/has-business");
  });

  test("five unknown codes block a valid one", async () => {
    for (const digit of "12345") {
      await expectRejection(redeemInvite(user, `0000000${digit}`), "invite/unknown");
    }

    await expectRejection(redeemInvite(user, code), "code/rate-limited");
  });
});

describe("revokeInvite", () => {
  let code;

  beforeEach(async () => {
    ({ code } = await createInvite(owner));
  });

  test("a revoked code admits no one", async () => {
    await runStaffOperation(owner, "revokeInvite", { code });

    await expectRejection(redeemInvite(await createUserClient(), code), "invite/expired");
  });

  test("names the user who has already joined", async () => {
    await redeemInvite(await createUserClient(), code);

    await expect(runStaffOperation(owner, "revokeInvite", { code })).rejects.toMatchObject({
      code: "invite/already-joined",
      details: { name: "Budi" },
    });
  });

  test("rejects a cashier", async () => {
    const cashier = await business.addStaff("cashier");

    await expectRejection(runStaffOperation(cashier, "revokeInvite", { code }), "access/role");
  });

  test("another business's owner changes nothing", async () => {
    await runStaffOperation((await createTestBusiness()).owner, "revokeInvite", { code });

    expect(await business.list("pendingInvites")).toMatchObject([{ id: code }]);
  });
});

describe("updateStaff", () => {
  test("a cashier cannot promote themselves", async () => {
    const cashier = await business.addStaff("cashier");

    await expectRejection(updateStaff(cashier, cashier, { role: "owner" }), "access/role");
  });

  test("an owner cannot change another business's staff", async () => {
    const otherBusiness = await createTestBusiness();

    await expectRejection(
      updateStaff(otherBusiness.owner, owner, { active: false }),
      "staff/not-found",
    );
  });

  test.each([{ role: "cashier" }, { active: false }])(
    "rejects %j for the only active owner",
    async (changes) => {
      await business.addStaff("owner", { active: false });

      await expectRejection(updateStaff(owner, owner, changes), "staff/last-owner");
    },
  );

  test("moves ownerId to the remaining owner", async () => {
    const secondOwner = await business.addStaff("owner");

    await updateStaff(owner, owner, { role: "cashier" });

    expect((await readDocument(business.path)).ownerId).toBe(secondOwner.userId);
  });

  test("two owners who demote themselves simultaneously leave one owner", async () => {
    const owners = [owner, await business.addStaff("owner")];

    await Promise.allSettled(
      owners.map((client) => updateStaff(client, client, { role: "cashier" })),
    );

    expect(await listActiveOwnerIds()).toEqual([(await readDocument(business.path)).ownerId]);
  });

  test("rejects a role change after another owner deactivated the staff member", async () => {
    const cashier = await business.addStaff("cashier");
    await updateStaff(await business.addStaff("owner"), cashier, { active: false });

    await expectRejection(updateStaff(owner, cashier, { role: "driver" }), "staff/access-changed");

    expect(await readStaff(cashier)).toMatchObject({ role: "cashier", active: false });
  });

  test("a retry succeeds", async () => {
    const cashier = await business.addStaff("cashier");

    await updateStaff(owner, cashier, { role: "driver" });
    await updateStaff(owner, cashier, { role: "driver" });

    expect((await readStaff(cashier)).role).toBe("driver");
  });

  test.each([{ role: "driver" }, { branchId: "depok" }, { active: false }])(
    "rejects %j for a cashier with an open cash session",
    async (changes) => {
      const cashier = await business.addStaff("cashier");
      await business.seed(`openCashSessions/${cashier.userId}`, { sessionId: "session" });

      await expectRejection(updateStaff(owner, cashier, changes), "staff/cash-session-open");
    },
  );

  test("reactivation clears deactivatedAt", async () => {
    const cashier = await business.addStaff("cashier", {
      active: false,
      deactivatedAt: new Date(),
    });

    await updateStaff(owner, cashier, { active: true });

    expect(await readStaff(cashier)).toMatchObject({ active: true, deactivatedAt: null });
  });

  test("deactivation sets deactivatedAt, and leaving keeps it", async () => {
    const cashier = await business.addStaff("cashier");
    await updateStaff(owner, cashier, { active: false });
    const { deactivatedAt } = await readStaff(cashier);

    await runStaffOperation(cashier, "leaveBusiness");

    expect(deactivatedAt).toEqual(expect.any(Date));
    expect(await readStaff(cashier)).toMatchObject({ deactivatedAt });
  });

  test("deactivating a driver deletes their position", async () => {
    const driver = await business.addStaff("driver");
    await business.seed(`driverPositions/${driver.userId}`, { lat: -6.2, lng: 106.8 });

    await updateStaff(owner, driver, { active: false });

    expect(await business.list("driverPositions")).toEqual([]);
  });
});

test("updateProfile changes only the name", async () => {
  const driver = await business.addStaff("driver");

  await runStaffOperation(driver, "updateProfile", { name: "Agus Setiawan", role: "owner" });

  expect(await readStaff(driver)).toMatchObject({ name: "Agus Setiawan", role: "driver" });
});

describe("leaveBusiness", () => {
  test("rejects active staff", async () => {
    await expectRejection(runStaffOperation(owner, "leaveBusiness"), "staff/still-active");
  });

  test("frees deactivated staff to join another business", async () => {
    const cashier = await business.addStaff("cashier", { active: false });
    const otherBusiness = await createTestBusiness();
    const { code } = await createInvite(otherBusiness.owner);

    await runStaffOperation(cashier, "leaveBusiness");

    expect(await redeemInvite(cashier, code)).toEqual({ businessId: otherBusiness.id });
  });

  test("the owner cannot reactivate staff who left", async () => {
    const cashier = await business.addStaff("cashier", { active: false });

    await runStaffOperation(cashier, "leaveBusiness");

    await expectRejection(updateStaff(owner, cashier, { active: true }), "staff/not-found");
  });
});
