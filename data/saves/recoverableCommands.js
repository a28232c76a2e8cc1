// A pending save is persisted with its command's name, so renaming a command needs a migration.
import { recordCashMovement } from "../cash/commands.js";
import {
  addCashBookEntry,
  issueOneOffBill,
  recordDuesPayment,
  refundMemberCredit,
  submitPaymentProof,
} from "../community/commands.js";
import { createRewashOrder } from "../complaints/complaints.js";
import {
  acceptDriverCash,
  completeDelivery,
  correctDriverCash,
  createOrderDeliveries,
} from "../deliveries/commands.js";
import { receiveStock } from "../equipment/stock.js";
import { recordExpense } from "../expenses/commands.js";
import { createCheckout } from "../marketplace/checkouts.js";
import {
  cancelOrder,
  changeOrderCustomer,
  createOrder,
  editOrder,
  reverseWriteOff,
  weighOrder,
  writeOffOrder,
} from "../orders/commands.js";
import { addOrderPhotos } from "../orders/orderWorkflows.js";
import { recordPayment, refundOrder, settleOrders, voidPayment } from "../payments/commands.js";
import {
  adjustDeposit,
  adjustPackage,
  extendPackage,
  payOutDeposit,
  sellPackage,
  topUpDeposit,
  voidPrepaidSale,
} from "../prepaid/commands.js";
import { addPayAdjustment, giveCashAdvance, payPayslip } from "../wages/commands.js";

/** Commands that create a save record. Each has a title in `pendingSaves.operations`. */
export const RECOVERABLE_COMMANDS = {
  acceptDriverCash,
  addCashBookEntry,
  addPayAdjustment,
  adjustDeposit,
  adjustPackage,
  cancelOrder,
  changeOrderCustomer,
  completeDelivery,
  correctDriverCash,
  createCheckout,
  createOrder,
  createRewashOrder,
  editOrder,
  extendPackage,
  giveCashAdvance,
  issueOneOffBill,
  payOutDeposit,
  payPayslip,
  receiveStock,
  recordCashMovement,
  recordDuesPayment,
  recordExpense,
  recordPayment,
  refundMemberCredit,
  refundOrder,
  reverseWriteOff,
  sellPackage,
  settleOrders,
  submitPaymentProof,
  topUpDeposit,
  voidPayment,
  voidPrepaidSale,
  weighOrder,
  writeOffOrder,
};

/** Idempotent commands that run after a save is stored. Each has its text in `followUps`. */
export const FOLLOW_UP_COMMANDS = { addOrderPhotos, createOrderDeliveries };

export function getOperationName(commands, command) {
  const operation = Object.keys(commands).find((name) => commands[name] === command);
  if (!operation) throw new Error(`command ${command.name} is not in recoverableCommands.js`);
  return operation;
}
