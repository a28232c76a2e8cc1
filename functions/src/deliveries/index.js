import { defineCallable } from "../shared/defineCallable.js";
import * as operations from "./operations.js";

export { copyOrderToDeliveries } from "./copyOrderToDeliveries.js";
export { releaseDriverDeliveries } from "./releaseDriverDeliveries.js";

export const deliveries = defineCallable(operations);
