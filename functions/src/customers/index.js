import { defineCallable } from "../shared/defineCallable.js";
import * as operations from "./operations.js";

export { copyCustomerToOrders } from "./copyCustomerToOrders.js";

export const customers = defineCallable(operations);
