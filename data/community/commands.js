// The server makes every community write. Each command is `(client, input)`.
import { callOperation } from "../callOperation.js";

function defineCommand(operation) {
  return (client, input) => callOperation(client, "community", operation, input);
}

export const saveCommunity = defineCommand("saveCommunity");
export const previewCommunity = defineCommand("previewCommunity");
export const joinCommunity = defineCommand("joinCommunity");
export const leaveCommunity = defineCommand("leaveCommunity");
export const replaceJoinCode = defineCommand("replaceJoinCode");

export const saveCommunityMember = defineCommand("saveCommunityMember");
export const admitCommunityMember = defineCommand("admitCommunityMember");
export const removeCommunityMember = defineCommand("removeCommunityMember");
export const mergeCommunityMembers = defineCommand("mergeCommunityMembers");
export const unlinkCommunityMember = defineCommand("unlinkCommunityMember");
export const appointOfficer = defineCommand("appointOfficer");
export const dismissOfficer = defineCommand("dismissOfficer");
export const transferManagerRole = defineCommand("transferManagerRole");

export const saveDuesPlan = defineCommand("saveDuesPlan");
export const rescheduleDuesPlan = defineCommand("rescheduleDuesPlan");
export const endDuesPlan = defineCommand("endDuesPlan");
export const issueDues = defineCommand("issueDues");
export const issueMemberDues = defineCommand("issueMemberDues");
export const issueUnbilledDues = defineCommand("issueUnbilledDues");
export const reissueDues = defineCommand("reissueDues");
export const issueOneOffBill = defineCommand("issueOneOffBill");
export const resumeCommunityBilling = defineCommand("resumeCommunityBilling");
export const voidCommunityBill = defineCommand("voidCommunityBill");
export const voidBillingRun = defineCommand("voidBillingRun");
export const reissueCommunityBill = defineCommand("reissueCommunityBill");

export const recordDuesPayment = defineCommand("recordDuesPayment");
export const voidDuesPayment = defineCommand("voidDuesPayment");
export const refundMemberCredit = defineCommand("refundMemberCredit");

export const submitPaymentProof = defineCommand("submitPaymentProof");
export const withdrawPaymentProof = defineCommand("withdrawPaymentProof");
export const acceptPaymentProof = defineCommand("acceptPaymentProof");
export const rejectPaymentProof = defineCommand("rejectPaymentProof");

export const saveDuesReminderTemplate = defineCommand("saveDuesReminderTemplate");
export const recordDuesReminder = defineCommand("recordDuesReminder");

export const addCashBookEntry = defineCommand("addCashBookEntry");
export const reverseCashBookEntry = defineCommand("reverseCashBookEntry");

export const saveAnnouncement = defineCommand("saveAnnouncement");
export const pinAnnouncement = defineCommand("pinAnnouncement");
export const deleteAnnouncement = defineCommand("deleteAnnouncement");
export const markAnnouncementsRead = defineCommand("markAnnouncementsRead");
export const respondToMeeting = defineCommand("respondToMeeting");
