import { SAMPLE_PHOTO_BASE64 } from "../../../dev/fakes/samplePhoto.js";
import { CURRENT_PERIOD, TWO_OVERDUE_MONTHS } from "../../support/community.js";
import { createCallableCommunity } from "../../support/communityFunctions.js";
import { expectRejection } from "../../support/errors.js";

const JANUARY_BILL_ID = "dues-2026-01_kenanga";
const FEBRUARY_BILL_ID = "dues-2026-02_kenanga";
const PHOTO = { id: "photo", base64: SAMPLE_PHOTO_BASE64, thumbnailBase64: SAMPLE_PHOTO_BASE64 };
const PROOF = { saveId: "proof", amountIdr: 50000, billIds: [], note: "", photo: PHOTO };
const EXPENSE = {
  saveId: "banner",
  kind: "expense",
  amountIdr: 40000,
  description: "Spanduk",
  date: "2026-02-03",
  photo: null,
};

let community;

function readAccount() {
  return community.read("memberAccounts/kenanga");
}

async function readCashBalance() {
  return (await community.read("cashBook/totals")).balanceIdr;
}

beforeEach(async () => {
  community = await createCallableCommunity(TWO_OVERDUE_MONTHS);
});

test.each([
  [
    "recordDuesPayment",
    { memberId: "kenanga", saveId: "payment", method: "cash", billIds: [], note: "" },
  ],
  ["submitPaymentProof", PROOF],
  ["addCashBookEntry", EXPENSE],
  [
    "issueOneOffBill",
    { saveId: "meetup", title: "Kopdar", dueDate: "2099-12-20", memberIds: null },
  ],
])("a retry of %s with another amount is rejected", async (name, input) => {
  await community.runAsManager(name, { ...input, amountIdr: 5000 });

  await expectRejection(
    community.runAsManager(name, { ...input, amountIdr: 50000 }),
    "save/input-changed",
  );
});

describe("a payment", () => {
  test("of 70.000 pays the older bill and leaves 30.000 on the newer", async () => {
    await community.recordPayment({ amountIdr: 70000 });

    expect(await community.read(`bills/${JANUARY_BILL_ID}`)).toMatchObject({ status: "paid" });
    expect(await community.read(`bills/${FEBRUARY_BILL_ID}`)).toMatchObject({
      status: "unpaid",
      paidIdr: 20000,
    });
    expect(await readAccount()).toMatchObject({ balanceIdr: 30000 });
  });

  test("is recorded once when its request races a retry", async () => {
    const input = { saveId: "payment", amountIdr: 50000 };

    const results = await Promise.all([
      community.recordPayment(input),
      community.recordPayment(input),
    ]);

    expect(results).toEqual([{ receiptNumber: 1 }, { receiptNumber: 1 }]);
    expect(await readCashBalance()).toBe(50000);
  });

  test("is recorded once when two devices mark one bill paid", async () => {
    const input = { amountIdr: 50000, billIds: [JANUARY_BILL_ID] };

    await Promise.allSettled([community.recordPayment(input), community.recordPayment(input)]);

    expect(await readCashBalance()).toBe(50000);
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

    expect(await readAccount()).toMatchObject({ balanceIdr: 100000, creditIdr: 0 });
    expect(await community.list("billingRuns")).toMatchObject([
      { collectedIdr: 0 },
      { collectedIdr: 0 },
    ]);
    expect(await readCashBalance()).toBe(0);
  });
});

test("voiding a paid bill moves its money to the next bill", async () => {
  await community.recordPayment({ amountIdr: 50000 });

  await community.runAsManager("voidCommunityBill", { billId: JANUARY_BILL_ID, reason: "Banjir" });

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

  expect(await readAccount()).toMatchObject({ balanceIdr: 100000 });
  expect(await community.read("billingRuns/dues-2026-01")).toMatchObject({
    billCount: 3,
    billedIdr: 150000,
  });
});

test("voiding an earlier month's payment appends one correction to the current month", async () => {
  const { runAsManager, read, list } = await createCallableCommunity({
    addRecords: (builder) =>
      builder.addPayment("kenanga", { amountIdr: 50000, createdAt: new Date("2026-01-05") }),
  });
  const input = { paymentId: "receipt-1", reason: "Ganda" };

  await runAsManager("voidDuesPayment", input);
  await runAsManager("voidDuesPayment", input);

  expect((await read("cashBook/totals")).months).toMatchObject({
    "2026-01": { dues: 50000, correction: 0 },
    [CURRENT_PERIOD]: { dues: 0, correction: -50000 },
  });
  expect(await list("cashEntries")).toMatchObject([{ amountIdr: -50000, period: CURRENT_PERIOD }]);
});

