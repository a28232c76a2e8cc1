import { COMMUNITY_PROFILE } from "../../../dev/demoData/CommunityBuilder.js";
import {
  assertManagesNoCommunity,
  detachBusinessFromCommunities,
} from "../../../functions/src/community/businessDeletion.js";
import { createTestBusiness } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import {
  createNamedBusiness,
  CURRENT_PERIOD,
  TWO_OVERDUE_MONTHS,
} from "../../support/community.js";
import {
  createCallableCommunity,
  createCommunityAndOutsider,
  runCommunityOperation,
} from "../../support/communityFunctions.js";
import { readDocument } from "../../support/database.js";
import { expectRejection } from "../../support/errors.js";

test("a repeated creation makes the creator member 1 of one community", async () => {
  const business = await createNamedBusiness("Melati Laundry");
  const input = { ...COMMUNITY_PROFILE, communityId: createId() };

  await runCommunityOperation(business.owner, "saveCommunity", input);
  await runCommunityOperation(business.owner, "saveCommunity", input);

  expect(await business.list("memberships")).toMatchObject([{ status: "active", memberNumber: 1 }]);
});

test("an owner whose email is unverified cannot create a community", async () => {
  const { owner } = await createTestBusiness({ isEmailVerified: false });
  const input = { ...COMMUNITY_PROFILE, communityId: createId() };

  await expectRejection(
    runCommunityOperation(owner, "saveCommunity", input),
    "account/email-unverified",
  );
});

describe("joining", () => {
  test("twice gives one membership", async () => {
    const { community, joinWithCode } = await createCommunityAndOutsider();

    await Promise.all([joinWithCode(), joinWithCode(` ${community.joinCode.toLowerCase()} `)]);

    expect(await community.read("overviews/current")).toMatchObject({
      activeMemberCount: 4,
      lastMemberNumber: 4,
    });
  });

  test("waits for the manager when approval is on", async () => {
    const { community, joinWithCode, readMembership } = await createCommunityAndOutsider({
      requiresApproval: true,
    });

    await joinWithCode();
    const { status, memberId } = await readMembership();
    await community.runAsManager("admitCommunityMember", { memberId });

    expect(status).toBe("pending");
    expect(await readMembership()).toMatchObject({ status: "active", memberNumber: 4 });
  });

  test("a withdrawn application leaves no record", async () => {
    const { community, outsider, joinWithCode, readMembership } = await createCommunityAndOutsider({
      requiresApproval: true,
    });
    await joinWithCode();

    await community.runAs(outsider.owner, "leaveCommunity");

    expect(await readMembership()).toBeNull();
    expect(await community.read("overviews/current")).toMatchObject({ pendingMemberCount: 0 });
  });

  test("a replaced code stops working", async () => {
    const { community, joinWithCode } = await createCommunityAndOutsider();

    await community.runAsManager("replaceJoinCode", { memberId: null });

    await expectRejection(joinWithCode(), "community/code-unknown");
  });

  test("five wrong codes block the right one", async () => {
    const { joinWithCode } = await createCommunityAndOutsider();

    for (const digit of [2, 3, 4, 5, 6]) {
      await expectRejection(joinWithCode(`ZZZZ999${digit}`), "community/code-unknown");
    }

    await expectRejection(joinWithCode(), "code/rate-limited");
  });
});

test("renaming a member renames their bills", async () => {
  const community = await createCallableCommunity(TWO_OVERDUE_MONTHS);

  await community.runAsManager("saveCommunityMember", {
    memberId: "cemara",
    name: "Cemara Kiloan",
    ownerName: "",
    isExempt: false,
  });

  expect((await community.read("bills/dues-2026-01_cemara")).memberName).toBe("Cemara Kiloan");
});

