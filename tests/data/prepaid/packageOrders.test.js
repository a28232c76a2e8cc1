import { changeOrderCustomer, createOrder } from "../../../data/orders/commands.js";
import { expireBusinessPackages } from "../../../functions/src/prepaid/expirePackages.js";
import { createId } from "../../support/clients.js";
import { expectRejection } from "../../support/errors.js";
import { PrepaidShop, QUANTITY_TERMS } from "../../support/prepaid.js";
import { calculateTotals } from "../../support/prepaidTotals.js";
import { addCustomer, cancelStoredOrder, createOrderInput } from "../../support/trading.js";

const reason = "Salah catat";

let shop;
let business;
let customerPackageId;

beforeEach(async () => {
  shop = await PrepaidShop.create();
  business = shop.business;
  ({ entryId: customerPackageId } = await shop.sellNewPackage());
});

function readPackage() {
  return business.read(`customerPackages/${customerPackageId}`);
}

async function expirePackage() {
  await shop.setValidThrough(customerPackageId, "2025-01-31");
  await expireBusinessPackages(business.id, new Date());
}

describe("a new order", () => {
  test("uses the package without revenue, sales or points", async () => {
    await shop.saveOrder(6, 0);

    expect(await shop.readRemainingQuantities()).toEqual([44]);
    expect((await shop.readCustomer()).points).toBe(3000);
    expect(await calculateTotals(business)).toMatchObject({ revenueIdr: 300000, salesIdr: 300000 });
  });

  test("lowers what the business owes by its share of the price", async () => {
    await shop.saveOrder(6, 0);

    expect(await calculateTotals(business, "prepaid")).toMatchObject({
      packageValueIdr: 264000,
      qtyHundredths: { kg: 4400 },
    });
  });

  test("leaves the package alone when it is turned off", async () => {
    await shop.saveOrder(6, 42000, { usePackages: false });

    expect(await shop.readRemainingQuantities()).toEqual([50]);
  });

  test("is rejected when another branch has just used the package", async () => {
    const fields = {
      customerId: shop.customerId,
      lines: [{ serviceId: "kiloan", measuredQty: 30 }],
      expectedTotalIdr: 0,
      expectedPackageUses: [{ customerPackageId, qty: 30 }],
    };

    const outcomes = await Promise.allSettled(
      ["tebet", "depok"].map((branchId) =>
        createOrder(business.owner, createOrderInput({ ...fields, branchId })),
      ),
    );

    expect(outcomes.flatMap((outcome) => outcome.reason ?? [])).toMatchObject([
      { code: "prepaid/package-used", details: { quantity: "20 kg" } },
    ]);
    expect(await shop.readRemainingQuantities()).toEqual([20]);
  });

  test("is rejected when the package has expired, before the daily task records that", async () => {
    await shop.setValidThrough(customerPackageId, "2025-01-31");
    const expectedPackageUses = [{ customerPackageId, qty: 6 }];

    await expectRejection(shop.saveOrder(6, 0, { expectedPackageUses }), "prepaid/package-expired");
  });

  test("cannot use another customer's package", async () => {
    const customerId = await addCustomer(shop.cashier, { name: "Budi" });
    const expectedPackageUses = [{ customerPackageId, qty: 6 }];

    await expectRejection(
      shop.saveOrder(6, 0, { customerId, expectedPackageUses }),
      "prepaid/package-voided",
    );
  });
});

describe("a stored order", () => {
  let orderId;

  beforeEach(async () => {
    ({ orderId } = await shop.saveOrder(6, 0));
  });

  test.each([
    [4, 0, [46]],
    [51.5, 10500, []],
  ])("edited to %s kg costs %s, and leaves %j", async (qty, totalIdr, expectedQuantities) => {
    await shop.editWeight(orderId, qty, totalIdr);

    expect(await shop.readRemainingQuantities()).toEqual(expectedQuantities);
  });

  test("returns its quantity when an edit turns the package off", async () => {
    await shop.editWeight(orderId, 6, 42000, { usePackages: false });

    expect(await shop.readRemainingQuantities()).toEqual([50]);
  });

  test("returns its quantity to a used-up package when cancelled", async () => {
    await shop.saveOrder(44, 0);

    await cancelStoredOrder(business.owner, orderId);

    expect(await shop.readRemainingQuantities()).toEqual([6]);
  });

  test("cancelled after the expiry returns its quantity, which stays expired", async () => {
    await expirePackage();

    const { refundDueIdr } = await cancelStoredOrder(business.owner, orderId);

    expect(refundDueIdr).toBe(0);
    expect(await readPackage()).toMatchObject({ remainingQty: 0, usedQty: 0, expiredQty: 50 });
  });

  test("edited after the expiry costs what it would have cost if typed right", async () => {
    await expirePackage();

    await shop.editWeight(orderId, 8, 0);

    expect(await readPackage()).toMatchObject({ remainingQty: 0, usedQty: 8, expiredQty: 42 });
  });

  describe("moved to another customer", () => {
    let customerId;

    beforeEach(async () => {
      customerId = await addCustomer(shop.cashier, { name: "Budi" });
    });

    function moveOrder(expectedTotalIdr) {
      const input = { orderId, customerId, expectedRevision: 1, expectedTotalIdr, reason };
      return changeOrderCustomer(business.owner, { ...input, saveId: createId() });
    }

    test("returns its quantity, and is billed to that customer", async () => {
      await moveOrder(42000);

      expect(await shop.readRemainingQuantities()).toEqual([50]);
      expect((await shop.readCustomer(customerId)).balanceIdr).toBe(42000);
    });

    test("uses that customer's own package", async () => {
      await shop.sellNewPackage({ ...QUANTITY_TERMS, name: "Paket Mini", qty: 10 }, { customerId });

      await moveOrder(0);

      expect(await shop.readRemainingQuantities()).toEqual([50]);
      expect(await shop.readRemainingQuantities(customerId)).toEqual([4]);
    });

    test("is rejected when its points would then apply, and that customer lacks them", async () => {
      await business.seed(`orders/${orderId}`, { deductions: { pointsRedeemed: 500 } });

      await expectRejection(moveOrder(41500), "order/new-customer-lacks-points");
    });

    test("is rejected at a total that the owner did not see", async () => {
      await expectRejection(moveOrder(0), "order/total-changed");
    });
  });
});

test("the daily task records an expiry once", async () => {
  await shop.saveOrder(6, 0);

  await expirePackage();
  await expireBusinessPackages(business.id, new Date());

  expect(await shop.readBalances()).toMatchObject({ packages: [], hasBalance: false });
  expect((await calculateTotals(business)).prepaid.expiry).toEqual({
    packageValueIdr: -264000,
    qtyHundredths: { kg: -4400 },
  });
});
