import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../components/ConfirmSheet.js";
import { recallTransfer } from "../../data/transfers/commands.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSession } from "../../hooks/useSession.js";

export default function RecallTransferSheet({ transfer, onClose }) {
  const { t } = useTranslation();
  const { getBranch } = useSession();
  const { id: transferId, orderId, orderCode: code } = transfer;
  const mutation = useMutation(recallTransfer, {
    successMessage: t("transfers.recalledToast", { code }),
    onSuccess: onClose,
  });

  return (
    <ConfirmSheet
      isDestructive
      title={t("transfers.recallTitle", { code })}
      message={t("transfers.recallMessage", {
        from: getBranch(transfer.fromBranchId).name,
        to: getBranch(transfer.toBranchId).name,
      })}
      confirmLabel={t("transfers.recallConfirm")}
      mutation={mutation}
      onConfirm={() => mutation.run({ transferId, orderId })}
      onClose={onClose}
    />
  );
}
