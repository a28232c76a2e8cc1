import { recordPackageReminder } from "../../../data/prepaid/commands.js";
import { formatPackageReminder } from "../../../domain/prepaid/receipts.js";
import { isRecentlyReminded, listFilteredPackages } from "../../../domain/prepaid/reminders.js";
import { useErrorToast } from "../../../hooks/useErrorMessage.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSession } from "../../../hooks/useSession.js";
import { useSharing } from "../../../hooks/useSharing.js";

export function usePackageReminder(filter, now) {
  const { business } = useSession();
  const { openWhatsApp } = useSharing();
  const mutation = useMutation(recordPackageReminder, { onError: useErrorToast() });

  function needsDraft(customer) {
    const hasPackages = listFilteredPackages(customer, filter, now).length > 0;
    return hasPackages && customer.phone !== null && !isRecentlyReminded(customer, now);
  }

  function openDraft(customer) {
    const packages = listFilteredPackages(customer, filter, now);
    const text = formatPackageReminder({ business, customer, packages });
    mutation.run({ customerId: customer.id });
    openWhatsApp({ phone: customer.phone, text });
  }

  return { mutation, needsDraft, openDraft };
}
