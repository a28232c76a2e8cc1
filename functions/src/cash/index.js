import { defineCallable } from "../shared/defineCallable.js";
import * as operations from "./operations.js";

export const cash = defineCallable(operations);

export { auditCashDifferences } from "./auditCashDifferences.js";