describe("leaving", () => {
  test("keeps the member's arrears", async () => {
    const community = await createCallableCommunity(TWO_OVERDUE_MONTHS);

    await community.runAsMember("leaveCommunity");

    expect(await community.read("memberAccounts/kenanga")).toMatchObject({
      status: "left",
      balanceIdr: 100000,
    });
  });

  test("and returning keeps the member number, and restarts the billable months", async () => {
    const community = await createCallableCommunity(TWO_OVERDUE_MONTHS);
    await community.runAsMember("leaveCommunity");

    await community.runAsMember("joinCommunity", { code: community.joinCode });

    expect(await community.read("memberAccounts/kenanga")).toMatchObject({
      status: "active",
      memberNumber: 2,
      joinedPeriod: CURRENT_PERIOD,
    });
  });

  test("does not let a removed member return without approval", async () => {
    const community = await createCallableCommunity();
    await community.runAsManager("removeCommunityMember", { memberId: "kenanga" });

    await community.runAsMember("leaveCommunity");
    await community.runAsMember("joinCommunity", { code: community.joinCode });

    expect(await community.read("memberAccounts/kenanga")).toMatchObject({ status: "pending" });
  });
});

describe("the manager role", () => {
  let community;

  beforeAll(async () => {
    community = await createCallableCommunity();
  });

  test.each([
    ["saveCommunity", COMMUNITY_PROFILE],
    ["transferManagerRole", { memberId: "kenanga" }],
    [
      "recordDuesPayment",
      {
        memberId: "kenanga",
        saveId: "payment",
        amountIdr: 1,
        method: "cash",
        billIds: [],
        note: "",
      },
    ],
    ["acceptPaymentProof", { proofId: "proof", amountIdr: 50000 }],
    ["voidCommunityBill", { billId: "bill", reason: "Salah" }],
    ["reissueCommunityBill", { billId: "bill" }],
    ["voidBillingRun", { runId: "run", reason: "Salah" }],
    ["issueDues", {}],
    ["rescheduleDuesPlan", { nextDuesPeriod: CURRENT_PERIOD }],
    ["endDuesPlan", {}],
  ])("is required for %s", async (name, input) => {
    await expectRejection(community.runAsMember(name, input), "access/not-admin");
  });

  test("does not extend to the manager's cashier", async () => {
    const cashier = await community.managerBusiness.addStaff("cashier");

    await expectRejection(community.runAs(cashier, "issueDues"), "access/role");
  });

  test("must be handed over before leaving", async () => {
    await expectRejection(community.runAsManager("leaveCommunity"), "community/handover-required");
  });

  test("must be handed over before the business is deleted", async () => {
    await expect(assertManagesNoCommunity(community.managerBusiness.id)).rejects.toMatchObject({
      code: "community/handover-required",
      details: { name: "Paguyuban Laundry Jaksel" },
    });
  });

  test("cannot go to a member without the app", async () => {
    await expectRejection(
      community.runAsManager("transferManagerRole", { memberId: "cemara" }),
      "community/invalid-admin",
    );
  });
});

test("a former manager loses the role at once", async () => {
  const community = await createCallableCommunity();

  await community.runAsManager("transferManagerRole", { memberId: "kenanga" });

  await expectRejection(community.runAsManager("issueDues"), "access/not-admin");
});

describe("deleting a business", () => {
  test("keeps its member record, as left and unlinked", async () => {
    const community = await createCallableCommunity(TWO_OVERDUE_MONTHS);

    await detachBusinessFromCommunities(community.memberBusiness.id);

    expect(await community.read("memberAccounts/kenanga")).toMatchObject({
      status: "left",
      businessId: null,
      balanceIdr: 100000,
    });
  });

  test("closes a community that has no successor for its manager", async () => {
    const community = await createCallableCommunity();
    await community.runAsMember("leaveCommunity");

    await assertManagesNoCommunity(community.managerBusiness.id);
    await detachBusinessFromCommunities(community.managerBusiness.id);

    expect(await readDocument(community.path)).toMatchObject({
      managerBusinessId: null,
      nextDuesPeriod: null,
      bankAccountNumber: "",
    });
  });
});
