import { deliveryIdSchema } from "../../../domain/deliveries/deliverySchemas.js";
import { planDeparture } from "../../../domain/deliveries/planDriverSteps.js";
import { DRIVER_ROLES } from "../../../domain/roles.js";
import { defineDeliveryOperation } from "./defineDeliveryOperation.js";

export const startDelivery = defineDeliveryOperation(
  { schema: deliveryIdSchema, roles: DRIVER_ROLES },
  planDeparture,
);
