import { sumBy } from "../../../domain/collections.js";

async function addOrderTotals(customer, { listRecords }) {
  if ("orderCount" in customer) return customer;
  const orders = await listRecords("orders", { customerId: customer.id });
  const sales = orders.filter(({ status }) => status !== "cancelled");
  const lastOrder = orders.toSorted((first, second) => first.createdAt - second.createdAt).at(-1);
  return {
    ...customer,
    orderCount: sales.length,
    totalSpendIdr: sumBy(sales, ({ totalIdr }) => totalIdr),
    lastFragrance: lastOrder?.fragrance ?? "",
    lastVisitAt: lastOrder?.createdAt ?? null,
  };
}

function addMergeFields(customer) {
  return { mergedIntoId: null, mergingCustomerId: null, ...customer };
}

function addLastGreetedAt(customer) {
  return { lastGreetedAt: null, ...customer };
}

export const transforms = {
  "businesses/*/customers": [addOrderTotals, addMergeFields, addLastGreetedAt],
};
