import { CURRENT_PERIOD, TWO_OVERDUE_MONTHS } from "../../support/community.js";
import { createCallableCommunity } from "../../support/communityFunctions.js";

const JANUARY_BILL_ID = "dues-2026-01_kenanga";

describe("with two overdue months", () => {
  let community;

  beforeEach(async () => {
    community = await createCallableCommunity(TWO_OVERDUE_MONTHS);
  });

  test("voiding a paid bill moves its money to the next bill", async () => {
    await community.recordPayment({ amountIdr: 50000 });

    await community.runAsManager("voidCommunityBill", {
      billId: JANUARY_BILL_ID,
      reason: "Banjir",
    });

    expect(await community.list("billingRuns")).toMatchObject([
      { billCount: 2, billedIdr: 100000, collectedIdr: 0 },
      { billCount: 3, billedIdr: 150000, collectedIdr: 50000 },
    ]);
  });

  test("voiding a billing run voids each member's bill, and moves their money to the next", async () => {
    await community.recordPayment({ amountIdr: 50000 });
    await community.recordPayment({ memberId: "cemara", amountIdr: 20000 });

    await community.runAsManager("voidBillingRun", { runId: "dues-2026-01", reason: "Libur" });

    expect(await community.list("billingRuns")).toMatchObject([
      { billCount: 0, billedIdr: 0, collectedIdr: 0 },
      { billCount: 3, billedIdr: 150000, collectedIdr: 70000 },
    ]);
    expect((await community.read("overviews/current")).balanceIdrByDueDate).toEqual({
      "2026-02-10": 80000,
    });
  });

  test("a voided bill that is reissued twice counts once", async () => {
    const input = { billId: JANUARY_BILL_ID };
    await community.runAsManager("voidCommunityBill", { ...input, reason: "Salah anggota" });

    await community.runAsManager("reissueCommunityBill", input);
    await community.runAsManager("reissueCommunityBill", input);

    expect(await community.readAccount()).toMatchObject({ balanceIdr: 100000 });
    expect(await community.read("billingRuns/dues-2026-01")).toMatchObject({
      billCount: 3,
      billedIdr: 150000,
    });
  });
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
