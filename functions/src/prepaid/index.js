import { defineCallable } from "../shared/defineCallable.js";
import * as operations from "./operations.js";

export const prepaid = defineCallable(operations);

export { summarizePrepaidEntry } from "./summarizePrepaidEntry.js";
