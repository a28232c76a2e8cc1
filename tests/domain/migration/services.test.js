import { migrateDump, readDump } from "../../support/format1Dump.js";

const BUSINESS_PATH = "businesses/melati";
const ADDED_SERVICES = {
  "cuci-lipat-express": ["cuci-lipat", { name: "Cuci lipat (express)", priceIdr: 9000 }],
  "cuci-lipat-kilat": ["cuci-lipat", { name: "Cuci lipat kilat", minimumQty: 5 }],
  setrika: ["kiloan", { name: "Setrika saja" }],
};

let readRecord;

beforeAll(async () => {
  const records = readDump();
  for (const [id, [sourceId, fields]] of Object.entries(ADDED_SERVICES)) {
    const source = records.get(`${BUSINESS_PATH}/services/${sourceId}`);
    records.set(`${BUSINESS_PATH}/services/${id}`, {
      ...source,
      ...fields,
      id,
      createdAt: new Date(),
    });
  }
  const dump = await migrateDump(records);
  readRecord = (...segments) => dump.readRecord([BUSINESS_PATH, ...segments].join("/"));
});

test.each([
  ["kiloan", "weight", "basket", 7000],
  ["bed-cover", "household", "bedCover", 35000],
  ["jas", "clothing", "suit", 30000],
  ["sepatu", "other", "shoes", 35000],
])("%s is in %s with the illustration %s, at its price", (id, category, illustration, priceIdr) => {
  expect(readRecord("services", id)).toMatchObject({
    category,
    illustration,
    priceIdr,
    requiresWashing: true,
    branchPricesIdr: {},
    excludedBranchIds: [],
  });
});

test("the six services that had a tile become the favourites", () => {
  const ranks = ["kiloan", "karpet", "kilat"].map((id) => readRecord("services", id).favoriteRank);

  expect(ranks).toEqual([0, 5, null]);
});

test("a service that differs only in speed joins its group, and keeps its name", () => {
  expect(readRecord("services/cuci-lipat-express")).toMatchObject({
    name: "Cuci lipat (express)",
    groupId: "cuci-lipat",
    groupName: "Cuci lipat",
    speed: "express",
    priceIdr: 9000,
  });
});

test("a service with another minimum keeps its own group", () => {
  expect(readRecord("services/cuci-lipat-kilat").groupId).toBe("cuci-lipat-kilat");
});

test("an iron-only service needs no washing", () => {
  expect(readRecord("services/setrika").requiresWashing).toBe(false);
});

test("an order keeps its washing stage, and its lines gain an illustration", () => {
  expect(readRecord("orders/order-washing")).toMatchObject({
    requiresWashing: true,
    lines: [{ illustration: "bedCover", requiresWashing: true }],
  });
});

test("a business gains the default fragrances", () => {
  expect(readRecord().fragrances).toEqual(["Sakura", "Lavender", "Akasia", "Tanpa parfum"]);
});

test("a branch has no phone, opening hours or QRIS", () => {
  expect(readRecord("branches/tebet")).toMatchObject({
    phone: null,
    openingHours: null,
    qris: null,
  });
});
