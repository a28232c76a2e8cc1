import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import Column from "../../components/Column.js";
import ErrorText from "../../components/ErrorText.js";
import SectionHeader from "../../components/SectionHeader.js";
import TextButton from "../../components/TextButton.js";
import { canSendBack } from "../../domain/transfers/transfer.js";
import { useOrderTransfers } from "../../hooks/transfers/useTransfers.js";
import { useSession } from "../../hooks/useSession.js";
import InTransitNotice from "./InTransitNotice.js";
import SendTransferSheet from "./SendTransferSheet.js";
import TransferHistoryRow from "./TransferHistoryRow.js";

/** Renders nothing for an order that never left its branch. */
export default function OrderTransferSection({ order }) {
  const { t } = useTranslation();
  const { staff, branches, getBranch } = useSession();
  const result = useOrderTransfers(branches.length > 1 ? order.id : null);
  const [isSending, setIsSending] = useState(false);
  const transfers = result.data ?? [];
  const pendingTransfer = transfers.find(({ id }) => id === order.transferId);
  const hasLeftOrigin = order.transferId !== null || order.branchId !== order.originBranchId;

  if (transfers.length === 0 && !hasLeftOrigin) return null;

  return (
    <>
      <SectionHeader title={t("transfers.title")} />
      <Card>
        {pendingTransfer && <InTransitNotice transfer={pendingTransfer} />}
        <Column>
          {transfers.map((transfer) => (
            <TransferHistoryRow key={transfer.id} transfer={transfer} />
          ))}
          <ErrorText error={result.error} />
          {result.error && <TextButton label={t("common.retry")} onPress={result.retry} />}
        </Column>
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
      </Card>
    </>
  );
}
