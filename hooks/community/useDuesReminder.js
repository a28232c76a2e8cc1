import { recordDuesReminder } from "../../data/community/commands.js";
import { createReminderMessage } from "../../domain/community/messages.js";
import { projectOpenBills } from "../../domain/community/paymentProof.js";
import { useErrorToast } from "../useErrorMessage.js";
import { useSharing } from "../useSharing.js";
import { useCommunity } from "./useCommunity.js";
import { useCommunityMutation } from "./useCommunityMutation.js";

/** `openReminder(account)` opens the filled template in WhatsApp; `mutation` records the time. */
export function useDuesReminder() {
  const { community, membership } = useCommunity();
  const { openWhatsApp } = useSharing();
  const mutation = useCommunityMutation(recordDuesReminder, { onError: useErrorToast() });

  /** Excludes the user's own account, and a member whose pending proofs cover all that they owe. */
  function canRemind(account) {
    return account.id !== membership.memberId && projectOpenBills(account).length > 0;
  }

  function openReminder(account) {
    mutation.run({ memberId: account.id });
    openWhatsApp({ phone: account.phone, text: createReminderMessage(community, account) });
  }

  return { canRemind, openReminder, mutation };
}
