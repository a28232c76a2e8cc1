import {
  clearOfflineCache,
  findCachedRecord,
  readCacheEntry,
  writeCacheEntry,
} from "../../utils/offlineCache.js";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const ORDERS = { collectionPath: "businesses/melati/orders" };
const CODE_CRITERIA = { ...ORDERS, field: "code", value: "TBT-0001" };

async function readData(key) {
  return (await readCacheEntry("sari", key))?.data;
}

beforeEach(async () => {
  await clearOfflineCache();
  await writeCacheEntry("sari", "orders:all", [{ code: "TBT-0001", status: "washing" }], ORDERS);
});

test("a report above the whole cache's limit evicts nothing", async () => {
  await writeCacheEntry("sari", "report:2026", "x".repeat(3_500_000));

  expect(await readData("orders:all")).toHaveLength(1);
});

test("a report that outgrows its quota leaves no older copy", async () => {
  await writeCacheEntry("sari", "report:2026", "small");

  await writeCacheEntry("sari", "report:2026", "x".repeat(1_500_000));

  expect(await readData("report:2026")).toBeUndefined();
});

test("large reports evict only each other", async () => {
  for (const year of [2023, 2024, 2025, 2026]) {
    await writeCacheEntry("sari", `report:${year}`, "x".repeat(900_000));
  }

  expect(await readData("orders:all")).toHaveLength(1);
  expect(await readData("report:2025")).toBeUndefined();
  expect(await readData("report:2026")).toHaveLength(900_000);
});

test("findCachedRecord returns the newest copy of a record", async () => {
  await writeCacheEntry("sari", "order:1", { code: "TBT-0001", status: "ready" }, ORDERS);

  expect((await findCachedRecord("sari", CODE_CRITERIA)).data.status).toBe("ready");
});

test("findCachedRecord ignores another user's entries", async () => {
  expect(await findCachedRecord("joko", CODE_CRITERIA)).toBeNull();
});

test("findCachedRecord ignores another collection's records", async () => {
  const criteria = { ...CODE_CRITERIA, collectionPath: "businesses/melati/transfers" };

  expect(await findCachedRecord("sari", criteria)).toBeNull();
});
