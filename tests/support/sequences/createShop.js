import { createCashSessionFields } from "../../../domain/cash/cashSession.js";
import { createCustomerFields } from "../../../domain/customers/customer.js";
import { BUSINESS_PATH, planCreate } from "../../../domain/writes.js";
import { DEPOK, KILOAN, TEBET } from "../business.js";
import { DEPOSIT_TERMS, QUANTITY_TERMS } from "../prepaid.js";
import { MemoryStore } from "./MemoryStore.js";

export const START_DATE = new Date("2027-01-04T03:00:00Z");
export const MAX_DISCOUNT_PERCENT = 20;
export const STAFF = [TEBET, DEPOK].flatMap(({ id: branchId }) =>
  ["owner", "cashier"].map((role) => ({ id: `${role}-${branchId}`, name: role, role, branchId })),
);

const CATALOG_FIELDS = { archived: false, revision: 1 };

export function createSessionFields(staff, openedAt) {
  return createCashSessionFields({ branchId: staff.branchId, staff, openingIdr: 50000, openedAt });
}

export function createCustomer(name) {
  const profile = { name, phone: null, address: "" };
  return {
    ...createCustomerFields({ businessId: "melati", profile, createdAt: START_DATE }),
    id: name,
  };
}

/** Returns a store whose prices need rounding, and whose packages run out within a few orders. */
export function createShop() {
  const recordsByCollection = {
    branches: [TEBET, DEPOK],
    cashSessions: STAFF.map((staff) => ({
      ...createSessionFields(staff, START_DATE),
      id: staff.id,
    })),
    customers: ["Rina", "Budi", "Tono"].map(createCustomer),
    packages: [
      { ...QUANTITY_TERMS, ...CATALOG_FIELDS, id: "quantity", qty: 7, priceIdr: 40000 },
      { ...DEPOSIT_TERMS, ...CATALOG_FIELDS, id: "deposit", priceIdr: 30000, bonusIdr: 15000 },
    ],
    rewards: [{ id: "voucher", name: "Voucher", costPoints: 300, discountIdr: 20000 }],
    services: [
      { ...KILOAN, priceIdr: 7250, branchPricesIdr: { [DEPOK.id]: 6990 } },
      { ...KILOAN, id: "ekspres", priceIdr: 11111 },
    ],
  };
  const store = new MemoryStore();
  store.applyWrites([
    planCreate(BUSINESS_PATH, {
      pointsPerIdr: 0.01,
      rounding: { stepIdr: 500, mode: "nearest" },
      maxDiscountPercent: MAX_DISCOUNT_PERCENT,
      hasPrepaid: false,
    }),
    ...Object.entries(recordsByCollection).flatMap(([collectionName, records]) =>
      records.map((record) => planCreate(`${collectionName}/${record.id}`, record)),
    ),
  ]);
  return store;
}
