import { addCustomer } from "../../trading.js";
import { sumWhere } from "../sumWhere.js";

const CUSTOMER_COUNT = 8;

async function addCustomers({ owner }) {
  const customerIds = await Promise.all(
    Array.from({ length: CUSTOMER_COUNT }, () => addCustomer(owner)),
  );
  return { customerIds };
}

function compareCustomers({ customers, orders, pointsLedger, prepaidLedger, branches }) {
  const packageEntries = prepaidLedger.filter(({ packageChange }) => packageChange);
  const activeOrders = orders.filter(
    (order) => order.status !== "cancelled" && !order.isOpeningDebt,
  );
  return customers.flatMap(
    ({ id: customerId, points, balanceIdr, branchBalancesIdr, orderCount, totalSpendIdr }) => [
      [
        `customer ${customerId} orderCount`,
        orderCount,
        activeOrders.filter((order) => order.customerId === customerId).length,
      ],
      [
        `customer ${customerId} totalSpendIdr`,
        totalSpendIdr,
        sumWhere(activeOrders, "totalIdr", { customerId }) +
          sumWhere(packageEntries, "amountIdr", { customerId }),
      ],
      [
        `customer ${customerId} points by ledger`,
        points,
        sumWhere(pointsLedger, "delta", { customerId }),
      ],
      [
        `customer ${customerId} points by sales`,
        points,
        sumWhere(activeOrders, "pointsEarned", { customerId }) -
          sumWhere(activeOrders, "pointsRedeemed", { customerId }) +
          sumWhere(packageEntries, "points", { customerId }),
      ],
      [
        `customer ${customerId} balanceIdr`,
        balanceIdr,
        sumWhere(orders, "balanceIdr", { customerId }),
      ],
      ...branches.map(({ id: branchId }) => [
        `customer ${customerId} balance in ${branchId}`,
        branchBalancesIdr[branchId] ?? 0,
        sumWhere(orders, "balanceIdr", { customerId, branchId }),
      ]),
    ],
  );
}

export const CUSTOMERS_AREA = {
  collections: ["customers", "pointsLedger"],
  setUp: addCustomers,
  compareRecords: compareCustomers,
};
