import { TWO_OVERDUE_MONTHS } from "../../support/community.js";
import { createCommunityAndOutsider } from "../../support/communityFunctions.js";
import { expectRejection } from "../../support/errors.js";

let community;
let outsider;
let joinWithCode;
let readMembership;

async function setUpCommunity(options) {
  ({ community, outsider, joinWithCode, readMembership } = await createCommunityAndOutsider({
    ...TWO_OVERDUE_MONTHS,
    ...options,
  }));
}

async function createPersonalCode() {
  await community.runAsManager("replaceJoinCode", { memberId: "cemara" });
  return (await community.read("memberAccounts/cemara")).joinCode;
}

async function readOwnAccount() {
  return community.read(`memberAccounts/${(await readMembership()).memberId}`);
}

function mergeIntoCemara(sourceMemberId) {
  return community.runAsManager("mergeCommunityMembers", { memberId: "cemara", sourceMemberId });
}

describe("an applicant who matches a member without the app", () => {
  test.each([
    ["name", "CEMARA wash", null],
    ["phone", "Lili Laundry", "0813-0000-0103"],
  ])("by %s waits, although approval is off", async (reason, outsiderName, phone) => {
    await setUpCommunity({ outsiderName });

    await joinWithCode(community.joinCode, phone);

    expect(await readOwnAccount()).toMatchObject({
      status: "pending",
      linkCandidates: [{ memberId: "cemara", reason }],
    });
  });

  test("becomes that member when linked, once", async () => {
    await setUpCommunity({ outsiderName: "Cemara Wash" });
    await joinWithCode();
    const { memberId } = await readMembership();

    await Promise.all([mergeIntoCemara(memberId), mergeIntoCemara(memberId)]);

    expect(await readOwnAccount()).toMatchObject({
      id: "cemara",
      memberNumber: 3,
      balanceIdr: 100000,
      joinedPeriod: "2026-01",
    });
    expect(await community.read("overviews/current")).toMatchObject({
      activeMemberCount: 3,
      pendingMemberCount: 0,
    });
  });

  test("can be admitted as a new member", async () => {
    await setUpCommunity({ outsiderName: "Cemara Wash" });
    await joinWithCode();

    await community.runAsManager("admitCommunityMember", {
      memberId: (await readMembership()).memberId,
    });

    expect(await readOwnAccount()).toMatchObject({
      memberNumber: 4,
      balanceIdr: 0,
      linkCandidates: [],
    });
  });
});

describe("a personal code", () => {
  let code;

  async function redeemAndConfirm() {
    await joinWithCode(code);
    await mergeIntoCemara((await readMembership()).memberId);
  }

  beforeEach(async () => {
    await setUpCommunity();
    code = await createPersonalCode();
  });

  test("only creates an application that names the business", async () => {
    await joinWithCode(code);

    expect(await readOwnAccount()).toMatchObject({
      status: "pending",
      name: "Lili Laundry",
      linkCandidates: [{ memberId: "cemara", reason: "code" }],
    });
    expect((await community.read("bills/dues-2026-01_cemara")).businessId).toBeNull();
  });

  test("cannot be confirmed by the business that redeemed it", async () => {
    await joinWithCode(code);
    const input = { memberId: "cemara", sourceMemberId: (await readMembership()).memberId };

    await expectRejection(
      community.runAs(outsider.owner, "mergeCommunityMembers", input),
      "access/not-admin",
    );
  });

  test("links the business to the member's bills once it is confirmed", async () => {
    await redeemAndConfirm();

    expect(await readOwnAccount()).toMatchObject({ id: "cemara", businessName: "Lili Laundry" });
    expect((await community.read("bills/dues-2026-01_cemara")).businessId).toBe(outsider.id);
  });

  test("can be unlinked, which keeps the member and their history", async () => {
    await redeemAndConfirm();

    await community.runAsManager("unlinkCommunityMember", { memberId: "cemara" });

    expect(await readMembership()).toBeNull();
    expect((await community.read("bills/dues-2026-01_cemara")).businessId).toBeNull();
    expect(await community.read("memberAccounts/cemara")).toMatchObject({
      status: "active",
      balanceIdr: 100000,
      events: [
        { kind: "linked", subjectName: "Lili Laundry" },
        { kind: "unlinked", subjectName: "Lili Laundry" },
      ],
    });
  });

  test("stops working once its link is confirmed", async () => {
    await redeemAndConfirm();

    await expectRejection(community.runAsMember("joinCommunity", { code }), "community/code-used");
  });

  test("stops working when its member is removed", async () => {
    await community.runAsManager("removeCommunityMember", { memberId: "cemara" });

    await expectRejection(joinWithCode(code), "community/code-unknown");
  });

  test("is rejected for a business that is an active member", async () => {
    await expectRejection(
      community.runAsMember("joinCommunity", { code }),
      "community/already-member",
    );
  });
});

describe("merging two billed members", () => {
  beforeAll(async () => {
    await setUpCommunity({
      addRecords(builder) {
        const createdAt = new Date();
        TWO_OVERDUE_MONTHS.addRecords(builder);
        builder.addPayment("kenanga", { amountIdr: 50000, createdAt });
        builder.addPayment("cemara", { amountIdr: 20000, createdAt });
        builder.addProof("kenanga", { id: "proof", amountIdr: 30000, createdAt });
        builder.addAnnouncement({ id: "first", createdAt }, { kenanga: true, cemara: true });
        builder.addAnnouncement({ id: "second", createdAt }, { kenanga: true });
      },
    });
    await mergeIntoCemara("kenanga");
  });

  test("leaves one member, who owes each month once", async () => {
    expect(await community.list("memberAccounts")).toMatchObject([
      { id: "cemara", balanceIdr: 30000 },
      { id: "melati" },
    ]);
    expect(await community.list("billingRuns")).toMatchObject([
      { billCount: 2, collectedIdr: 50000 },
      { billCount: 2, collectedIdr: 20000 },
    ]);
  });

  test("moves the business to the member who is kept", async () => {
    expect(await community.readMembership(community.memberBusiness)).toMatchObject({
      memberId: "cemara",
      memberNumber: 3,
    });
  });

  test("moves a pending proof to the bill that is kept", async () => {
    expect(await community.read("paymentProofs/proof")).toMatchObject({
      memberId: "cemara",
      billIds: ["dues-2026-02_cemara"],
    });
  });

  test("keeps one response to each meeting", async () => {
    expect(await community.list("meetingResponses")).toMatchObject([
      { id: "first_cemara" },
      { id: "second_cemara" },
    ]);
    expect(await community.list("announcements")).toMatchObject([
      { attendingCount: 1 },
      { attendingCount: 1 },
    ]);
  });
});

test("a former member whose application to return is declined has still left", async () => {
  await setUpCommunity({ requiresApproval: true });
  await community.runAsMember("leaveCommunity");
  await community.runAsMember("joinCommunity", { code: community.joinCode });

  await community.runAsManager("removeCommunityMember", { memberId: "kenanga" });

  expect((await community.read("memberAccounts/kenanga")).status).toBe("left");
});
