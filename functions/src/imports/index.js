import { defineCallable } from "../shared/defineCallable.js";
import * as operations from "./operations.js";

// A request holds a whole spreadsheet in memory, so an instance serves few at once.
export const imports = defineCallable(operations, { memory: "2GiB", concurrency: 2 });
