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

    expect(await business.read(`staff/${user.userId}`)).toMatchObject({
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

    expect((await business.read(`staff/${user.userId}`)).active).toBe(false);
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
