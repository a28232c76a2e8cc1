import { shiftPeriod } from "../../../domain/businessDate.js";
import { sumBy } from "../../../domain/collections.js";
import { getBillBalance } from "../../../domain/community/bill.js";
import { issueScheduledDues } from "../../../functions/src/community/issueScheduledDues.js";
import { firestore } from "../../../functions/src/shared/firebase.js";
import { CURRENT_PERIOD } from "../../support/community.js";
import { createCallableCommunity } from "../../support/communityFunctions.js";
import { expectRejection } from "../../support/errors.js";

// The schedule bills every community that is due, so these tests use years that no other test does.
function runSchedule(scheduleTime) {
  return issueScheduledDues(new Date(scheduleTime));
}

async function listBillIds(community) {
  return (await community.list("bills")).map((bill) => bill.id);
}

function addLaterJoiner(community) {
  return community.addMember("lili", "Lili Laundry");
}

afterEach(() => jest.restoreAllMocks());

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

describe("the schedule", () => {
  test("catches up on a missed month, without billing a member for a month before joining", async () => {
    const community = await createCallableCommunity({
      firstPeriod: "2020-01",
      addRecords: (builder) =>
        builder.addMember({
          id: "lili",
          name: "Lili Laundry",
          joinedAt: new Date("2020-02-01T00:30:00+07:00"),
        }),
    });

    await runSchedule("2020-02-03T00:05:00+07:00");

    expect(await listBillIds(community)).toEqual([
      "dues-2020-01_cemara",
      "dues-2020-01_kenanga",
      "dues-2020-01_melati",
      "dues-2020-02_cemara",
      "dues-2020-02_kenanga",
      "dues-2020-02_lili",
      "dues-2020-02_melati",
    ]);
  });

  test("starts a month in the community's time zone", async () => {
    const [jakarta, jayapura] = await Promise.all(
      ["WIB", "WIT"].map((timeZone) =>
        createCallableCommunity({ firstPeriod: "2019-02", timeZone }),
      ),
    );

    await runSchedule("2019-02-01T00:30:00+09:00");

    expect(await listBillIds(jakarta)).toHaveLength(0);
    expect(await listBillIds(jayapura)).toHaveLength(3);
  });
});

test.each([
  ["the schedule", () => runSchedule("2018-01-02T00:05:00+07:00")],
  ["the manager", (community) => community.runAsManager("resumeCommunityBilling")],
])("%s completes a billing run that stopped half-way", async (_, resumeBilling) => {
  const community = await createCallableCommunity({
    addRecords(builder) {
      for (let index = 0; index < 157; index += 1)
        builder.addMember({ id: `member-${index}`, name: "A" });
    },
  });
  const runTransaction = firestore.runTransaction.bind(firestore);
  jest
    .spyOn(firestore, "runTransaction")
    .mockImplementationOnce(runTransaction)
    .mockImplementationOnce(runTransaction)
    .mockRejectedValueOnce(new Error("timeout"));
  await expect(community.runAsManager("issueDues")).rejects.toThrow("timeout");
  expect(await community.list("billingRuns")).toMatchObject([
    { isComplete: false, billCount: 150 },
  ]);

  await resumeBilling(community);

  expect(await community.list("billingRuns")).toMatchObject([
    { isComplete: true, billCount: 160, billedIdr: 8000000 },
  ]);
});

test("voiding a billing run continues past its first chunk", async () => {
  const community = await createCallableCommunity({
    addRecords(builder) {
      for (let index = 0; index < 48; index += 1)
        builder.addMember({ id: `member-${index}`, name: "A" });
      builder.issueNextDues(new Date());
    },
  });

  await community.runAsManager("voidBillingRun", {
    runId: `dues-${CURRENT_PERIOD}`,
    reason: "Libur",
  });

  expect(await community.list("billingRuns")).toMatchObject([{ billCount: 0, billedIdr: 0 }]);
});

describe("a one-off bill", () => {
  const MEETUP = {
    saveId: "meetup",
    title: "Kopdar",
    amountIdr: 75000,
    dueDate: "2099-12-20",
    memberIds: null,
  };

  test("goes to every active member once, however often it is sent", async () => {
    const community = await createCallableCommunity();

    await community.runAsManager("issueOneOffBill", MEETUP);
    await community.runAsManager("issueOneOffBill", MEETUP);

    expect(await community.list("billingRuns")).toMatchObject([
      { billCount: 3, billedIdr: 225000 },
    ]);
  });

  test("cannot be due in the past", async () => {
    const community = await createCallableCommunity();

    await expectRejection(
      community.runAsManager("issueOneOffBill", { ...MEETUP, dueDate: "2025-12-20" }),
      "community/past-due-date",
    );
  });

  test("goes only to the chosen members", async () => {
    const community = await createCallableCommunity();

    await community.runAsManager("issueOneOffBill", { ...MEETUP, memberIds: ["cemara", "cemara"] });

    expect(await listBillIds(community)).toEqual(["one-off-meetup_cemara"]);
  });
});
