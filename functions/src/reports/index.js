import { defineRecordTrigger } from "./defineRecordTrigger.js";

export const summarizeExpense = defineRecordTrigger("expenses");

export { auditCashSession } from "./auditCashSession.js";
export { summarizeOrder } from "./summarizeOrder.js";
