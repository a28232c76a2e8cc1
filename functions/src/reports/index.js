import {
  WORKBOOK_MEMORY_GIB,
  WORKBOOK_TIMEOUT_SECONDS,
} from "../../../domain/reports/workbook/workbookParts.js";
import { defineCallable } from "../shared/defineCallable.js";
import { defineRecordTrigger } from "./defineRecordTrigger.js";
import * as operations from "./operations.js";

// The memory covers one workbook, so an instance builds one at a time.
export const reports = defineCallable(operations, {
  memory: `${WORKBOOK_MEMORY_GIB}GiB`,
  timeoutSeconds: WORKBOOK_TIMEOUT_SECONDS,
  concurrency: 1,
});

export const summarizeAuditEvent = defineRecordTrigger("auditEvents");
export const summarizeExpense = defineRecordTrigger("expenses");

export { summarizeOrder } from "./summarizeOrder.js";
