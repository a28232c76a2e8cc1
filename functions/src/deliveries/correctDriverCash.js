import { correctDriverCashSchema } from "../../../domain/deliveries/deliverySchemas.js";
import { planCashCorrection } from "../../../domain/deliveries/planCashCorrection.js";
import { CASHIER_ROLES } from "../../../domain/roles.js";
import { defineDeliverySave } from "./defineDeliveryOperation.js";

export const correctDriverCash = defineDeliverySave(
  { operation: "correctDriverCash", schema: correctDriverCashSchema, roles: CASHIER_ROLES },
  planCashCorrection,
);
