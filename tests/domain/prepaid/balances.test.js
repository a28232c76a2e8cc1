import { createCustomerFields } from "../../../domain/customers/customer.js";
import { parseInput } from "../../../domain/fieldSchemas.js";
import { listNearlyUsedPackages } from "../../../domain/prepaid/balances.js";
import { packageTermsSchema } from "../../../domain/prepaid/catalogPackage.js";
import { isEntryUnspent } from "../../../domain/prepaid/entry.js";
import { planLedgerEntries } from "../../../domain/prepaid/ledger.js";
import { planOpeningBalances, planOpeningVoid } from "../../../domain/prepaid/planOpening.js";
import { listLiabilities, listPrepaidMovements } from "../../../domain/prepaid/report.js";
import { splitSurplus } from "../../../domain/prepaid/surplus.js";
import { calculateSummaries } from "../../../domain/reports/calculateSummaries.js";
import { getErrorCode } from "../../support/errors.js";

const NOW = new Date("2027-01-10T03:00:00Z");
const TERMS = {
  name: "Paket lama",
  unit: "kg",
  serviceIds: ["kiloan"],
  qty: 12.5,
  priceIdr: 75000,
};

describe("opening balances", () => {
  const branch = { id: "tebet", timeZone: "WIB" };
  const profile = { name: "Rina", phone: null, address: "" };
  const records = {
    business: { hasPrepaid: true },
    staff: { id: "owner", name: "Dewi" },
    branch,
    customer: { id: "rina", ...createCustomerFields({ profile, createdAt: NOW }) },
  };
  const openings = [
    { id: "deposit", depositIdr: 50000 },
    { id: "package", terms: TERMS, validThrough: "2027-01-31" },
  ];
  const plan = planOpeningBalances(records, openings, NOW);
  const summaries = calculateSummaries({
    branches: [branch],
    transfers: [],
    prepaidLedger: plan.entries,
  });

  test("are neither revenue nor sales", () => {
    const { prepaid, ...otherTotals } = summaries.find(({ kind }) => kind === "day").totals;

    expect(otherTotals).toEqual({});
    expect(listPrepaidMovements(prepaid)).toEqual([
      { id: "depositOpening", amountIdr: 50000, quantities: [] },
      { id: "packageOpening", amountIdr: 75000, quantities: [{ unit: "kg", qty: 12.5 }] },
    ]);
  });

  test("count in what the business owes", () => {
    const liabilities = listLiabilities(summaries.filter(({ kind }) => kind === "prepaid"));

    expect(liabilities.map(({ amountIdr }) => amountIdr)).toEqual([50000, 0, 75000]);
  });

  test("are unspent until a use", () => {
    const use = { id: "use", kind: "use", branchId: "tebet", depositDeltaIdr: -1 };
    const { customer } = planLedgerEntries({ ...records, ...plan }, [use], NOW);

    expect(isEntryUnspent(plan.entries[0], plan)).toBe(true);
    expect(isEntryUnspent(plan.entries[0], { customer })).toBe(false);
  });

  test("are taken back one by one", () => {
    const voidRecords = { ...records, ...plan, entry: plan.entries[1] };

    const { customer } = planOpeningVoid(voidRecords, { reason: "Salah berkas" }, NOW);

    expect(customer.prepaid).toMatchObject({ depositIdr: 50000, packages: [] });
  });
});

describe("a package is nearly used", () => {
  const createPackage = (remainingQty) => ({ ...TERMS, qty: 50, remainingQty });

  test.each([
    [10, 1],
    [10.01, 0],
  ])("with %s of 50 kg left: %s", (remainingQty, expectedCount) => {
    expect(listNearlyUsedPackages([createPackage(remainingQty)])).toHaveLength(expectedCount);
  });

  test("only until the customer renews it", () => {
    expect(listNearlyUsedPackages([createPackage(2), createPackage(50)])).toEqual([]);
  });
});

describe("splitSurplus", () => {
  const qris = { method: "qris", tenderedIdr: 10000 };

  test("takes the surplus from the cash", () => {
    const tenders = [{ method: "cash", tenderedIdr: 20000 }, qris];

    expect(splitSurplus(24500, { tenders, surplusToDeposit: true })).toEqual({
      tenders: [{ method: "cash", tenderedIdr: 14500 }, qris],
      surplus: { method: "cash", tenderedIdr: 5500 },
    });
  });

  test.each([
    ["a partial payment", [qris]],
    ["a deposit tender", [{ method: "deposit", tenderedIdr: 30000 }]],
    ["a deposit tender beside another method", [{ method: "deposit", tenderedIdr: 30000 }, qris]],
  ])("finds none in %s", (_, tenders) => {
    expect(splitSurplus(24500, { tenders, surplusToDeposit: true }).surplus).toBeNull();
  });
});

describe("package terms", () => {
  const typedTerms = { ...TERMS, kind: "quantity", priceIdr: "Rp 300.000", qty: "50,5 kg" };

  test.each([
    ["30 hari", 30],
    [" ", null],
    [null, null],
  ])("read a validity of %j as %j", (validDayCount, expectedCount) => {
    expect(parseInput(packageTermsSchema, { ...typedTerms, validDayCount })).toMatchObject({
      priceIdr: 300000,
      qty: 50.5,
      validDayCount: expectedCount,
    });
  });

  test.each([
    [{ qty: "0" }, "quantity/not-positive"],
    [{ qty: "5 lusin" }, "quantity/invalid"],
    [{ unit: "pcs" }, "quantity/not-whole"],
    [{ serviceIds: [] }, "prepaid/no-services"],
    [{ validDayCount: "1 bulan" }, "prepaid/invalid-day-count"],
  ])("reject %j with %s", (fields, expectedCode) => {
    expect(getErrorCode(() => parseInput(packageTermsSchema, { ...typedTerms, ...fields }))).toBe(
      expectedCode,
    );
  });
});
