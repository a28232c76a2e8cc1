import { createTestBusiness } from "../../support/business.js";
import { readDocument } from "../../support/database.js";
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
