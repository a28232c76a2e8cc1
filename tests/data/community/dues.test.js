import { shiftPeriod } from "../../../domain/businessDate.js";
import { sumBy } from "../../../domain/collections.js";
import { getBillBalance } from "../../../domain/community/bill.js";
import { CURRENT_PERIOD } from "../../support/community.js";
import { createCallableCommunity } from "../../support/communityFunctions.js";
import { expectRejection } from "../../support/errors.js";

function addLaterJoiner(community) {
  return community.addMember("lili", "Lili Laundry");
}

describe("issuing dues", () => {
  test("again after one member has paid adds no bill", async () => {
    const community = await createCallableCommunity();
    await community.runAsManager("issueDues");
    await community.recordPayment({ amountIdr: 50000 });

    await community.runAsManager("issueDues");

    const bills = await community.list("bills");
    expect(bills).toHaveLength(3);
    expect(sumBy(bills, getBillBalance)).toBe(100000);
  });

  test("from two devices at once bills each member once", async () => {
    const community = await createCallableCommunity();

    await Promise.all([community.runAsManager("issueDues"), community.runAsManager("issueDues")]);

    expect(await community.list("billingRuns")).toMatchObject([
      { billCount: 3, billedIdr: 150000 },
    ]);
  });

  test("skips exempt and former members", async () => {
    const community = await createCallableCommunity({
      addRecords(builder) {
        builder.updateAccount("kenanga", { status: "left" });
        builder.updateAccount("cemara", { isExempt: true });
      },
    });

    await community.runAsManager("issueDues");

    expect(await community.list("bills")).toMatchObject([{ memberId: "melati" }]);
  });

  test("settles a new bill from credit", async () => {
    const community = await createCallableCommunity();
    await community.recordPayment({ amountIdr: 70000 });

    await community.runAsManager("issueDues");

    expect(await community.read("memberAccounts/kenanga")).toMatchObject({
      balanceIdr: 0,
      creditIdr: 20000,
    });
    expect(await community.list("billingRuns")).toMatchObject([
      { paidCount: 1, collectedIdr: 50000 },
    ]);
  });

  test("again leaves out a later joiner", async () => {
    const community = await createCallableCommunity();
    await community.runAsManager("issueDues");
    await addLaterJoiner(community);

    await community.runAsManager("issueDues");

    expect(await community.list("bills")).toHaveLength(3);
  });

  test("by hand gives a later joiner one bill at the period's amount", async () => {
    const community = await createCallableCommunity();
    await community.runAsManager("issueDues");
    await community.runAsManager("saveDuesPlan", {
      amountIdr: 80000,
      dueDay: 10,
      firstPeriod: CURRENT_PERIOD,
    });
    await addLaterJoiner(community);
    const input = { memberId: "lili", period: CURRENT_PERIOD };

    await community.runAsManager("issueMemberDues", input);
    await community.runAsManager("issueMemberDues", input);

    expect(await community.list("billingRuns")).toMatchObject([
      { billCount: 4, billedIdr: 200000 },
    ]);
  });

  test("by hand is rejected for a month before joining", async () => {
    const community = await createCallableCommunity({
      firstPeriod: "2026-01",
      addRecords: (builder) => builder.issueNextDues(new Date()),
    });
    await addLaterJoiner(community);

    await expectRejection(
      community.runAsManager("issueMemberDues", { memberId: "lili", period: "2026-01" }),
      "community/not-billable",
    );
  });
});

test("a new amount leaves a month that the schedule missed at the old amount", async () => {
  const firstPeriod = shiftPeriod(CURRENT_PERIOD, -1);
  const community = await createCallableCommunity({
    firstPeriod,
    addRecords: (builder) => builder.issueNextDues(new Date()),
  });

  await community.runAsManager("saveDuesPlan", { amountIdr: 80000, dueDay: 10, firstPeriod });

  expect(await community.list("billingRuns")).toMatchObject([
    { amountIdr: 50000 },
    { amountIdr: 50000 },
  ]);
});

describe("a dues plan", () => {
  const NEXT_PERIOD = shiftPeriod(CURRENT_PERIOD, 1);
  const PLAN = { amountIdr: 80000, dueDay: 10, firstPeriod: CURRENT_PERIOD };

  function createBilledCommunity(firstPeriod) {
    return createCallableCommunity({
      firstPeriod,
      addRecords: (builder) => builder.issueNextDues(new Date()),
    });
  }

  test.each([
    ["is paused", "rescheduleDuesPlan", { nextDuesPeriod: NEXT_PERIOD }],
    ["has ended", "endDuesPlan", {}],
  ])("that %s issues no bill", async (_, name, input) => {
    const community = await createBilledCommunity(shiftPeriod(CURRENT_PERIOD, -1));

    await community.runAsManager(name, input);
    await community.runAsManager("issueDues");

    expect(await community.list("bills")).toHaveLength(3);
  });

  test("that resumes does not bill the paused months", async () => {
    const community = await createBilledCommunity("2026-01");
    await community.runAsManager("rescheduleDuesPlan", { nextDuesPeriod: NEXT_PERIOD });

    await community.runAsManager("rescheduleDuesPlan", { nextDuesPeriod: CURRENT_PERIOD });
    await community.runAsManager("issueDues");

    expect(await community.list("billingRuns")).toMatchObject([
      { period: "2026-01" },
      { period: CURRENT_PERIOD },
    ]);
  });

  test("that replaces an ended one cannot start in an issued month", async () => {
    const community = await createBilledCommunity(CURRENT_PERIOD);

    await community.runAsManager("endDuesPlan");

    await expectRejection(
      community.runAsManager("saveDuesPlan", PLAN),
      "community/period-unavailable",
    );
  });
});
