import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import ErrorText from "../../components/ErrorText.js";
import ListCard from "../../components/ListCard.js";
import SectionHeader from "../../components/SectionHeader.js";
import TextButton from "../../components/TextButton.js";
import { canSendBack } from "../../domain/transfers/transfer.js";
import { useOrderTransfers } from "../../hooks/transfers/useTransfers.js";
import { useSession } from "../../hooks/useSession.js";
import SendTransferSheet from "./SendTransferSheet.js";
import TransferHistoryRow from "./TransferHistoryRow.js";

/** Renders nothing for an order that never left its branch. */
export default function OrderTransferSection({ order }) {
  const { t } = useTranslation();
  const { staff, branches, getBranch } = useSession();
  const result = useOrderTransfers(branches.length > 1 ? order.id : null);
  const [isSending, setIsSending] = useState(false);
  const transfers = result.data ?? [];
  const hasLeftOrigin = order.transferId !== null || order.branchId !== order.originBranchId;

  if (transfers.length === 0 && !hasLeftOrigin) return null;

  return (
    <>
      <SectionHeader title={t("transfers.title")} />
      {transfers.length > 0 && (
        <ListCard>
          {transfers.map((transfer) => (
            <TransferHistoryRow key={transfer.id} transfer={transfer} />
          ))}
        </ListCard>
      )}
      <ErrorText error={result.error} />
      {result.error && <TextButton label={t("common.retry")} onPress={result.retry} />}
      {canSendBack(staff, order) && (
        <Button
          size="small"
          variant="tonal"
          icon="arrow-undo-outline"
          label={t("transfers.sendBack", { branch: getBranch(order.originBranchId).name })}
          onPress={() => setIsSending(true)}
        />
      )}
      {isSending && <SendTransferSheet orders={[order]} onClose={() => setIsSending(false)} />}
    </>
  );
}
