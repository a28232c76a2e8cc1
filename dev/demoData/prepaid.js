// Prepaid events are steps of the trading history, so that order codes and sessions stay in order.
import { DAY_MS } from "../../domain/duration.js";
import { createOrderLine } from "../../domain/orders/orderPricing.js";
import { coverLines, listAvailablePackages } from "../../domain/prepaid/packageUse.js";
import { planExpiry } from "../../domain/prepaid/planExpiry.js";
import { planPackageSale, planTopUp } from "../../domain/prepaid/planSale.js";
import { applyWrites } from "./applyWrites.js";
import { SERVICES } from "./catalog.js";
import { pickTradingTime } from "./orderPlans.js";
import { addTime } from "./support.js";
import {
  addRecord,
  BUSINESS,
  getCashier,
  getCashSession,
  listCustomerPackages,
} from "./tradingRecords.js";

const KILOAN_TERMS = { kind: "quantity", unit: "kg", serviceIds: ["kiloan"], validDayCount: 30 };
const PACKAGES = [
  { ...KILOAN_TERMS, id: "kiloan-50", name: "Paket Kiloan 50 kg", qty: 50, priceIdr: 300_000 },
  {
    ...KILOAN_TERMS,
    id: "kiloan-20",
    name: "Paket Anak Kos",
    qty: 20,
    priceIdr: 125_000,
    validDayCount: 21,
  },
  {
    ...KILOAN_TERMS,
    id: "setrika-30",
    name: "Paket Setrika 30 kg",
    serviceIds: ["setrika-saja"],
    qty: 30,
    priceIdr: 130_000,
    validDayCount: null,
  },
  {
    id: "deposit-200",
    kind: "deposit",
    name: "Deposit Hemat",
    priceIdr: 200_000,
    bonusIdr: 20_000,
  },
  {
    id: "deposit-500",
    kind: "deposit",
    name: "Deposit Keluarga",
    priceIdr: 500_000,
    bonusIdr: 75_000,
  },
];

// `[customerId, ageDays, event]`. An event has a `packageId`, an `amountIdr` to top up, or a `qty` to wash.
const EVENTS = [
  ["budi", 7, { packageId: "kiloan-50" }],
  ["budi", 7, { amountIdr: 120_000 }],
  ["budi", 6, { qty: 6.5 }],
  ["budi", 5, { qty: 6 }],
  ["budi", 4, { qty: 6 }],
  ["customer-12", 17, { packageId: "kiloan-20" }],
  ["customer-12", 16, { qty: 8.5 }],
  ["customer-12", 6, { qty: 9.5 }],
  ["customer-15", 26, { packageId: "kiloan-50" }],
  ["customer-15", 24, { qty: 12 }],
  ["customer-15", 10, { qty: 14.2 }],
  ["customer-18", 27, { packageId: "kiloan-20" }],
  ["customer-18", 20, { qty: 15.5 }],
  ["customer-21", 9, { packageId: "kiloan-20" }],
  ["customer-21", 8, { qty: 9 }],
  ["customer-21", 1, { qty: 7.4 }],
  ["customer-24", 5, { packageId: "deposit-200" }],
  ["customer-24", 4, { qty: 4.5 }],
  ["customer-24", 1, { qty: 3.5 }],
  ["customer-21", 0, { amountIdr: 10_000 }],
];

function addSale(records, { id, branch, customer, packageId, amountIdr, createdAt }) {
  const catalogPackage = records.packages.get(packageId);
  const saleRecords = {
    business: BUSINESS,
    staff: getCashier(branch),
    branch,
    customer,
    catalogPackage,
    receiptCounter: records.prepaidCounters.get(branch.id),
    cashSession: getCashSession(records, branch, createdAt),
  };
  const tenders = catalogPackage
    ? [{ method: "transfer", tenderedIdr: catalogPackage.priceIdr }]
    : [{ method: "cash", tenderedIdr: amountIdr }];
  const input = { saveId: id, branchId: branch.id, amountIdr, expectedRevision: 1, tenders };
  const planSale = catalogPackage ? planPackageSale : planTopUp;
  applyWrites(records, planSale(saleRecords, input, createdAt).writes);
}

/** Returns the plan of an order that the customer's package covers, or else their deposit pays. */
function toOrderPlan(records, { qty, ...plan }) {
  const packages = listCustomerPackages(records, plan.customer);
  const availablePackages = listAvailablePackages(packages, plan.createdAt);
  const lines = coverLines([createOrderLine(SERVICES[0], qty)], {
    availablePackages,
    usePackages: true,
  });
  const [{ subtotalIdr }] = lines;
  const tenders = subtotalIdr > 0 ? [{ method: "deposit", tenderedIdr: subtotalIdr }] : [];
  return {
    ...plan,
    lines,
    tenders,
    paidIdr: 0,
    status: plan.ageDays > 2 ? "delivered" : "washing",
  };
}

export function createPrepaidEvents({ random, now, branch, customers }) {
  return EVENTS.map(([customerId, ageDays, event], index) => ({
    ...event,
    isPrepaid: true,
    id: `prepaid-${index + 1}`,
    branch,
    ageDays,
    customer: customers.find(({ id }) => id === customerId),
    createdAt: pickTradingTime(random, now, ageDays),
  }));
}

/** `addOrderPlan(plan)` adds an order with its later steps. */
export function addPrepaidEvent(records, event, addOrderPlan) {
  if (event.qty) addOrderPlan(toOrderPlan(records, event));
  else addSale(records, event);
}

export function addPackageCatalog(records, now) {
  const fields = { archived: false, revision: 1, createdAt: addTime(now, -60 * DAY_MS) };
  PACKAGES.forEach((terms) => addRecord(records.packages, { ...terms, ...fields }));
}

export function addExpiries(records, now) {
  for (const customerPackage of records.customerPackages.values()) {
    const { customerId, expiresAt } = customerPackage;
    if (expiresAt === null || expiresAt > now) continue;
    const customer = records.customers.get(customerId);
    const expiryRecords = { business: BUSINESS, customer, customerPackages: [customerPackage] };
    applyWrites(records, planExpiry(expiryRecords, expiresAt).writes);
  }
}
