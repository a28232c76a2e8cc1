import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import ErrorText from "../../components/ErrorText.js";
import OfflineBanner from "../../components/OfflineBanner.js";
import RadioList from "../../components/RadioList.js";
import SaveButton from "../../components/SaveButton.js";
import Sheet from "../../components/Sheet.js";
import StatusBadge from "../../components/StatusBadge.js";
import { sendTransfers } from "../../data/transfers/commands.js";
import { getReturnBranchId } from "../../domain/transfers/transfer.js";
import { useDocumentId } from "../../hooks/useDocumentId.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSession } from "../../hooks/useSession.js";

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
  const mutation = useMutation(sendTransfers, {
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
      isBusy={mutation.isPending}
      onClose={onClose}
      footer={
        <>
          <ErrorText error={mutation.error} />
          <ErrorText error={mutation.error?.details?.firstError} />
          <SaveButton
            mutation={mutation}
            icon="paper-plane-outline"
            label={branch ? t("transfers.sendTo", { branch }) : t("transfers.selectDestination")}
            disabled={!branch}
            onPress={() => mutation.run({ batchId, orders, toBranchId })}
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
