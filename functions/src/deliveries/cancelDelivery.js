import { deliveryIdSchema } from "../../../domain/deliveries/deliverySchemas.js";
import { planDeliveryCancellation } from "../../../domain/deliveries/planDispatch.js";
import { CASHIER_ROLES } from "../../../domain/roles.js";
import { defineDeliveryOperation } from "./defineDeliveryOperation.js";

export const cancelDelivery = defineDeliveryOperation(
  { schema: deliveryIdSchema, roles: CASHIER_ROLES },
  planDeliveryCancellation,
);
