// Columns that the exports have only in a business with deposits or packages.
import { DEPOSIT_METHOD } from "../payments/payment.js";
import { formatQuantity } from "../quantity.js";
import { getBalances } from "./balances.js";
import { getOriginalKind } from "./entry.js";

function formatPackages(customer) {
  return getBalances(customer)
    .packages.map(
      ({ name, remainingQty, unit }) => `${name}: ${formatQuantity(remainingQty, unit)}`,
    )
    .join(", ");
}

export const PREPAID_COLUMNS = {
  payments: {
    fromDeposit: ({ method, amountIdr }) => (method === DEPOSIT_METHOD ? amountIdr : null),
    purpose: ({ orderId, prepaidKind }, { t }) =>
      orderId ? t("exports.columns.orders") : t(`prepaid.kinds.${prepaidKind}`),
  },
  customers: {
    deposit: (customer) => getBalances(customer).depositIdr,
    bonus: (customer) => getBalances(customer).bonusIdr,
    packages: formatPackages,
  },
  prepaidLedger: {
    code: ({ code, orderCode }) => code ?? orderCode,
    customer: (entry) => entry.customerName,
    kind: ({ kind }, { t }) => t(`prepaid.kinds.${kind}`),
    package: (entry) => entry.packageName,
    revenue: (entry) => entry.amountIdr,
    sales: (entry) => (getOriginalKind(entry) === "packageSale" ? entry.amountIdr : 0),
    depositChange: (entry) => entry.depositDeltaIdr,
    bonus: (entry) => entry.bonusDeltaIdr,
    quantityChange: ({ packageChange }) => packageChange?.qtyDelta ?? null,
    unit: ({ packageChange }) => packageChange?.unit ?? null,
    packageValueChange: ({ packageChange }) => packageChange?.valueDeltaIdr ?? 0,
    staff: (entry) => entry.staffName,
    reason: (entry) => entry.reason,
  },
};

/** Returns the cells of a package sale's payment in the orders export, which adds up to the sales. */
export function toPackageSaleCells({ orderCode, customerName, amountIdr, staffName, kind }, { t }) {
  return {
    code: orderCode,
    customer: customerName,
    services: t("prepaid.kinds.packageSale"),
    status: kind === "void" ? t("prepaid.kinds.void") : null,
    subtotal: amountIdr,
    total: amountIdr,
    paid: amountIdr,
    staff: staffName,
  };
}
