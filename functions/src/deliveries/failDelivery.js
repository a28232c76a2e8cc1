import { failDeliverySchema } from "../../../domain/deliveries/deliverySchemas.js";
import { planFailure } from "../../../domain/deliveries/planDriverSteps.js";
import { DRIVER_ROLES } from "../../../domain/roles.js";
import { defineDeliveryOperation } from "./defineDeliveryOperation.js";

export const failDelivery = defineDeliveryOperation(
  { schema: failDeliverySchema, roles: DRIVER_ROLES },
  planFailure,
);
