import { TWO_OVERDUE_MONTHS } from "../../support/community.js";
import { createCallableCommunity } from "../../support/communityFunctions.js";
import { expectRejection } from "../../support/errors.js";

const JANUARY_BILL_ID = "dues-2026-01_kenanga";
const FEBRUARY_BILL_ID = "dues-2026-02_kenanga";

let community;

beforeEach(async () => {
  community = await createCallableCommunity(TWO_OVERDUE_MONTHS);
});

describe("a payment", () => {
  test("of 70.000 pays the older bill and leaves 30.000 on the newer", async () => {
    await community.recordPayment({ amountIdr: 70000 });

    expect(await community.read(`bills/${JANUARY_BILL_ID}`)).toMatchObject({ status: "paid" });
    expect(await community.read(`bills/${FEBRUARY_BILL_ID}`)).toMatchObject({
      status: "unpaid",
      paidIdr: 20000,
    });
    expect(await community.readAccount()).toMatchObject({ balanceIdr: 30000 });
  });

  test("is recorded once when its request races a retry", async () => {
    const input = { saveId: "payment", amountIdr: 50000 };

    const results = await Promise.all([
      community.recordPayment(input),
      community.recordPayment(input),
    ]);

    expect(results).toEqual([{ receiptNumber: 1 }, { receiptNumber: 1 }]);
    expect(await community.readCashBalance()).toBe(50000);
  });

  test("is rejected when its retry has another amount", async () => {
    await community.recordPayment({ saveId: "payment", amountIdr: 5000 });

    await expectRejection(
      community.recordPayment({ saveId: "payment", amountIdr: 50000 }),
      "save/input-changed",
    );
  });

  test("is recorded once when two devices mark one bill paid", async () => {
    const input = { amountIdr: 50000, billIds: [JANUARY_BILL_ID] };

    await Promise.allSettled([community.recordPayment(input), community.recordPayment(input)]);

    expect(await community.readCashBalance()).toBe(50000);
  });

  test("takes the community's next receipt number", async () => {
    await community.recordPayment({ amountIdr: 50000 });

    expect(await community.recordPayment({ memberId: "cemara", amountIdr: 50000 })).toEqual({
      receiptNumber: 2,
    });
  });

  test("cannot choose another member's bill", async () => {
    await expectRejection(
      community.recordPayment({ amountIdr: 50000, billIds: ["dues-2026-01_cemara"] }),
      "community/bill-not-open",
    );
  });

  test("is reversed in every total when it is voided, once", async () => {
    await community.recordPayment({ saveId: "payment", amountIdr: 120000 });
    const input = { paymentId: "payment", reason: "Salah anggota" };

    await community.runAsManager("voidDuesPayment", input);
    await community.runAsManager("voidDuesPayment", input);

    expect(await community.readAccount()).toMatchObject({ balanceIdr: 100000, creditIdr: 0 });
    expect(await community.list("billingRuns")).toMatchObject([
      { collectedIdr: 0 },
      { collectedIdr: 0 },
    ]);
    expect(await community.readCashBalance()).toBe(0);
  });
});

describe("a credit refund", () => {
  const REFUND = { memberId: "kenanga", saveId: "refund", amountIdr: 20000, method: "cash" };

  beforeEach(async () => {
    await community.recordPayment({ amountIdr: 130000 });
    await community.runAsManager("refundMemberCredit", REFUND);
  });

  test("leaves the cash book once", async () => {
    await community.runAsManager("refundMemberCredit", REFUND);

    expect(await community.readAccount()).toMatchObject({ creditIdr: 10000 });
    expect(await community.readCashBalance()).toBe(110000);
  });

  test("returns to credit when it is voided", async () => {
    await community.runAsManager("voidDuesPayment", { paymentId: "refund", reason: "Batal" });

    expect(await community.readAccount()).toMatchObject({ creditIdr: 30000 });
  });
});
