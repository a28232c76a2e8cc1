import { createOrderDeliveriesSchema } from "../../../domain/deliveries/deliverySchemas.js";
import { planDeliveryRequest } from "../../../domain/deliveries/planDispatch.js";
import { CASHIER_ROLES } from "../../../domain/roles.js";
import { defineDeliveryOperation } from "./defineDeliveryOperation.js";

export const createOrderDeliveries = defineDeliveryOperation(
  { schema: createOrderDeliveriesSchema, roles: CASHIER_ROLES },
  planDeliveryRequest,
);
