import { WORKBOOK_TIMEOUT_SECONDS } from "../../domain/reports/workbook/workbookParts.js";
import { callOperation } from "../callOperation.js";

const CALL_OPTIONS = { timeoutMs: WORKBOOK_TIMEOUT_SECONDS * 1000 };

export function planWorkbook(client, input) {
  return callOperation(client, "reports", "planWorkbook", input, CALL_OPTIONS);
}

export function createWorkbook(client, input) {
  return callOperation(client, "reports", "createWorkbook", input, CALL_OPTIONS);
}
