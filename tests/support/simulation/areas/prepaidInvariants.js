import { sumBy } from "../../../../domain/collections.js";
import { getBalances } from "../../../../domain/prepaid/balances.js";
import { toHundredths } from "../../../../domain/quantity.js";
import { calculateSummaries } from "../../../../domain/reports/calculateSummaries.js";
import { sumTotals } from "../../../../domain/reports/totals.js";
import { sumWhere } from "../sumWhere.js";

function compareDeposits({ customers, customerPackages, prepaidLedger }) {
  const listRemainders = (packages) =>
    packages.map(({ id, remainingQty }) => `${id} ${remainingQty}`).sort();

  return customers.flatMap((customer) => {
    const { id: customerId } = customer;
    const { depositIdr, bonusIdr, packages } = getBalances(customer);
    const storedPackages = customerPackages.filter(
      (other) => other.customerId === customerId && other.remainingQty > 0,
    );
    return [
      [
        `customer ${customerId} depositIdr`,
        depositIdr,
        sumWhere(prepaidLedger, "depositDeltaIdr", { customerId }),
      ],
      [
        `customer ${customerId} bonusIdr`,
        bonusIdr,
        sumWhere(prepaidLedger, "bonusDeltaIdr", { customerId }),
      ],
      [
        `customer ${customerId} bonus is within the deposit`,
        bonusIdr >= 0 && bonusIdr <= depositIdr,
        true,
      ],
      [
        `customer ${customerId} package copies`,
        listRemainders(packages).join(),
        listRemainders(storedPackages).join(),
      ],
    ];
  });
}

function comparePackages({ customerPackages, prepaidLedger, orders }) {
  const changes = prepaidLedger.flatMap(({ packageChange }) => packageChange ?? []);
  const uses = orders
    .filter(({ status }) => status !== "cancelled")
    .flatMap(({ lines }) => lines.flatMap(({ packageUses }) => packageUses));

  return customerPackages.flatMap(({ id, remainingQty, usedQty }) => {
    const sumHundredths = (records, field) =>
      sumBy(records, (record) =>
        record.customerPackageId === id ? toHundredths(record[field]) : 0,
      );
    return [
      [
        `package ${id} remainingQty`,
        toHundredths(remainingQty),
        sumHundredths(changes, "qtyDelta"),
      ],
      [`package ${id} usedQty`, toHundredths(usedQty), sumHundredths(uses, "qty")],
    ];
  });
}

function compareEntries({ prepaidLedger }) {
  return prepaidLedger.map(({ id, remainingDepositIdr, packageChange }) => [
    `entry ${id} leaves a negative balance`,
    remainingDepositIdr < 0 || packageChange?.remainingQty < 0,
    false,
  ]);
}

function compareDepositPayments({ orders, payments, prepaidLedger }) {
  const depositPayments = payments.filter(({ method }) => method === "deposit");
  return orders.flatMap(({ id: orderId, code, prepaid, refundDueIdr }) => {
    const paidIdr = sumWhere(depositPayments, "amountIdr", { orderId });
    return [
      [`order ${code} depositPaidIdr`, prepaid?.depositPaidIdr ?? 0, paidIdr],
      [
        `order ${code} deposit entries`,
        0 - sumWhere(prepaidLedger, "depositDeltaIdr", { orderId }),
        paidIdr,
      ],
      [`order ${code} owes a deposit as a refund`, refundDueIdr > 0 && paidIdr > 0, false],
    ];
  });
}

/** Each rupiah received has paid an order, has bought a package, or is still in a deposit. */
function compareRevenue(records) {
  const { customers, customerPackages, orders, prepaidLedger } = records;
  const summaries = calculateSummaries(records);
  const sumSummaries = (kind) =>
    sumTotals(summaries.filter((summary) => summary.kind === kind).map(({ totals }) => totals));
  const depositIdr = sumBy(customers, (customer) => getBalances(customer).depositIdr);
  const grantedIdr = sumBy(
    prepaidLedger.filter(({ orderId, packageChange }) => !orderId && !packageChange),
    ({ depositDeltaIdr, amountIdr }) => depositDeltaIdr - amountIdr,
  );
  const soldIds = prepaidLedger.filter(({ kind }) => kind === "packageSale").map(({ id }) => id);
  const soldPackages = customerPackages.filter(({ id }) => soldIds.includes(id));
  const spentIdr =
    sumWhere(orders, "paidIdr", {}) + sumWhere(soldPackages, "priceIdr", { voided: false });

  return [
    ["revenueIdr", sumSummaries("day").revenueIdr ?? 0, spentIdr + depositIdr - grantedIdr],
    ["owed depositIdr", sumSummaries("prepaid").depositIdr ?? 0, depositIdr],
  ];
}

export function comparePrepaidRecords(records) {
  return [
    compareDeposits,
    comparePackages,
    compareEntries,
    compareDepositPayments,
    compareRevenue,
  ].flatMap((compare) => compare(records));
}
