// A plan describes an order to generate: who, what, when, and how far it has progressed.
import { toZonedMoment } from "../../domain/businessDate.js";
import { HOUR_MS } from "../../domain/duration.js";
import { createOrderLine } from "../../domain/orders/orderPricing.js";
import { listBranchServices } from "../../domain/services/branchPrices.js";
import { SERVICES } from "./catalog.js";
import { addTime } from "./support.js";

const DAILY_ORDER_RATES = { tebet: 23, depok: 17, bekasi: 16 };
// From Sunday.
const WEEKDAY_FACTORS = [1.15, 1.1, 0.95, 0.95, 0.95, 1, 1.25];
const OPENING_MS = 7 * HOUR_MS;
const LAST_ORDER_MS = 20 * HOUR_MS;
// Keeps a few orders on the dashboard when the demo starts before opening time.
const MIN_DAY_FRACTION = 0.15;
const MIN_HISTORY_DAY_COUNT = 36;
const INACTIVE_CUSTOMER_DAY_COUNT = 31;
const POPULAR_SERVICE_IDS = [
  ...Array(9).fill("kiloan"),
  ...Array(3).fill("ekspres"),
  ...Array(3).fill("cuci-lipat"),
  ...Array(2).fill("setrika-saja"),
  "kilat",
  "bed-cover",
  "sepatu",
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
    ageHours: 46,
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
    ageHours: 768,
    status: "delivered",
    paidIdr: 20000,
  },
  {
    id: "order-corrected",
    customerId: "customer-12",
    serviceId: "kiloan",
    qty: 2.4,
    ageHours: 5,
    status: "washing",
    paidIdr: 10000,
  },
  {
    id: "order-written-off",
    customerId: "customer-15",
    serviceId: "kiloan",
    qty: 5,
    ageHours: 800,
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

function findService(services, serviceId) {
  return services.find((service) => service.id === serviceId);
}

function createRandomLines(random, catalog) {
  const services = new Set([findService(catalog, random.pickItem(POPULAR_SERVICE_IDS))]);
  if (random.nextBoolean(0.2))
    services.add(random.pickItem(catalog.filter(({ unit }) => unit !== "kg")));
  return [...services].map((service) => {
    const qty = service.unit === "pcs" ? random.nextInteger(1, 2) : random.nextInteger(24, 68) / 10;
    return createOrderLine(service, qty);
  });
}

function getDayStart(now, ageDays) {
  return toZonedMoment(now, "WIB").startOf("day").subtract(ageDays, "days");
}

/** The history covers the whole previous month, so that the month's report has a comparison. */
export function getHistoryDayCount(now) {
  const today = getDayStart(now, 0);
  const firstDay = today.clone().subtract(1, "month").startOf("month");
  return Math.max(today.diff(firstDay, "days") + 1, MIN_HISTORY_DAY_COUNT);
}

/** Returns an instant in the opening hours of the day `ageDays` before `now`, and not after `now`. */
export function pickTradingTime(random, now, ageDays) {
  const start = getDayStart(now, ageDays).toDate();
  const latestMs = Math.min(LAST_ORDER_MS, now - start);
  const earliestMs = latestMs > OPENING_MS ? OPENING_MS : latestMs / 2;
  return addTime(start, earliestMs + random.nextFraction() * (latestMs - earliestMs));
}

/** Returns the expected order count of a day, or of the part of today that has passed. */
export function getDailyOrderRate(branch, now, ageDays) {
  // Bekasi has not opened today, so that one login starts without a cash session.
  if (branch.id === "bekasi" && ageDays === 0) return 0;
  const day = getDayStart(now, ageDays);
  const elapsedFraction = (now - day - OPENING_MS) / (LAST_ORDER_MS - OPENING_MS);
  const dayFraction = Math.min(Math.max(elapsedFraction, MIN_DAY_FRACTION), 1);
  return DAILY_ORDER_RATES[branch.id] * WEEKDAY_FACTORS[day.day()] * dayFraction;
}

/** A customer uses one branch, and one in twenty has stopped ordering. */
function listActiveCustomers(customers, { branchIndex, branchCount, ageDays }) {
  return customers.filter(
    (_, index) =>
      index % branchCount === branchIndex &&
      (index % 20 !== 19 || ageDays > INACTIVE_CUSTOMER_DAY_COUNT),
  );
}

/** Returns the plans in chronological order. */
export function createOrderPlans({ random, now, branches, customers }) {
  const plans = FIXED_ORDERS.map(({ customerId, serviceId, qty, ageHours, ...plan }) => ({
    ...plan,
    branch: branches[0],
    customer: customers.find((customer) => customer.id === customerId),
    lines: [createOrderLine(findService(SERVICES, serviceId), qty)],
    createdAt: addTime(now, -ageHours * HOUR_MS),
  }));

  for (let ageDays = 0; ageDays < getHistoryDayCount(now); ageDays += 1) {
    for (const [branchIndex, branch] of branches.entries()) {
      const catalog = listBranchServices(SERVICES, branch.id);
      const activeCustomers = listActiveCustomers(customers, {
        branchIndex,
        branchCount: branches.length,
        ageDays,
      });
      const orderRate = getDailyOrderRate(branch, now, ageDays);
      const orderCount = Math.round(orderRate * (0.96 + 0.12 * random.nextFraction()));
      for (let index = 0; index < orderCount; index += 1) {
        const lines = createRandomLines(random, catalog);
        plans.push({
          branch,
          ageDays,
          customer: random.pickItem(activeCustomers),
          lines,
          discountIdr: lines[0].subtotalIdr >= 25000 && random.nextBoolean(0.02) ? 5000 : 0,
          createdAt: pickTradingTime(random, now, ageDays),
        });
      }
    }
  }
  return plans.sort((first, second) => first.createdAt - second.createdAt);
}
