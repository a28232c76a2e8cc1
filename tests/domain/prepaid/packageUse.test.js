import { SERVICES } from "../../../dev/demoData/catalog.js";
import { createOrderLine } from "../../../domain/orders/orderPricing.js";
import { calculateValidThrough, createValidity } from "../../../domain/prepaid/customerPackage.js";
import { coverLines, listAvailablePackages } from "../../../domain/prepaid/packageUse.js";

// Rp7.000 a kg, with a minimum of 3 kg.
const [KILOAN] = SERVICES;
const NOW = new Date("2027-01-10T03:00:00Z");

function createPackage(id, remainingQty, validThrough = null, timeZone = "WIB") {
  return {
    id,
    name: id,
    unit: "kg",
    serviceIds: [KILOAN.id],
    remainingQty,
    expiredQty: 0,
    createdAt: NOW,
    ...createValidity(validThrough, timeZone),
  };
}

function coverWeights(weights, packages, { at = NOW, savedLines = [], usePackages = null } = {}) {
  const lines = weights.map((qty) => createOrderLine(KILOAN, qty));
  const availablePackages = listAvailablePackages(packages, at, savedLines);
  return coverLines(lines, { availablePackages, usePackages, savedLines });
}

test("takes the measured quantity, with no minimum", () => {
  const [line] = coverWeights([1.2], [createPackage("a", 50)]);

  expect(line).toMatchObject({ qty: 1.2, subtotalIdr: 0, packageUses: [{ qty: 1.2 }] });
});

test("bills only the excess, with no minimum", () => {
  const [line] = coverWeights([3.5], [createPackage("a", 2)]);

  expect(line.subtotalIdr).toBe(10500);
});

test("uses the earliest expiry first, and a package without one last", () => {
  const packages = [
    createPackage("unlimited", 50),
    createPackage("february", 0.2, "2027-02-28"),
    createPackage("january", 0.1, "2027-01-31"),
  ];

  const [{ packageUses }] = coverWeights([3.3], packages);

  expect(packageUses).toMatchObject([
    { customerPackageId: "january", qty: 0.1 },
    { customerPackageId: "february", qty: 0.2 },
    { customerPackageId: "unlimited", qty: 3 },
  ]);
});

test("two lines share one remainder", () => {
  const lines = coverWeights([4, 4], [createPackage("a", 5)]);

  expect(lines.map(({ subtotalIdr }) => subtotalIdr)).toEqual([0, 21000]);
});

test.each([
  ["another service", { serviceIds: ["ekspres"] }],
  ["another unit", { unit: "pcs" }],
])("ignores a package for %s", (_, fields) => {
  const [line] = coverWeights([2], [{ ...createPackage("a", 50), ...fields }]);

  expect(line).toMatchObject({ qty: 3, subtotalIdr: 21000, packageUses: [] });
});

test.each([
  ["WIB", "2027-01-31T23:59:59+07:00", 0],
  ["WIB", "2027-02-01T00:00:00+07:00", 24500],
  ["WIT", "2027-01-31T22:00:00+07:00", 24500],
])(
  "a package valid through 31 January %s, at %s, leaves %s to pay",
  (timeZone, time, expectedIdr) => {
    const packages = [createPackage("a", 50, "2027-01-31", timeZone)];

    const [line] = coverWeights([3.5], packages, { at: new Date(time) });

    expect(line.subtotalIdr).toBe(expectedIdr);
  },
);

test("the day of the sale, in the branch's zone, is the first valid day", () => {
  expect(calculateValidThrough(30, new Date("2027-01-01T17:30:00Z"), "WIB")).toBe("2027-01-31");
});

describe("an edit", () => {
  const packages = [createPackage("a", 50)];
  const billedLines = [createOrderLine(KILOAN, 3.5)];

  test("leaves a package off that the order went without", () => {
    const [line] = coverWeights([4], packages, { savedLines: billedLines });

    expect(line.subtotalIdr).toBe(28000);
  });

  test("can turn a package on", () => {
    const [line] = coverWeights([3.5], packages, { savedLines: billedLines, usePackages: true });

    expect(line.subtotalIdr).toBe(0);
  });

  test("to a covered service uses the package", () => {
    const savedLines = [createOrderLine({ ...KILOAN, id: "ekspres" }, 3.5)];

    const [line] = coverWeights([3.5], packages, { savedLines });

    expect(line.subtotalIdr).toBe(0);
  });

  test("that changes no quantity does not apply a newer package to the excess", () => {
    const savedLines = coverWeights([3.5], [createPackage("old", 2)]);

    const [line] = coverWeights([3.5], [createPackage("old", 0), ...packages], { savedLines });

    expect(line.subtotalIdr).toBe(10500);
  });
});
