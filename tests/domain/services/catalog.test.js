import { SERVICES } from "../../../dev/demoData/catalog.js";
import { captureDomainError } from "../../../domain/captureDomainError.js";
import { applyBranchPrice } from "../../../domain/services/branchPrices.js";
import {
  editsOnlySpeedTerms,
  listChangedUnitIds,
  planServiceGroup,
  planStarterGroups,
} from "../../../domain/services/planServiceGroup.js";
import {
  getGroupTerms,
  groupServices,
  listTileGroups,
} from "../../../domain/services/serviceGroups.js";
import { suggestServiceTerms } from "../../../domain/services/serviceSuggestions.js";

const KILOAN_TERMS = getGroupTerms(groupServices(SERVICES)[0]);
const [REGULAR, EXPRESS] = KILOAN_TERMS.speeds;

function planKiloan(changes, catalog = SERVICES) {
  return planServiceGroup(catalog, { groupId: "kiloan", ...KILOAN_TERMS, ...changes });
}

function getErrorCode(action) {
  return captureDomainError(action).error?.code;
}

test.each([
  ["Cuci setrika", "kg", "basket", "weight", true],
  ["Cuci kering lipat", "kg", "foldedClothes", "weight", true],
  ["SETRIKA SAJA", "kg", "iron", "weight", false],
  ["Setrika kemeja", "pcs", "shirt", "clothing", false],
  ["Kiloan + setrika", "kg", "basket", "weight", true],
  ["Cuci tanpa setrika", "kg", "basket", "weight", true],
  ["Sarung bantal", "pcs", "bedCover", "household", true],
  ["Bedcover king", "pcs", "bedCover", "household", true],
  ["Cuci sepatu", "pcs", "shoes", "other", true],
  ["Jasa permak", "pcs", "shirt", "other", true],
])("%s by %s suggests %s", (name, unit, illustration, category, requiresWashing) => {
  expect(suggestServiceTerms(name, unit)).toEqual({ illustration, category, requiresWashing });
});

test.each([
  ["5 hari", 120],
  ["6 jam", 6],
  ["48", 48],
])("a turnaround of %s is %i hours", (text, turnaroundHours) => {
  const [service] = planKiloan({ speeds: [{ ...REGULAR, turnaroundHours: text }] });

  expect(service).toMatchObject({ turnaroundHours });
});

test("a renamed group keeps its services' ids, and archives a removed speed", () => {
  expect(planKiloan({ name: "Komplit", speeds: [REGULAR, EXPRESS] })).toMatchObject([
    { id: "kiloan", name: "Komplit", favoriteRank: 0 },
    { id: "ekspres", name: "Komplit Ekspres", favoriteRank: 0 },
    { id: "kilat", archived: true },
  ]);
});

test("a regular speed gets its own id in a migrated group whose id is that of its express one", () => {
  const catalog = [{ ...SERVICES[0], speed: "express" }];

  expect(planKiloan({ speeds: [REGULAR, EXPRESS] }, catalog)).toMatchObject([
    { id: "kiloan-regular", speed: "regular" },
    { id: "kiloan", speed: "express" },
  ]);
});

test("a new base price leaves a branch's price alone, and a blank one follows the base", () => {
  const branchPricesIdr = { tebet: "", bekasi: "6.500" };
  const [service] = planKiloan({ speeds: [{ ...REGULAR, priceIdr: "8.000", branchPricesIdr }] });

  expect(applyBranchPrice(service, "tebet").priceIdr).toBe(8000);
  expect(applyBranchPrice(service, "bekasi").priceIdr).toBe(6500);
});

test.each([
  ["a new unit", { unit: "pcs", speeds: [REGULAR, EXPRESS] }, ["kiloan", "ekspres"]],
  ["a removed speed", { speeds: [REGULAR] }, []],
  ["a new group", { groupId: "helm", name: "Helm", unit: "pcs" }, []],
])("listChangedUnitIds for %s", (_, changes, expected) => {
  expect(listChangedUnitIds(SERVICES, planKiloan(changes))).toEqual(expected);
});

test.each(["cuci  LIPAT", "Jas Ekspres"])("the taken name %s is rejected", (name) => {
  expect(getErrorCode(() => planKiloan({ name }))).toBe("service/name-taken");
});

test("an archived service's name is free", () => {
  const catalog = SERVICES.map((service) => ({ ...service, archived: service.id === "tas" }));

  expect(planKiloan({ name: "Tas" }, catalog)[0].name).toBe("Tas");
});

test("a group that would exceed 200 active services is rejected", () => {
  const catalog = Array(198).fill(SERVICES.at(-1));

  expect(getErrorCode(() => planKiloan({}, catalog))).toBe("service/limit");
});

describe("an edit whose form opened with other terms", () => {
  const expectedTerms = { ...KILOAN_TERMS, minimumQty: 2 };

  test("is rejected", () => {
    expect(getErrorCode(() => planKiloan({ expectedTerms, minimumQty: 4 }))).toBe(
      "save/record-changed",
    );
  });

  test("is accepted when it repeats the stored terms", () => {
    expect(planKiloan({ expectedTerms })).toHaveLength(3);
  });
});

test("a repeated starter list adds nothing", () => {
  const input = { groupIds: ["cuci-setrika", "tas"] };
  const catalog = planStarterGroups([], input);

  expect(catalog.map(({ name }) => name)).toEqual([
    "Cuci setrika",
    "Cuci setrika Ekspres",
    "Cuci setrika Kilat",
    "Tas",
  ]);
  expect(planStarterGroups(catalog, input)).toEqual([]);
});

test("the tiles are the favourites in their order, one for each group", () => {
  expect(listTileGroups(groupServices(SERVICES)).map(({ name }) => name)).toEqual([
    "Kiloan",
    "Cuci lipat",
    "Setrika saja",
    "Bed cover",
    "Jas",
    "Sepatu",
    "Karpet",
  ]);
});

describe("editsOnlySpeedTerms", () => {
  const input = { ...KILOAN_TERMS, groupId: "kiloan", expectedTerms: KILOAN_TERMS };
  const repricedSpeeds = KILOAN_TERMS.speeds.map((speed) => ({ ...speed, priceIdr: "9.000" }));

  test.each([
    ["new prices", true, { speeds: repricedSpeeds }],
    ["a new name", false, { name: "Cuci lengkap" }],
    ["a removed speed", false, { speeds: [REGULAR] }],
  ])("for %s is %s", (_, expected, changes) => {
    expect(editsOnlySpeedTerms(SERVICES, { ...input, ...changes })).toBe(expected);
  });

  test("is false when the removed speed is not among the given services", () => {
    expect(editsOnlySpeedTerms([SERVICES[0]], { ...input, speeds: [REGULAR] })).toBe(false);
  });
});
