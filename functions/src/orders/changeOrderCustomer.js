import { changeOrderCustomerSchema } from "../../../domain/orders/orderInputSchemas.js";
import { planCustomerChange } from "../../../domain/orders/planCustomerChange.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOptimisticSave } from "../shared/defineOptimisticSave.js";
import { listLinkedRecords } from "./listLinkedRecords.js";
import { readOrderRecords } from "./readOrderRecords.js";

export const changeOrderCustomer = defineOptimisticSave(
  { operation: "changeOrderCustomer", schema: changeOrderCustomerSchema, roles: OWNER_ROLES },
  async (input, context) => {
    const records = await readOrderRecords(context, input.orderId, {
      newCustomer: `customers/${input.customerId}`,
    });
    const [latestOrders, linkedRecords] = await Promise.all([
      context.list("orders", (collection) =>
        collection
          .where("customerId", "==", records.customer.id)
          .orderBy("createdAt", "desc")
          .limit(2),
      ),
      listLinkedRecords(context.list, [input.orderId]),
    ]);
    const plan = planCustomerChange({ ...records, latestOrders, linkedRecords }, input, new Date());
    return { writes: plan.writes, result: { code: plan.order.code } };
  },
);
