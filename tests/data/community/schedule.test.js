import { issueScheduledDues } from "../../../functions/src/community/issueScheduledDues.js";
import { firestore } from "../../../functions/src/shared/firebase.js";
import { createCallableCommunity } from "../../support/communityFunctions.js";

// The schedule bills every community that is due, so these tests use years that no other test does.
// It also completes every incomplete run, so no other test file can rely on one.
function runSchedule(scheduleTime) {
  return issueScheduledDues(new Date(scheduleTime));
}

async function listBillIds(community) {
  return (await community.list("bills")).map((bill) => bill.id);
}

afterEach(() => jest.restoreAllMocks());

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
