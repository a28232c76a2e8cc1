import { useTranslation } from "react-i18next";
import { confirmCashDrop } from "../../../data/cash/commands.js";
import { useMutation } from "../../../hooks/useMutation.js";

/** Returns a mutation whose `run({ receivedIdr, reason })` confirms `cashDrop` as the user sees it. */
export function useDropConfirmation(cashDrop, options) {
  const { t } = useTranslation();
  const mutation = useMutation(confirmCashDrop, {
    successMessage: t("cashDrops.confirmedToast"),
    ...options,
  });
  const dropInput = { dropId: cashDrop.id, expectedReceivedIdr: cashDrop.receivedIdr };
  return { ...mutation, run: (values) => mutation.run({ ...values, ...dropInput }) };
}
