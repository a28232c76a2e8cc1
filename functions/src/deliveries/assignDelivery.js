import { assignDeliverySchema } from "../../../domain/deliveries/deliverySchemas.js";
import { planAssignment } from "../../../domain/deliveries/planDispatch.js";
import { CASHIER_ROLES } from "../../../domain/roles.js";
import { defineDeliveryOperation } from "./defineDeliveryOperation.js";

export const assignDelivery = defineDeliveryOperation(
  { schema: assignDeliverySchema, roles: CASHIER_ROLES },
  planAssignment,
);
