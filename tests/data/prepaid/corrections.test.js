import { deleteCustomer, mergeCustomers } from "../../../data/customers/commands.js";
import {
  adjustDeposit,
  adjustPackage,
  extendPackage,
  payOutDeposit,
  voidPrepaidSale,
} from "../../../data/prepaid/commands.js";
import { listAuditEvents } from "../../../domain/audit/auditEvents.js";
import { expireBusinessPackages } from "../../../functions/src/prepaid/expirePackages.js";
import { expectRejection } from "../../support/errors.js";
import { DEPOSIT_TERMS, PrepaidShop, QUANTITY_TERMS } from "../../support/prepaid.js";
import { calculateTotals } from "../../support/prepaidTotals.js";
import { addCashSession, addCustomer, cancelStoredOrder } from "../../support/trading.js";

const reason = "Pindah kota";

let shop;
let business;

beforeEach(async () => {
  shop = await PrepaidShop.create();
  business = shop.business;
});

function runAsOwner(command, fields) {
  return command(business.owner, shop.createSaleInput({ reason, ...fields }));
}

async function readAuditEvents() {
  const [prepaidLedger, payments] = await Promise.all(
    ["prepaidLedger", "payments"].map(business.list),
  );
  return listAuditEvents({}, { prepaidLedger, payments });
}

test.each([payOutDeposit, adjustDeposit, adjustPackage, extendPackage])(
  "%p is denied to a cashier",
  async (command) => {
    await expectRejection(command(shop.cashier, shop.createSaleInput()), "access/role");
  },
);

describe("a deposit of Rp200.000 with a bonus of Rp20.000", () => {
  beforeEach(() => shop.sellNewPackage(DEPOSIT_TERMS));

  async function payOut(amountIdr, method = "transfer") {
    const sessionId = await addCashSession(business.owner);
    return runAsOwner(payOutDeposit, { sessionId, amountIdr, method, expectedDepositIdr: 220000 });
  }

  test("is paid out as negative revenue, with one audit event", async () => {
    await payOut(150000);

    expect(await shop.readBalances()).toMatchObject({ depositIdr: 70000, bonusIdr: 20000 });
    expect((await calculateTotals(business)).revenueIdr).toBe(50000);
    expect(await readAuditEvents()).toMatchObject([
      { kind: "depositPayout", amountIdr: 150000, reason },
    ]);
  });

  test("never pays out its bonus", async () => {
    await expectRejection(payOut(200001), "prepaid/payout-exceeds-paid");
  });

  test("is not paid out from cash that the session lacks", async () => {
    await expectRejection(payOut(150000, "cash"), "cash-session/insufficient-cash");
  });

  test("is adjusted without revenue, with an audit event", async () => {
    await runAsOwner(adjustDeposit, { paidIdr: 180000, bonusIdr: 0, expectedDepositIdr: 220000 });

    expect(await shop.readBalances()).toMatchObject({ depositIdr: 180000, bonusIdr: 0 });
    expect((await calculateTotals(business)).revenueIdr).toBe(200000);
    expect(await readAuditEvents()).toMatchObject([
      { kind: "prepaidAdjustment", amountIdr: -40000 },
    ]);
  });

  test("is not adjusted from a balance that has changed", async () => {
    const request = runAsOwner(adjustDeposit, { paidIdr: 0, expectedDepositIdr: 100000 });

    await expectRejection(request, "prepaid/deposit-changed");
  });

  test("that has returned to a deleted customer is still paid out", async () => {
    await business.seed(`customers/${shop.customerId}`, { deleted: true });

    await payOut(200000);

    expect(await shop.readDeposit()).toBe(20000);
  });

  test("prevents the deletion of its customer", async () => {
    await expectRejection(
      deleteCustomer(shop.cashier, { customerId: shop.customerId }),
      "prepaid/customer-has-balance",
    );
  });
});

describe("a package", () => {
  let customerPackageId;

  beforeEach(async () => {
    ({ entryId: customerPackageId } = await shop.sellNewPackage());
  });

  test("is adjusted to the typed remainder", async () => {
    await runAsOwner(adjustPackage, {
      customerPackageId,
      remainingQty: "31,5 kg",
      expectedRemainingQty: 50,
    });

    expect(await shop.readRemainingQuantities()).toEqual([31.5]);
  });

  test("regains its expired quantity when extended", async () => {
    await shop.saveOrder(6, 0);
    await shop.setValidThrough(customerPackageId, "2025-01-31");
    await expireBusinessPackages(business.id, new Date());

    await runAsOwner(extendPackage, { customerPackageId, validThrough: "2099-01-31" });

    expect((await shop.readBalances()).packages).toMatchObject([
      { remainingQty: 44, validThrough: "2099-01-31" },
    ]);
    expect(await readAuditEvents()).toMatchObject([{ kind: "packageExtension", reason }]);
  });

  test("is not extended to a date in the past", async () => {
    await shop.setValidThrough(customerPackageId, "2025-01-31");

    const request = runAsOwner(extendPackage, { customerPackageId, validThrough: "2025-02-28" });

    await expectRejection(request, "prepaid/extension-too-early");
  });
});

describe("after a merge", () => {
  let duplicateId;
  let topUp;
  let order;

  beforeEach(async () => {
    duplicateId = await addCustomer(shop.cashier, { name: "Rina W" });
    const fields = { customerId: duplicateId };
    await shop.sellNewPackage(DEPOSIT_TERMS);
    topUp = await shop.topUp(30000, fields);
    await shop.sellNewPackage(QUANTITY_TERMS, fields);
    order = await shop.saveOrder(6, 0, fields);
    await mergeCustomers(business.owner, { customerId: shop.customerId, duplicateId, reason });
  });

  test("the remaining customer holds both balances and every record", async () => {
    const collections = ["prepaidLedger", "customerPackages", "payments", "pointsLedger"];
    const records = (await Promise.all(collections.map(business.list))).flat();

    expect(await shop.readCustomer()).toMatchObject({
      totalSpendIdr: 300000,
      prepaid: { depositIdr: 250000, bonusIdr: 20000, packages: [{ remainingQty: 44 }] },
    });
    expect((await shop.readCustomer(duplicateId)).prepaid).toBeNull();
    expect(records.filter(({ customerId }) => customerId === duplicateId)).toEqual([]);
  });

  test("the duplicate's order and top-up are reversed against the remaining customer", async () => {
    await cancelStoredOrder(business.owner, order.orderId);
    await runAsOwner(voidPrepaidSale, { entryId: topUp.entryId });

    expect(await shop.readBalances()).toMatchObject({
      depositIdr: 220000,
      packages: [{ remainingQty: 50 }],
    });
  });
});
