// A customer's opening balances are `{ points, balanceIdr, depositIdr, bonusIdr, packages }`, where
// a package is `{ terms, validThrough }` as `planOpeningBalances` takes it.
import { sumBy } from "../collections.js";
import { DomainError } from "../DomainError.js";
import { assertRupiah } from "../money.js";
import { assertQuantity, toHundredths, UNIT_SYMBOLS } from "../quantity.js";
import { sumTotals } from "../reports/totals.js";
import { isSameName } from "../uniqueName.js";

// Stored in the package, which receipts print in Indonesian.
const DEFAULT_PACKAGE_NAME = "Paket lama";

function listPackageServices({ serviceNames }, catalogPackage, services) {
  if (serviceNames) {
    // A service's name can itself hold a comma, so the list is searched instead of split.
    const toListText = (text) => `,${text.toLowerCase().replace(/ ?[,;] ?/g, ",")},`;
    return services.filter(({ name }) => toListText(serviceNames).includes(toListText(name)));
  }
  if (catalogPackage) return services.filter(({ id }) => catalogPackage.serviceIds.includes(id));
  return services.filter(({ speed }) => speed === "regular");
}

/** What the row omits comes from the catalog's package of the same name, if there is one. */
function resolvePackage(rowPackage, { services, catalogPackages }) {
  const { qty, validThrough, valueIdr } = rowPackage;
  const name = rowPackage.name ?? DEFAULT_PACKAGE_NAME;
  const catalogPackage = catalogPackages.find((other) => isSameName(other.name, name));
  const unit = rowPackage.unit ?? catalogPackage?.unit ?? "kg";
  assertQuantity(qty, unit);
  const unitServices = services.filter((service) => service.unit === unit);
  const serviceIds = listPackageServices(rowPackage, catalogPackage, unitServices).map(
    ({ id }) => id,
  );
  if (serviceIds.length === 0) {
    throw new DomainError("import/no-package-service", `package "${name}" matches no service`, {
      name: rowPackage.serviceNames ?? `per ${UNIT_SYMBOLS[unit]}`,
    });
  }
  const catalogValueIdr = catalogPackage
    ? Math.round((catalogPackage.priceIdr * qty) / catalogPackage.qty)
    : 0;
  return {
    terms: { name, unit, serviceIds, qty, priceIdr: valueIdr ?? catalogValueIdr },
    validThrough,
  };
}

/** `catalog` holds the active `services` and the `catalogPackages` that give a quantity. */
export function createCustomerBalances(catalog, record) {
  const { points, balanceIdr, depositIdr, bonusIdr } = record;
  [balanceIdr, depositIdr].forEach(assertRupiah);
  const packages = record.packages.map((rowPackage) => resolvePackage(rowPackage, catalog));
  return { points, balanceIdr, depositIdr, bonusIdr, packages };
}

/** Returns the part of `balances` that exceeds the sum of `importedBalances`. */
export function subtractImportedBalances(balances, importedBalances) {
  const getExcess = (getValue) =>
    Math.max(getValue(balances) - sumBy(importedBalances, getValue), 0);
  const bonusIdr = getExcess((other) => other.bonusIdr);
  const importedPackages = importedBalances.flatMap(({ packages }) => packages);
  return {
    points: getExcess((other) => other.points),
    balanceIdr: getExcess((other) => other.balanceIdr),
    depositIdr: getExcess((other) => other.depositIdr - other.bonusIdr) + bonusIdr,
    bonusIdr,
    packages: balances.packages.filter(
      ({ terms }) => !importedPackages.some((other) => isSameName(other.terms.name, terms.name)),
    ),
  };
}

export function summarizeCustomerBalances({ points, balanceIdr, depositIdr, packages }) {
  const packageHundredths = sumTotals(
    packages.map(({ terms }) => ({ [terms.unit]: toHundredths(terms.qty) })),
  );
  return { points, balanceIdr, depositIdr, packageHundredths };
}
