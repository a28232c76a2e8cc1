import * as commands from "../../data/community/commands.js";
import { readExportRows } from "../../data/community/exports.js";
import { useMutation } from "../useMutation.js";
import { useCommunity } from "./useCommunity.js";

/** Returns a hook like useMutation, which adds the selected community's id to the input. */
function createMutationHook(command) {
  return function useCommunityMutation(options) {
    const communityId = useCommunity().community.id;
    return useMutation((client, input) => command(client, { ...input, communityId }), options);
  };
}

export function useSaveCommunity(options) {
  return useMutation(commands.saveCommunity, options);
}

export function usePreviewCommunity(options) {
  return useMutation(commands.previewCommunity, options);
}

export function useJoinCommunity(options) {
  return useMutation(commands.joinCommunity, options);
}

export function useLeaveCommunity(options) {
  return useMutation(commands.leaveCommunity, options);
}

export const useReplaceJoinCode = createMutationHook(commands.replaceJoinCode);
export const useSaveMember = createMutationHook(commands.saveMember);
export const useAdmitMember = createMutationHook(commands.admitMember);
export const useRemoveMember = createMutationHook(commands.removeMember);
export const useTransferManagerRole = createMutationHook(commands.transferManagerRole);

export const useSaveDuesPlan = createMutationHook(commands.saveDuesPlan);
export const useRescheduleDuesPlan = createMutationHook(commands.rescheduleDuesPlan);
export const useEndDuesPlan = createMutationHook(commands.endDuesPlan);
export const useIssueDues = createMutationHook(commands.issueDues);
export const useIssueMemberDues = createMutationHook(commands.issueMemberDues);
export const useIssueOneOffBill = createMutationHook(commands.issueOneOffBill);
export const useResumeBilling = createMutationHook(commands.resumeBilling);
export const useVoidBill = createMutationHook(commands.voidBill);
export const useVoidBillingRun = createMutationHook(commands.voidBillingRun);
export const useReissueBill = createMutationHook(commands.reissueBill);

export const useRecordDuesPayment = createMutationHook(commands.recordPayment);
export const useVoidDuesPayment = createMutationHook(commands.voidPayment);
export const useRefundCredit = createMutationHook(commands.refundCredit);

export const useSubmitProof = createMutationHook(commands.submitProof);
export const useAcceptProof = createMutationHook(commands.acceptProof);
export const useRejectProof = createMutationHook(commands.rejectProof);

export const useSaveReminderTemplate = createMutationHook(commands.saveReminderTemplate);
export const useRecordReminder = createMutationHook(commands.recordReminder);

export const useAddCashEntry = createMutationHook(commands.addCashEntry);
export const useReverseCashEntry = createMutationHook(commands.reverseCashEntry);

export const useReadExportRows = createMutationHook(readExportRows);
