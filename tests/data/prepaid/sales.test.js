import { voidPayment } from "../../../data/payments/commands.js";
import { voidPrepaidSale } from "../../../data/prepaid/commands.js";
import { createId } from "../../support/clients.js";
import { expectRejection } from "../../support/errors.js";
import {
  DEPOSIT_TERMS,
  fromDeposit,
  inCash,
  PrepaidShop,
  QUANTITY_TERMS,
} from "../../support/prepaid.js";
import { calculateTotals } from "../../support/prepaidTotals.js";

let shop;
let business;

beforeEach(async () => {
  shop = await PrepaidShop.create();
  business = shop.business;
});

function voidSale(entryId, client = shop.cashier) {
  return voidPrepaidSale(client, { saveId: createId(), entryId, reason: "Salah pelanggan" });
}

describe("a top-up", () => {
  test("is revenue in the session, without sales or points", async () => {
    await shop.topUp(200000);

    expect(await shop.readCustomer()).toMatchObject({ points: 0, prepaid: { depositIdr: 200000 } });
    expect((await shop.readSessionTotals()).cash).toBe(200000);
    expect(await calculateTotals(business)).toMatchObject({ revenueIdr: 200000, salesIdr: 0 });
  });

  test("takes split tenders, and excludes the change", async () => {
    const tenders = [inCash(100000), { method: "qris", tenderedIdr: 80000 }];

    const result = await shop.topUp(150000, { tenders });

    expect(result).toMatchObject({ amountIdr: 150000, changeIdr: 30000 });
    expect(await shop.readSessionTotals()).toMatchObject({ cash: 70000, qris: 80000 });
  });

  test("has the branch's next receipt code", async () => {
    const results = await Promise.all([shop.topUp(1000), shop.topUp(2000)]);

    expect(results.map(({ code }) => code).sort()).toEqual(["TBT-D0001", "TBT-D0002"]);
  });

  test("that is sent twice is stored once", async () => {
    await Promise.all([
      shop.topUp(50000, { saveId: "same" }),
      shop.topUp(50000, { saveId: "same" }),
    ]);

    expect(await shop.readDeposit()).toBe(50000);
  });

  test.each([
    ["cash-session/not-open", { sessionId: "missing" }],
    ["access/branch", { branchId: "depok" }],
    ["customer/not-found", { customerId: "missing" }],
    ["input/invalid", { tenders: [fromDeposit(50000)] }],
  ])("is rejected with %s", async (code, fields) => {
    await expectRejection(shop.topUp(50000, fields), code);

    expect(await business.list("prepaidLedger")).toEqual([]);
  });
});

describe("a package sale", () => {
  test("of a quantity is revenue and sales, and earns points", async () => {
    await shop.sellNewPackage();

    expect(await shop.readCustomer()).toMatchObject({ points: 3000, totalSpendIdr: 300000 });
    expect(await calculateTotals(business)).toMatchObject({ revenueIdr: 300000, salesIdr: 300000 });
  });

  test("of a deposit is a top-up whose bonus is not revenue", async () => {
    await shop.sellNewPackage(DEPOSIT_TERMS);

    expect(await shop.readBalances()).toMatchObject({ depositIdr: 220000, bonusIdr: 20000 });
    expect(await calculateTotals(business)).toMatchObject({ revenueIdr: 200000, salesIdr: 0 });
  });

  test("must be paid in full", async () => {
    const request = shop.sellNewPackage(QUANTITY_TERMS, { tenders: [inCash(299999)] });

    await expectRejection(request, "prepaid/not-paid-in-full");
  });
});

describe("a void", () => {
  test("of a deposit package takes back its money and its bonus", async () => {
    const { entryId } = await shop.sellNewPackage(DEPOSIT_TERMS);

    await voidSale(entryId);

    expect(await shop.readBalances()).toMatchObject({ depositIdr: 0, bonusIdr: 0 });
    expect((await shop.readSessionTotals()).cash).toBe(0);
  });

  test("of a quantity package takes back its quantity, points, revenue and sales", async () => {
    const { entryId } = await shop.sellNewPackage();

    await voidSale(entryId);

    expect(await shop.readCustomer()).toMatchObject({ points: 0, prepaid: { packages: [] } });
    expect(await calculateTotals(business)).toEqual({ revenueIdr: 0, salesIdr: 0 });
  });

  test("is rejected once the deposit is partly spent", async () => {
    const { entryId } = await shop.topUp(100000);
    await shop.saveOrder(3.5, 24500, { tenders: [fromDeposit(24500)] });

    await expectRejection(voidSale(entryId), "prepaid/spent");
  });

  test("is rejected once the package is partly used", async () => {
    const { entryId } = await shop.sellNewPackage();
    await shop.saveOrder(6, 0);

    await expectRejection(voidSale(entryId), "prepaid/spent");
  });

  test("is rejected the second time", async () => {
    const { entryId } = await shop.topUp(100000);
    await shop.topUp(100000);
    await voidSale(entryId);

    await expectRejection(voidSale(entryId), "prepaid/already-voided");
  });

  test("is denied to another cashier", async () => {
    const { entryId } = await shop.topUp(100000);

    await expectRejection(
      voidSale(entryId, await business.addStaff("cashier")),
      "payment/not-voidable",
    );
  });

  test("by the owner leaves a closed session as it was", async () => {
    const { entryId } = await shop.topUp(100000);
    await business.seed(`cashSessions/${shop.sessionId}`, { status: "closed" });

    await voidSale(entryId, business.owner);

    expect((await shop.readSessionTotals()).cash).toBe(100000);
    expect(await business.read(`payments/${entryId}-1-void`)).toMatchObject({
      amountIdr: -100000,
      sessionId: null,
      correctedSessionId: shop.sessionId,
    });
  });

  test("of only a top-up's payment is rejected", async () => {
    const { entryId } = await shop.topUp(100000);
    const input = { saveId: createId(), paymentId: `${entryId}-1`, reason: "Salah" };

    await expectRejection(voidPayment(business.owner, input), "payment/not-voidable");
  });
});
