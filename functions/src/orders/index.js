import { defineInt } from "firebase-functions/params";
import { defineCallable } from "../shared/defineCallable.js";
import * as operations from "./operations.js";

const minInstances = defineInt("ORDERS_MIN_INSTANCES", {
  default: 1,
  description: "Instances of the orders callable that stay warm, so a sale has no cold start",
});

export const orders = defineCallable(operations, { minInstances });
