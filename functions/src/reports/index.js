export { auditCashSession } from "./auditCashSession.js";
export { summarizeExpense } from "./summarizeExpense.js";
export { summarizeOrder } from "./summarizeOrder.js";
