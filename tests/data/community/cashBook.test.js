import { CURRENT_PERIOD, TWO_OVERDUE_MONTHS } from "../../support/community.js";
import { createCallableCommunity } from "../../support/communityFunctions.js";
import { expectRejection } from "../../support/errors.js";

const EXPENSE = {
  saveId: "banner",
  kind: "expense",
  amountIdr: 40000,
  description: "Spanduk",
  date: "2026-02-03",
  photo: null,
};

let community;

beforeEach(async () => {
  community = await createCallableCommunity(TWO_OVERDUE_MONTHS);
});

describe("a cash book entry", () => {
  test("is recorded once", async () => {
    await community.runAsManager("addCashBookEntry", EXPENSE);
    await community.runAsManager("addCashBookEntry", EXPENSE);

    expect(await community.readCashBalance()).toBe(-40000);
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
    expect(await community.readCashBalance()).toBe(0);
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

  test("is rejected when its retry has another amount", async () => {
    await community.runAsManager("addCashBookEntry", { ...EXPENSE, amountIdr: 5000 });

    await expectRejection(
      community.runAsManager("addCashBookEntry", { ...EXPENSE, amountIdr: 50000 }),
      "save/input-changed",
    );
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
