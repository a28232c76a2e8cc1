import { getBusinessDate, shiftPeriod } from "../../domain/businessDate.js";
import { getDeliveryId } from "../../domain/deliveries/delivery.js";
import { planAssignment, planDeliveryRequest } from "../../domain/deliveries/planDispatch.js";
import {
  planCompletion,
  planDeparture,
  planFailure,
} from "../../domain/deliveries/planDriverSteps.js";
import { listUpcomingSlots } from "../../domain/deliveries/timeSlot.js";
import { createUnweighedPricing } from "../../domain/orders/orderPricing.js";
import { IN_PROGRESS_STATUSES } from "../../domain/orders/orderStatus.js";
import { DEMO_LOGINS } from "../demoLogins.js";
import { applyWrites } from "./applyWrites.js";
import { addOrder, BUSINESS, getCashier } from "./tradingRecords.js";

export const FIRST_DRIVER = DEMO_LOGINS.find(({ id }) => id === "driver");
export const SECOND_DRIVER = { id: "driver-2", name: "Rudi Hartono", email: "driver-2@lipat.test" };

const FIXED_ORDER_PREFIX = "order-";
const DRIVER_STEPS = {
  assigned: [],
  en_route: [planDeparture],
  failed: [planDeparture, planFailure],
  done: [planDeparture, planCompletion],
};

function isInProgress({ status }) {
  return IN_PROGRESS_STATUSES.includes(status);
}

function isReadyAndUnpaid({ status, hasBalance }) {
  return status === "ready" && hasBalance;
}

/** `offset` is from the branch, in thousandths of a degree. `isEligible` picks among random orders. */
const DELIVERY_PLANS = [
  {
    orderId: "order-ready-unpaid",
    kind: "dropoff",
    status: "en_route",
    driver: FIRST_DRIVER,
    offset: [5, 6],
    note: "Pagar hijau, sebelah warung",
  },
  {
    orderId: "order-unweighed",
    kind: "pickup",
    status: "done",
    driver: FIRST_DRIVER,
    offset: [2, -3],
  },
  {
    orderId: "order-pickup",
    kind: "pickup",
    status: "assigned",
    driver: FIRST_DRIVER,
    offset: [-6, 5],
    slotDayCount: 0,
  },
  { isEligible: isInProgress, kind: "dropoff", offset: [5, -6], slotDayCount: 1 },
  {
    isEligible: isInProgress,
    kind: "dropoff",
    status: "assigned",
    driver: FIRST_DRIVER,
    offset: [-1, 7],
  },
  {
    orderId: "order-uncollected",
    kind: "dropoff",
    status: "failed",
    driver: SECOND_DRIVER,
    offset: [-1, -7],
    reason: "Rumah kosong, telepon tidak diangkat",
  },
  {
    isEligible: isReadyAndUnpaid,
    kind: "dropoff",
    status: "done",
    driver: FIRST_DRIVER,
    offset: [4, 2],
  },
  {
    isEligible: isReadyAndUnpaid,
    kind: "dropoff",
    status: "done",
    driver: FIRST_DRIVER,
    offset: [-3, 2],
  },
];

export function getOffsetCoordinates({ lat, lng }, [latOffset, lngOffset]) {
  return { lat: lat + latOffset / 1000, lng: lng + lngOffset / 1000 };
}

function findSlot({ timeZone }, dayCount, now) {
  if (dayCount === undefined) return null;
  const firstDate = shiftPeriod(getBusinessDate(now, timeZone), dayCount);
  return listUpcomingSlots(now, timeZone).find(({ date }) => date >= firstDate);
}

function applyDeliveryPlan(records, { order, kind, status, driver, ...plan }, { branch, now }) {
  const customer = records.customers.get(order.customerId);
  const driverStaff = driver && { ...driver, role: "driver", active: true };
  const input = {
    request: {
      [kind]: true,
      [`${kind}Slot`]: findSlot(branch, plan.slotDayCount, now),
      address: customer.address || "Jl. Tebet Utara No. 12",
      note: plan.note ?? "",
      coordinates: getOffsetCoordinates(branch, plan.offset),
    },
    driverId: driver?.id,
    reason: plan.reason,
    collectedIdr: order.balanceIdr,
  };

  function applyStep(planWrites, staff) {
    const delivery = records.deliveries.get(getDeliveryId(order.id, kind));
    const stepRecords = {
      business: BUSINESS,
      staff,
      driver: driverStaff,
      order,
      customer,
      delivery,
      deliveries: { [kind]: delivery },
    };
    applyWrites(records, planWrites(stepRecords, input, now));
  }

  applyStep(planDeliveryRequest, getCashier(branch));
  if (!driver) return;
  applyStep(planAssignment, getCashier(branch));
  DRIVER_STEPS[status].forEach((planWrites) => applyStep(planWrites, driverStaff));
}

/** Adds two unweighed orders to `branch`, and a delivery in each state. */
export function addDeliveries(records, { branch, now }) {
  const customerIds = { "order-unweighed": "customer-7", "order-pickup": "customer-8" };
  for (const [id, customerId] of Object.entries(customerIds)) {
    const pricing = createUnweighedPricing({
      deliveryFeeIdr: 5000,
      requestedServiceIds: ["kiloan"],
    });
    addOrder(records, {
      id,
      branch,
      customer: records.customers.get(customerId),
      pricing,
      createdAt: now,
    });
  }

  const randomOrders = [...records.orders.values()].filter(
    ({ id, branchId }) => branchId === branch.id && !id.startsWith(FIXED_ORDER_PREFIX),
  );
  for (const { orderId, isEligible, ...plan } of DELIVERY_PLANS) {
    const order = orderId
      ? records.orders.get(orderId)
      : randomOrders.findLast((candidate) => !candidate.delivery && isEligible(candidate));
    if (order) applyDeliveryPlan(records, { ...plan, order }, { branch, now });
  }
}
