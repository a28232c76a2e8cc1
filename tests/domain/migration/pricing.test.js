import { migrateDump, readDump } from "../../support/format1Dump.js";

const BUSINESS_PATH = "businesses/melati";
const REWARD_ORDER_PATH = `${BUSINESS_PATH}/orders/order-reward`;

/** Returns the migrated record at `path`, which had `format1Fields`. */
async function migrateRecord(path, format1Fields) {
  const dump = readDump();
  dump.set(path, { ...dump.get(path), ...format1Fields });
  return (await migrateDump(dump)).readRecord(path);
}

test("a business has no rounding and no discount limit", async () => {
  expect(await migrateRecord(BUSINESS_PATH)).toMatchObject({
    rounding: null,
    maxDiscountPercent: null,
  });
});

test.each([
  [0.01, 0.01],
  [0, 0],
  [0.000034, 1 / 30000],
])(
  "a pointsPerIdr of %d becomes the exact rate that the owner saw",
  async (pointsPerIdr, expectedRate) => {
    expect((await migrateRecord(BUSINESS_PATH, { pointsPerIdr })).pointsPerIdr).toBe(expectedRate);
  },
);

test("an order keeps its discount as entered", async () => {
  expect(await migrateRecord(`${BUSINESS_PATH}/orders/order-corrected`)).toMatchObject({
    deductions: { discountIdr: 2000, discountPercent: null, pointsRedeemed: 0, reward: null },
    corrections: { correction: { kind: "correction" } },
    deliveryFeeIdr: 0,
    roundingIdr: 0,
    writtenOffIdr: 0,
    totalIdr: 61000,
  });
});

test("a reward that exceeded the bill regains its whole value", async () => {
  const order = await migrateRecord(REWARD_ORDER_PATH, { redeemedValueIdr: 3000, totalIdr: 0 });

  expect(order.deductions.reward).toMatchObject({ costPoints: 2000, discountIdr: 5000 });
});

test.each([
  ["2027-01-11T07:43Z", false],
  ["2027-01-11T10:00Z", true],
])(
  "a 48-hour order of 07:41 that is due at %s has hasManualDueAt %s",
  async (dueAtText, expected) => {
    const order = await migrateRecord(REWARD_ORDER_PATH, { dueAt: new Date(dueAtText) });

    expect(order.hasManualDueAt).toBe(expected);
  },
);

test("a refund names who recorded it", async () => {
  expect(await migrateRecord(`${BUSINESS_PATH}/payments/refund`)).toMatchObject({
    recordedBy: { staffId: "owner", staffName: "Dewi Anggraini" },
    refundedPaymentId: null,
  });
});

test("a customer gains the totals and the last visit of their orders", async () => {
  expect(await migrateRecord(`${BUSINESS_PATH}/customers/rina`)).toMatchObject({
    orderCount: 2,
    totalSpendIdr: 54950,
    lastFragrance: "Akasia",
    lastVisitAt: new Date("2027-01-09T07:38:14.343Z"),
    mergedIntoId: null,
    mergingCustomerId: null,
  });
});
