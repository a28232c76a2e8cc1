import { assertCustomerUsable } from "../../../domain/customers/customer.js";
import { customerIdSchema } from "../../../domain/customers/customerInputSchemas.js";
import { planCustomerDeletion } from "../../../domain/customers/planCustomerDeletion.js";
import { OPEN_STATUSES } from "../../../domain/orders/orderStatus.js";
import { CASHIER_ROLES } from "../../../domain/roles.js";
import { commitOptimistically } from "../shared/commitOptimistically.js";
import { defineOperation } from "../shared/defineOperation.js";

// Every revision of an order writes its customer, so the customer's precondition covers the queries.
export const deleteCustomer = defineOperation(
  { schema: customerIdSchema, roles: CASHIER_ROLES },
  ({ customerId }, { staff }) =>
    commitOptimistically(staff.businessId, async (read, list) => {
      const { customer } = await read({ customer: `customers/${customerId}` });
      if (customer?.deleted) return { writes: [], result: null };
      assertCustomerUsable(customer, customerId);

      const listOrders = (...filter) =>
        list("orders", (collection) =>
          collection
            .where("customerId", "==", customerId)
            .where(...filter)
            .limit(1),
        );
      const [[openOrder], [refundDueOrder], driverHeldOrders] = await Promise.all([
        listOrders("status", "in", OPEN_STATUSES),
        listOrders("refundDueIdr", ">", 0),
        // Drivers hold cash for few orders at a time, so this query needs no composite index.
        list("orders", (collection) => collection.where("driverHeldIdr", ">", 0)),
      ]);
      const driverHeldOrder = driverHeldOrders.find((order) => order.customerId === customerId);
      return {
        writes: planCustomerDeletion({ customer, openOrder, refundDueOrder, driverHeldOrder }),
        result: null,
      };
    }),
);
