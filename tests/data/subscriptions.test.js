import { orderBy, query } from "firebase/firestore";
import { reconnectListeners } from "../../data/connection.js";
import { readPages } from "../../data/readPages.js";
import { getBusinessCollection } from "../../data/references.js";
import { subscribeToFirstResult, subscribeToPages } from "../../data/subscriptions.js";
import { createTestBusiness } from "../support/business.js";
import { waitUntil } from "../support/waitUntil.js";

let business;
let orderedQuery;
let result;
let recordCounts;
let unsubscribe;

function subscribe(options) {
  function handleResult(nextResult) {
    result = nextResult;
    recordCounts.push(result.data.length);
  }
  result = null;
  recordCounts = [];
  unsubscribe = subscribeToPages(orderedQuery, handleResult, undefined, options);
}

function waitForRecordCount(recordCount) {
  return waitUntil(() => expect(result.data).toHaveLength(recordCount));
}

beforeEach(async () => {
  const services = Array.from({ length: 30 }, (_, index) => ({
    id: `service-${index}`,
    priceIdr: index + 1,
  }));
  business = await createTestBusiness({ services });
  orderedQuery = query(getBusinessCollection(business.owner, "services"), orderBy("priceIdr"));
  subscribe();
  await waitForRecordCount(25);
});

afterEach(() => unsubscribe());

test("the last page reports that no more records exist", async () => {
  result.loadMore();
  await waitForRecordCount(30);

  expect(result.hasMore).toBe(false);
});

test("a record that a new one pushes off the first page stays in the list", async () => {
  result.loadMore();
  await waitForRecordCount(30);

  await business.seed("services/free", { priceIdr: 0 });
  await waitForRecordCount(31);

  expect(result.data.map((service) => service.priceIdr)).toEqual([...Array(31).keys()]);
});

test("an unchanged record keeps its identity when another changes", async () => {
  const unchangedRecord = result.data[1];

  await business.seed("services/service-0", { name: "Kilat" });
  await waitUntil(() => expect(result.data[0].name).toBe("Kilat"));

  expect(result.data[1]).toBe(unchangedRecord);
});

describe("with four pages loaded", () => {
  beforeEach(async () => {
    unsubscribe();
    subscribe({ pageSize: 5 });
    for (const recordCount of [5, 10, 15]) {
      await waitForRecordCount(recordCount);
      result.loadMore();
    }
    await waitForRecordCount(20);
    recordCounts = [];
  });

  test("a new record removes no row from any result", async () => {
    await business.seed("services/free", { priceIdr: 0 });
    await waitForRecordCount(21);

    expect(Math.min(...recordCounts)).toBeGreaterThanOrEqual(20);
  });

  test("a new record reloads no later page", async () => {
    const laterRecords = result.data.slice(5);

    await business.seed("services/free", { priceIdr: 0 });
    await waitForRecordCount(21);

    expect(laterRecords.filter((record) => !result.data.includes(record))).toEqual([]);
  });

  test("a new record in a middle page keeps that page's last row", async () => {
    await business.seed("services/middle", { priceIdr: 7.5 });
    await waitForRecordCount(21);

    const prices = result.data.slice(5, 12).map((service) => service.priceIdr);
    expect(prices).toEqual([6, 7, 7.5, 8, 9, 10, 11]);
  });

  test("a page's last record that moves to the top is listed once", async () => {
    await business.seed("services/service-9", { priceIdr: 0 });

    await waitUntil(() =>
      expect(result.data.slice(0, 11).map((service) => service.priceIdr)).toEqual([
        0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 11,
      ]),
    );
    expect(result.data).toHaveLength(20);
  });
});

test("a paged read continues after a reconnection fails one of its requests", async () => {
  const records = [];
  const reading = readPages(orderedQuery, {
    pageSize: 20,
    onRecords: (pageRecords) => records.push(...pageRecords),
  });

  // The first request starts one microtask after the call.
  await Promise.resolve();
  await reconnectListeners(business.owner.firestore);
  await reading;

  expect(records).toHaveLength(30);
});

test("subscribeToFirstResult emits no later change", async () => {
  const onResult = jest.fn();
  subscribeToFirstResult(orderedQuery, onResult);
  await waitUntil(() => expect(onResult).toHaveBeenCalled());

  await business.seed("services/free", { priceIdr: 0 });
  await waitUntil(() => expect(result.data[0].id).toBe("free"));

  expect(onResult).toHaveBeenCalledTimes(1);
});
