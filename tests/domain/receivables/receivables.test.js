import {
  formatBalanceReminder,
  getReceivableAge,
  selectSettlementOrders,
} from "../../../domain/receivables/receivables.js";

const UNPAID_ORDERS = [
  { id: "depok-1", branchId: "depok", transferId: null },
  { id: "tebet-1", branchId: "tebet", transferId: "transfer-1" },
  { id: "tebet-2", branchId: "tebet", transferId: null },
  { id: "tebet-3", branchId: "tebet", transferId: null },
];

function listSettlementIds(role, branchId) {
  return selectSettlementOrders({ role, branchId }, UNPAID_ORDERS, branchId).map(({ id }) => id);
}

test.each([
  ["2027-02-01T00:00:00+07:00", 0, "recent"],
  ["2027-01-31T23:59:00+07:00", 1, "recent"],
  ["2027-01-25T08:00:00+07:00", 7, "recent"],
  ["2027-01-24T20:00:00+07:00", 8, "overWeek"],
  ["2027-01-02T08:00:00+07:00", 30, "overWeek"],
  ["2027-01-01T20:00:00+07:00", 31, "overMonth"],
  ["2027-02-02T08:00:00+07:00", 0, "recent"],
])("on 1 February, a createdAt of %s has ageDays %d", (createdAt, ageDays, bracket) => {
  const now = new Date("2027-02-01T09:00:00+07:00");

  expect(getReceivableAge(new Date(createdAt), now, "WIB")).toEqual({ ageDays, bracket });
});

test.each(["cashier", "owner"])(
  "a settlement by the %s excludes other branches and orders in transit",
  (role) => {
    expect(listSettlementIds(role, "tebet")).toEqual(["tebet-2", "tebet-3"]);
  },
);

test("a cashier whose branch holds no order has no settlement", () => {
  expect(listSettlementIds("cashier", "bekasi")).toEqual([]);
});

test("an owner whose branch holds no order settles in the oldest order's branch", () => {
  expect(listSettlementIds("owner", "bekasi")).toEqual(["depok-1"]);
});

test("a reminder lists each balance and the total", () => {
  const orders = [
    { code: "TBT-0001", balanceIdr: 14500 },
    { code: "TBT-0002", balanceIdr: 24500 },
  ];

  expect(formatBalanceReminder({ businessName: "Melati", customerName: "Rina", orders })).toBe(
    "Halo Rina, berikut sisa tagihan laundry Anda di Melati:\n\n" +
      "TBT-0001: Rp14.500\nTBT-0002: Rp24.500\n\nTotal Rp39.000. Terima kasih.",
  );
});
