// A plan describes an order to generate: who, what, when, and how far it has progressed.
import { getBusinessDate, getPeriodRange, shiftPeriod } from "../../domain/businessDate.js";
import { HOUR_MS } from "../../domain/duration.js";
import { createOrderLine } from "../../domain/orders/orderPricing.js";
import { SERVICES } from "./catalog.js";
import { addTime } from "./support.js";

export const HISTORY_DAY_COUNT = 400;

const BRANCH_WEIGHTS = { tebet: 1.3, depok: 1, bekasi: 0.7 };
const POPULAR_SERVICE_IDS = [
  "kiloan",
  "kiloan",
  "kiloan",
  "kiloan",
  "ekspres",
  "ekspres",
  "cuci-lipat",
  "bed-cover",
];

/** Tebet's orders with fixed ids, one for each state. `paidIdr` of Infinity is the whole total. */
const FIXED_ORDERS = [
  {
    id: "order-received",
    customerId: "rina",
    serviceId: "kiloan",
    qty: 3.5,
    ageHours: 0.05,
    status: "received",
    paidIdr: 10000,
  },
  {
    id: "order-washing",
    customerId: "budi",
    serviceId: "bed-cover",
    qty: 2,
    ageHours: 74,
    status: "washing",
    paidIdr: 0,
  },
  {
    id: "order-washed",
    customerId: "customer-3",
    serviceId: "kiloan",
    qty: 5.2,
    ageHours: 20,
    status: "washed",
    paidIdr: Infinity,
  },
  {
    id: "order-ironing",
    customerId: "customer-4",
    serviceId: "jas",
    qty: 2,
    ageHours: 26,
    status: "ironing",
    paidIdr: 30000,
  },
  {
    id: "order-ironed",
    customerId: "customer-5",
    serviceId: "kiloan",
    qty: 2.4,
    ageHours: 30,
    status: "ironed",
    paidIdr: Infinity,
  },
  {
    id: "order-ready",
    customerId: "ayu",
    serviceId: "ekspres",
    qty: 4,
    ageHours: 23,
    status: "ready",
    paidIdr: Infinity,
  },
  {
    id: "order-ready-unpaid",
    customerId: "customer-6",
    serviceId: "kiloan",
    qty: 6,
    ageHours: 50,
    status: "ready",
    paidIdr: 0,
    delivery: true,
  },
  {
    id: "order-uncollected",
    customerId: "budi",
    serviceId: "selimut",
    qty: 3,
    ageHours: 290,
    status: "ready",
    paidIdr: 0,
  },
  {
    id: "order-delivered",
    customerId: "rina",
    serviceId: "kiloan",
    qty: 4.35,
    ageHours: 170,
    status: "delivered",
    paidIdr: Infinity,
  },
  {
    id: "order-delivered-unpaid",
    customerId: "budi",
    serviceId: "kiloan",
    qty: 7,
    ageHours: 900,
    status: "delivered",
    paidIdr: 20000,
  },
  {
    id: "order-cancelled",
    customerId: "customer-8",
    serviceId: "sepatu",
    qty: 1,
    ageHours: 25,
    status: "cancelled",
    paidIdr: Infinity,
  },
  {
    id: "order-in-transit",
    customerId: "customer-9",
    serviceId: "karpet",
    qty: 6,
    ageHours: 22,
    status: "received",
    paidIdr: Infinity,
  },
];

function findService(serviceId) {
  return SERVICES.find((service) => service.id === serviceId);
}

function createRandomLine(random, service) {
  const qty = service.unit === "pcs" ? random.nextInteger(1, 3) : random.nextInteger(24, 95) / 10;
  return createOrderLine(service, qty);
}

/** Returns an instant in the opening hours of the day `ageDays` before `now`, and not after `now`. */
export function pickTradingTime(random, now, ageDays) {
  const { start } = getPeriodRange(shiftPeriod(getBusinessDate(now, "WIB"), -ageDays), "WIB");
  const latestMs = Math.min(20 * HOUR_MS, now - start);
  const earliestMs = Math.min(7 * HOUR_MS, latestMs / 2);
  return addTime(start, earliestMs + random.nextFraction() * (latestMs - earliestMs));
}

/** The business grows, which fills every chart while the history stays quick to seed. */
export function getDailyOrderRate(branch, ageDays) {
  // Bekasi has not opened today, so that one login starts without a cash session.
  if (branch.id === "bekasi" && ageDays === 0) return 0;
  return BRANCH_WEIGHTS[branch.id] * (0.35 + 5 * Math.exp(-ageDays / 50));
}

/** Returns the plans in chronological order. */
export function createOrderPlans({ random, now, branches, customers }) {
  const plans = FIXED_ORDERS.map(({ customerId, serviceId, qty, ageHours, ...plan }) => ({
    ...plan,
    branch: branches[0],
    customer: customers.find((customer) => customer.id === customerId),
    lines: [createOrderLine(findService(serviceId), qty)],
    createdAt: addTime(now, -ageHours * HOUR_MS),
  }));

  for (let ageDays = 0; ageDays < HISTORY_DAY_COUNT; ageDays += 1) {
    for (const branch of branches) {
      const orderCount = Math.floor(
        getDailyOrderRate(branch, ageDays) * (0.7 + 0.6 * random.nextFraction()) +
          random.nextFraction(),
      );
      for (let index = 0; index < orderCount; index += 1) {
        const services = new Set([findService(random.pickItem(POPULAR_SERVICE_IDS))]);
        if (random.nextBoolean(0.3)) services.add(random.pickItem(SERVICES));
        plans.push({
          branch,
          ageDays,
          customer: random.pickItem(customers),
          lines: [...services].map((service) => createRandomLine(random, service)),
          discountIdr: random.nextBoolean(0.05) ? 5000 : 0,
          createdAt: pickTradingTime(random, now, ageDays),
        });
      }
    }
  }
  return plans.sort((first, second) => first.createdAt - second.createdAt);
}
