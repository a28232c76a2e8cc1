import { recordDuesReminder } from "../../data/community/commands.js";
import { createReminderMessage } from "../../domain/community/messages.js";
import { useErrorToast } from "../useErrorMessage.js";
import { useSharing } from "../useSharing.js";
import { useCommunity } from "./useCommunity.js";
import { useCommunityMutation } from "./useCommunityMutation.js";

/** `openReminder(account)` opens the filled template in WhatsApp; `mutation` records the time. */
export function useDuesReminder() {
  const { community } = useCommunity();
  const { openWhatsApp } = useSharing();
  const mutation = useCommunityMutation(recordDuesReminder, { onError: useErrorToast() });

  function openReminder(account) {
    mutation.run({ memberId: account.id });
    openWhatsApp({ phone: account.phone, text: createReminderMessage(community, account) });
  }

  return { openReminder, mutation };
}
