// domain/prepaid/prepaidSchemas.js defines each `input`. A save that changes a balance returns
// `{ entryId, code, amountIdr, changeIdr }`.
import { callOperation } from "../callOperation.js";

export function savePackage(client, input) {
  return callOperation(client, "prepaid", "savePackage", input);
}

export function setPackageArchived(client, input) {
  return callOperation(client, "prepaid", "setPackageArchived", input);
}

export function topUpDeposit(client, input) {
  return callOperation(client, "prepaid", "topUpDeposit", input);
}

export function sellPackage(client, input) {
  return callOperation(client, "prepaid", "sellPackage", input);
}

export function voidPrepaidSale(client, input) {
  return callOperation(client, "prepaid", "voidPrepaidSale", input);
}

export function payOutDeposit(client, input) {
  return callOperation(client, "prepaid", "payOutDeposit", input);
}

export function adjustDeposit(client, input) {
  return callOperation(client, "prepaid", "adjustDeposit", input);
}

export function adjustPackage(client, input) {
  return callOperation(client, "prepaid", "adjustPackage", input);
}

export function extendPackage(client, input) {
  return callOperation(client, "prepaid", "extendPackage", input);
}

export function recordPackageReminder(client, input) {
  return callOperation(client, "prepaid", "recordPackageReminder", input);
}
