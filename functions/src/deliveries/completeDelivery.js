import { completeDeliverySchema } from "../../../domain/deliveries/deliverySchemas.js";
import { planCompletion } from "../../../domain/deliveries/planDriverSteps.js";
import { DRIVER_ROLES } from "../../../domain/roles.js";
import { defineDeliverySave } from "./defineDeliveryOperation.js";

export const completeDelivery = defineDeliverySave(
  { operation: "completeDelivery", schema: completeDeliverySchema, roles: DRIVER_ROLES },
  planCompletion,
);
