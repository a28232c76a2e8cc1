import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import ErrorText from "../../components/ErrorText.js";
import OfflineBanner from "../../components/OfflineBanner.js";
import RadioList from "../../components/RadioList.js";
import SaveButton from "../../components/SaveButton.js";
import Sheet from "../../components/Sheet.js";
import StatusBadge from "../../components/StatusBadge.js";
import { getReturnBranchId } from "../../domain/transfer.js";
import { useDocumentId } from "../../hooks/useDocumentId.js";
import { useSession } from "../../hooks/useSession.js";
import { useSendTransfers } from "../../hooks/useTransfers.js";

/**
 * Sends `orders` to another branch. After a save it calls `onSent`, or else `onClose`. When some of
 * a batch fail, it calls `onIncomplete(failedOrderIds)`.
 */
export default function SendTransferSheet({ orders, onClose, onSent = onClose, onIncomplete }) {
  const { t } = useTranslation();
  const { branches, getBranch } = useSession();
  const batchId = useDocumentId();
  const returnBranchId = getReturnBranchId(orders);
  const options = branches
    .filter((branch) => orders.every((order) => order.branchId !== branch.id))
    .map(({ id, name, address }) => ({
      value: id,
      label: name,
      description: id === returnBranchId ? t("transfers.originBranch") : address,
      icon: id === returnBranchId ? "arrow-undo-outline" : "storefront-outline",
    }));
  const [toBranchId, setToBranchId] = useState(
    options.length === 1 ? options[0].value : returnBranchId,
  );
  const branch = getBranch(toBranchId)?.name;
  const count = orders.length;
  const sendTransfers = useSendTransfers({
    successMessage: t("transfers.sentToast", { count, branch }),
    onSuccess: () => onSent(),
    onError({ code, details }) {
      if (code === "transfer/incomplete") onIncomplete?.(details.orderIds);
    },
  });

  return (
    <Sheet
      title={t("transfers.send")}
      headerRight={
        <StatusBadge
          tone="violet"
          label={count === 1 ? orders[0].code : t("transfers.orderCount", { count })}
        />
      }
      isBusy={sendTransfers.isPending}
      onClose={onClose}
      footer={
        <>
          <ErrorText error={sendTransfers.error} />
          <ErrorText error={sendTransfers.error?.details?.firstError} />
          <SaveButton
            mutation={sendTransfers}
            icon="paper-plane-outline"
            label={branch ? t("transfers.sendTo", { branch }) : t("transfers.selectDestination")}
            disabled={!branch}
            onPress={() => sendTransfers.run({ batchId, orders, toBranchId })}
          />
        </>
      }
    >
      <OfflineBanner isForm />
      <RadioList options={options} value={toBranchId} onChange={setToBranchId} />
      <Banner message={t("transfers.sendHint")} />
    </Sheet>
  );
}
