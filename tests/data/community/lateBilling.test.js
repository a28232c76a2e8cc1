import { getBusinessDate, shiftPeriod } from "../../../domain/businessDate.js";
import { countSettledMembers, countUnbilledMembers } from "../../../domain/community/overview.js";
import { CURRENT_PERIOD } from "../../support/community.js";
import { createCallableCommunity } from "../../support/communityFunctions.js";
import { expectRejection } from "../../support/errors.js";

describe("members who join after the month was issued", () => {
  let community;

  async function countUnbilled() {
    return countUnbilledMembers(await community.read("overviews/current"), CURRENT_PERIOD);
  }

  beforeEach(async () => {
    community = await createCallableCommunity({
      addRecords: (builder) => builder.issueNextDues(new Date()),
    });
    await community.addMember("lili", "Lili Laundry");
    await community.addMember("soka", "Soka Laundry");
  });

  test("count as unbilled, and not as paid", async () => {
    expect(await countUnbilled()).toBe(2);
    expect(countSettledMembers(await community.read("overviews/current"), CURRENT_PERIOD)).toBe(0);
  });

  test("are billed once by one action that two devices send", async () => {
    const issueBills = () =>
      community.runAsManager("issueUnbilledDues", { period: CURRENT_PERIOD });

    await Promise.all([issueBills(), issueBills()]);

    expect(await community.list("billingRuns")).toMatchObject([
      { billCount: 5, billedIdr: 250000 },
    ]);
    expect(await countUnbilled()).toBe(0);
  });

  test("are not billed at the amount of a voided month", async () => {
    await community.runAsManager("voidBillingRun", {
      runId: `dues-${CURRENT_PERIOD}`,
      reason: "Salah",
    });

    await expectRejection(
      community.runAsManager("issueUnbilledDues", { period: CURRENT_PERIOD }),
      "community/run-voided",
    );
  });
});

test("a member who is billed after the due day has a week to pay", async () => {
  const community = await createCallableCommunity({
    firstPeriod: "2026-01",
    addRecords(builder) {
      builder.issueNextDues(new Date("2026-01-01"));
      builder.addMember({ id: "lili", name: "Lili", joinedAt: new Date("2026-01-20") });
    },
  });

  await community.runAsManager("issueMemberDues", { memberId: "lili", period: "2026-01" });

  const nextWeek = shiftPeriod(getBusinessDate(new Date(), "WIB"), 7);
  expect((await community.read("bills/dues-2026-01_lili")).dueDate).toBe(nextWeek);
});

describe("a month that was issued at the wrong amount", () => {
  let community;

  async function voidAndReissue() {
    await community.runAsManager("voidBillingRun", {
      runId: `dues-${CURRENT_PERIOD}`,
      reason: "Salah nominal",
    });
    await community.runAsManager("reissueDues", { period: CURRENT_PERIOD });
  }

  beforeEach(async () => {
    community = await createCallableCommunity({
      addRecords(builder) {
        builder.issueNextDues(new Date());
        builder.addPayment("kenanga", { amountIdr: 50000, createdAt: new Date() });
      },
    });
    await community.runAsManager("saveDuesPlan", {
      amountIdr: 30000,
      dueDay: 10,
      firstPeriod: CURRENT_PERIOD,
    });
  });

  test("is issued again at the new amount, once", async () => {
    await voidAndReissue();
    await community.runAsManager("reissueDues", { period: CURRENT_PERIOD });

    expect(await community.list("billingRuns")).toMatchObject([
      { amountIdr: 30000, billCount: 3, billedIdr: 90000, collectedIdr: 30000 },
    ]);
    expect(await community.read("memberAccounts/kenanga")).toMatchObject({
      balanceIdr: 0,
      creditIdr: 20000,
    });
  });

  test("keeps a bill that was waived earlier voided", async () => {
    await community.runAsManager("voidCommunityBill", {
      billId: `dues-${CURRENT_PERIOD}_cemara`,
      reason: "Banjir",
    });

    await voidAndReissue();

    expect((await community.read("memberAccounts/cemara")).balanceIdr).toBe(0);
  });

  test("reissues a waived bill at the new amount", async () => {
    const billId = `dues-${CURRENT_PERIOD}_cemara`;
    await community.runAsManager("voidCommunityBill", { billId, reason: "Banjir" });
    await voidAndReissue();

    await community.runAsManager("reissueCommunityBill", { billId });

    expect((await community.read("memberAccounts/cemara")).balanceIdr).toBe(30000);
  });

  test("must be voided first", async () => {
    await expectRejection(
      community.runAsManager("reissueDues", { period: CURRENT_PERIOD }),
      "community/run-not-voided",
    );
  });
});

describe("opening history", () => {
  let community;

  beforeEach(async () => {
    community = await createCallableCommunity({
      addRecords: (builder) =>
        builder.addOpeningHistory("cemara", { "2025-12": 20000, [CURRENT_PERIOD]: 50000 }),
    });
  });

  test("that paid a month ahead is not billed for it again", async () => {
    await community.runAsManager("issueDues");

    expect(await community.read(`billingRuns/dues-${CURRENT_PERIOD}`)).toMatchObject({
      billCount: 3,
      paidCount: 1,
    });
    expect(await community.read("memberAccounts/cemara")).toMatchObject({
      balanceIdr: 30000,
      oldestDueDate: "2025-12-10",
    });
  });

  test("enters no cash book, also when it is voided", async () => {
    await community.runAsManager("voidDuesPayment", {
      paymentId: "opening-cemara",
      reason: "Salah",
    });

    expect((await community.read("cashBook/totals")).months).toEqual({});
    expect((await community.read("memberAccounts/cemara")).balanceIdr).toBe(100000);
  });
});
