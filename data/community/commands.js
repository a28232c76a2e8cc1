// The server makes every community write. Each command is `(client, input)`.
import { callFunction } from "../callFunction.js";

function defineCommand(functionName) {
  return (client, input) => callFunction(client, functionName, input);
}

export const saveCommunity = defineCommand("saveCommunity");
export const previewCommunity = defineCommand("previewCommunity");
export const joinCommunity = defineCommand("joinCommunity");
export const leaveCommunity = defineCommand("leaveCommunity");
export const replaceJoinCode = defineCommand("replaceJoinCode");

export const saveMember = defineCommand("saveCommunityMember");
export const admitMember = defineCommand("admitCommunityMember");
export const removeMember = defineCommand("removeCommunityMember");
export const transferManagerRole = defineCommand("transferManagerRole");

export const saveDuesPlan = defineCommand("saveDuesPlan");
export const rescheduleDuesPlan = defineCommand("rescheduleDuesPlan");
export const endDuesPlan = defineCommand("endDuesPlan");
export const issueDues = defineCommand("issueDues");
export const issueMemberDues = defineCommand("issueMemberDues");
export const issueOneOffBill = defineCommand("issueOneOffBill");
export const resumeBilling = defineCommand("resumeCommunityBilling");
export const voidBill = defineCommand("voidCommunityBill");
export const voidBillingRun = defineCommand("voidBillingRun");
export const reissueBill = defineCommand("reissueCommunityBill");

export const recordPayment = defineCommand("recordDuesPayment");
export const voidPayment = defineCommand("voidDuesPayment");
export const refundCredit = defineCommand("refundMemberCredit");

export const submitProof = defineCommand("submitPaymentProof");
export const acceptProof = defineCommand("acceptPaymentProof");
export const rejectProof = defineCommand("rejectPaymentProof");

export const saveReminderTemplate = defineCommand("saveDuesReminderTemplate");
export const recordReminder = defineCommand("recordDuesReminder");

export const addCashEntry = defineCommand("addCashBookEntry");
export const reverseCashEntry = defineCommand("reverseCashBookEntry");
