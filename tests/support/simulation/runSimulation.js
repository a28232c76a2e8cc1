import { setTimeout as delay } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import { limit, orderBy, query } from "firebase/firestore";
import { getBusinessCollection } from "../../../data/references.js";
import { subscribeToQuery } from "../../../data/subscriptions.js";
import { createRandom } from "../../../dev/createRandom.js";
import { BUSINESSES } from "../../../dev/demoData/catalog.js";
import { DomainError } from "../../../domain/DomainError.js";
import { createTestBusiness } from "../business.js";
import { createProxiedClient } from "../networkProxy.js";
import { addCustomer } from "../trading.js";
import { findViolations, readBusinessRecords } from "./invariants.js";
import { prepareOperation } from "./operations.js";

const CUSTOMER_COUNT = 8;
const WATCHED_RECORD_COUNT = 60;
const TIME_FIELDS = {
  orders: "createdAt",
  payments: "createdAt",
  expenses: "date",
  transfers: "sentAt",
  cashSessions: "openedAt",
};
const FAULTS = [
  ...Array(40).fill(null),
  ...Array(6).fill("doubleTap"),
  "droppedRequest",
  "droppedRequest",
  "lostResponse",
  "lostResponse",
];
const NETWORK_ERROR_CODES = ["unavailable", "cancelled", "internal", "unknown"];
const MAX_RETRY_COUNT = 20;
const RETRY_DELAY_MS = 100;
const TRIGGER_POLL_INTERVAL_MS = 1000;
const TRIGGER_IDLE_TIMEOUT_MS = 45_000;

/** Keeps the newest records of each collection, oldest first. They lag, as a screen's do. */
function watchRecords(client) {
  const records = {};
  const unsubscribeFunctions = Object.entries(TIME_FIELDS).map(([name, timeField]) => {
    records[name] = [];
    const newestQuery = query(
      getBusinessCollection(client, name),
      orderBy(timeField, "desc"),
      limit(WATCHED_RECORD_COUNT),
    );
    return subscribeToQuery(newestQuery, ({ data }) => (records[name] = data.toReversed()));
  });
  return {
    records,
    unsubscribe: () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe()),
  };
}

/** Retries after a network error, as a user would. Returns `{ result }`, or null when refused. */
async function saveWithRetry(save, counts) {
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return { result: await save() };
    } catch (error) {
      if (error instanceof DomainError) return null;
      if (!NETWORK_ERROR_CODES.includes(error.code) || retryCount === MAX_RETRY_COUNT) throw error;
      counts.networkRetry += 1;
      await delay(RETRY_DELAY_MS);
    }
  }
}

async function runOperation(device, { counts, confirmedIds }) {
  const save = prepareOperation(device);
  const fault = device.random.pickItem(FAULTS);
  device.proxy.clearFault();
  if (fault && fault !== "doubleTap") device.proxy.failNextSave(fault);
  const taps = fault === "doubleTap" ? [save, save] : [save];
  const outcomes = (await Promise.all(taps.map((tap) => saveWithRetry(tap, counts)))).filter(
    Boolean,
  );

  if (fault) counts[fault] += 1;
  counts[outcomes.length > 0 ? "saved" : "refused"] += 1;
  for (const { result } of outcomes) {
    const recordId = result?.orderId ?? result?.paymentId;
    if (recordId) confirmedIds.add(recordId);
  }
}

/** Returns the records once they agree, or once the triggers have stopped changing the summaries. */
async function readSettledRecords(business) {
  let records = await readBusinessRecords(business);
  let changedAtMs = Date.now();
  while (findViolations(records).length > 0 && Date.now() - changedAtMs < TRIGGER_IDLE_TIMEOUT_MS) {
    await delay(TRIGGER_POLL_INTERVAL_MS);
    const summaries = await business.list("summaries");
    if (!isDeepStrictEqual(summaries, records.summaries)) changedAtMs = Date.now();
    records = { ...records, summaries };
  }
  return records;
}

/** Describes each order or payment that was confirmed but not stored, or stored but not confirmed. */
function findConfirmationMismatches({ orders, payments }, confirmedIds) {
  const directPayments = payments.filter(
    ({ kind, orderRevision, settlementId }) =>
      kind === "payment" && orderRevision > 1 && !settlementId,
  );
  const storedIds = new Set([...orders, ...directPayments].map(({ id }) => id));
  return [...new Set([...storedIds, ...confirmedIds])]
    .filter((id) => storedIds.has(id) !== confirmedIds.has(id))
    .map((id) => `record ${id}: stored ${storedIds.has(id)}, confirmed ${confirmedIds.has(id)}`);
}

/**
 * Runs `operationCount` random operations on six concurrent devices in three branches. `seed` fixes
 * each device's choices; how the devices interleave varies. Returns `{ counts, records, violations }`.
 */
export async function runSimulation({ seed, operationCount }) {
  const { branches } = BUSINESSES[0];
  const business = await createTestBusiness({ branches });
  await business.seed("rewards/voucher", { name: "Voucher", costPoints: 300, discountIdr: 20000 });
  const customerIds = await Promise.all(
    Array.from({ length: CUSTOMER_COUNT }, () => addCustomer(business.owner)),
  );
  const { records, unsubscribe } = watchRecords(business.owner);
  const assignments = branches.flatMap((branch) =>
    ["owner", "cashier"].map((role) => ({ branch, role })),
  );
  const devices = await Promise.all(
    assignments.map(async ({ branch, role }, index) => ({
      ...(await createProxiedClient(await business.addStaff(role, { branchId: branch.id }))),
      random: createRandom(seed * assignments.length + index),
      branch,
      branches,
      customerIds,
      records,
    })),
  );

  const counts = {
    saved: 0,
    refused: 0,
    doubleTap: 0,
    droppedRequest: 0,
    lostResponse: 0,
    networkRetry: 0,
  };
  const confirmedIds = new Set();
  let startedCount = 0;
  async function runDevice(device) {
    while (startedCount < operationCount) {
      startedCount += 1;
      await runOperation(device, { counts, confirmedIds });
    }
  }

  try {
    await Promise.all(devices.map(runDevice));
  } finally {
    unsubscribe();
    devices.forEach(({ proxy }) => proxy.stop());
  }

  const finalRecords = await readSettledRecords(business);
  const violations = [
    ...findViolations(finalRecords),
    ...findConfirmationMismatches(finalRecords, confirmedIds),
  ];
  return { counts, records: finalRecords, violations };
}
