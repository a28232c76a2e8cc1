import { callOperation } from "../callOperation.js";

export function savePieceRates(client, input) {
  return callOperation(client, "wages", "savePieceRates", input);
}

export function saveWageBase(client, input) {
  return callOperation(client, "wages", "saveWageBase", input);
}

export function giveCashAdvance(client, input) {
  return callOperation(client, "wages", "giveCashAdvance", input);
}

export function addPayAdjustment(client, input) {
  return callOperation(client, "wages", "addPayAdjustment", input);
}

export function removePayAdjustment(client, input) {
  return callOperation(client, "wages", "removePayAdjustment", input);
}

export function reassignWork(client, input) {
  return callOperation(client, "wages", "reassignWork", input);
}

export function listPayslipDrafts(client, input) {
  return callOperation(client, "wages", "listPayslipDrafts", input);
}

export function getPayslipDraft(client, input) {
  return callOperation(client, "wages", "getPayslipDraft", input);
}

export function payPayslip(client, input) {
  return callOperation(client, "wages", "payPayslip", input);
}

export function voidPayslip(client, input) {
  return callOperation(client, "wages", "voidPayslip", input);
}
