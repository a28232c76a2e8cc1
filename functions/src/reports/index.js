import { defineRecordTrigger } from "./defineRecordTrigger.js";

export const summarizeAuditEvent = defineRecordTrigger("auditEvents");
export const summarizeExpense = defineRecordTrigger("expenses");

export { summarizeOrder } from "./summarizeOrder.js";