describe("a credit refund", () => {
  const REFUND = { memberId: "kenanga", saveId: "refund", amountIdr: 20000, method: "cash" };

  beforeEach(async () => {
    await community.recordPayment({ amountIdr: 130000 });
    await community.runAsManager("refundMemberCredit", REFUND);
  });

  test("leaves the cash book once", async () => {
    await community.runAsManager("refundMemberCredit", REFUND);

    expect(await readAccount()).toMatchObject({ creditIdr: 10000 });
    expect(await readCashBalance()).toBe(110000);
  });

  test("returns to credit when it is voided", async () => {
    await community.runAsManager("voidDuesPayment", { paymentId: "refund", reason: "Batal" });

    expect(await readAccount()).toMatchObject({ creditIdr: 30000 });
  });
});

describe("a proof", () => {
  test("records no payment by itself, and queues once", async () => {
    await community.runAsMember("submitPaymentProof", PROOF);
    await community.runAsMember("submitPaymentProof", PROOF);

    expect(await readAccount()).toMatchObject({
      balanceIdr: 100000,
      pendingProofs: [{ billIds: [JANUARY_BILL_ID] }],
    });
  });

  test("records one payment when two acceptances race", async () => {
    await community.runAsMember("submitPaymentProof", PROOF);
    const acceptProof = () =>
      community.runAsManager("acceptPaymentProof", { proofId: "proof", amountIdr: 50000 });

    await Promise.all([acceptProof(), acceptProof()]);

    expect(await readAccount()).toMatchObject({ balanceIdr: 50000, pendingProofs: [] });
    expect(await community.list("payments")).toHaveLength(1);
  });

  test("cannot be accepted after its rejection", async () => {
    await community.runAsMember("submitPaymentProof", PROOF);

    await community.runAsManager("rejectPaymentProof", { proofId: "proof", reason: "Buram" });

    await expectRejection(
      community.runAsManager("acceptPaymentProof", { proofId: "proof", amountIdr: 50000 }),
      "community/proof-reviewed",
    );
  });

  test("is recorded at the amount that the reviewer confirms", async () => {
    await community.runAsMember("submitPaymentProof", PROOF);

    await community.runAsManager("acceptPaymentProof", { proofId: "proof", amountIdr: 43500 });

    expect(await readCashBalance()).toBe(43500);
    expect(await community.read("paymentProofs/proof")).toMatchObject({
      amountIdr: 50000,
      acceptedIdr: 43500,
    });
  });

  test("cannot be accepted after its withdrawal", async () => {
    await community.runAsMember("submitPaymentProof", PROOF);

    await community.runAsMember("withdrawPaymentProof", { proofId: "proof" });

    expect((await readAccount()).pendingProofs).toEqual([]);
    await expectRejection(
      community.runAsManager("acceptPaymentProof", { proofId: "proof", amountIdr: 50000 }),
      "community/proof-reviewed",
    );
  });

  test("cannot be withdrawn by another member", async () => {
    await community.runAsManager("submitPaymentProof", PROOF);

    await expectRejection(
      community.runAsMember("withdrawPaymentProof", { proofId: "proof" }),
      "access/denied",
    );
  });

  test("can come from a former member", async () => {
    await community.runAsMember("leaveCommunity");

    await community.runAsMember("submitPaymentProof", PROOF);

    expect(await community.read("overviews/current")).toMatchObject({ pendingProofCount: 1 });
  });
});

describe("a cash book entry", () => {
  test("is recorded once", async () => {
    await community.runAsManager("addCashBookEntry", EXPENSE);
    await community.runAsManager("addCashBookEntry", EXPENSE);

    expect(await readCashBalance()).toBe(-40000);
  });

  test("is corrected by one opposite entry", async () => {
    await community.runAsManager("addCashBookEntry", EXPENSE);
    const input = { entryId: "banner", reason: "Salah catat" };

    await community.runAsManager("reverseCashBookEntry", input);
    await community.runAsManager("reverseCashBookEntry", input);

    expect(await community.list("cashEntries")).toMatchObject([
      { amountIdr: -40000, period: "2026-02" },
      { amountIdr: 40000, period: CURRENT_PERIOD },
    ]);
    expect(await readCashBalance()).toBe(0);
  });

  test("cannot be dated before the opening balance", async () => {
    await community.runAsManager("addCashBookEntry", {
      ...EXPENSE,
      saveId: "opening",
      kind: "opening",
      date: "2026-04-10",
    });

    await expect(
      community.runAsManager("addCashBookEntry", { ...EXPENSE, date: "2026-03-28" }),
    ).rejects.toMatchObject({ code: "community/before-opening", details: { date: "2026-04-10" } });
  });

  test("cannot be dated in the future", async () => {
    await expectRejection(
      community.runAsManager("addCashBookEntry", { ...EXPENSE, date: "2999-01-01" }),
      "community/future-date",
    );
  });
});
