import { setDeliveryDestinationSchema } from "../../../domain/deliveries/deliverySchemas.js";
import { planDestinationChange } from "../../../domain/deliveries/planDispatch.js";
import { CASHIER_ROLES } from "../../../domain/roles.js";
import { defineDeliveryOperation } from "./defineDeliveryOperation.js";

export const setDeliveryDestination = defineDeliveryOperation(
  { schema: setDeliveryDestinationSchema, roles: CASHIER_ROLES },
  planDestinationChange,
);
