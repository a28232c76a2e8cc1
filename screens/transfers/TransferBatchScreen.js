import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import Button from "../../components/Button.js";
import IconButton from "../../components/IconButton.js";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import { addOrderToBatch } from "../../domain/transfers/transfer.js";
import { useErrorToast } from "../../hooks/useErrorMessage.js";
import { useSession } from "../../hooks/useSession.js";
import { useStableCallback } from "../../hooks/useStableCallback.js";
import { showToast } from "../../hooks/useToastStore.js";
import OrderScanner from "../scanner/OrderScanner.js";
import SendTransferSheet from "./SendTransferSheet.js";
import { useTransferBatch } from "./useTransferBatch.js";

export default function TransferBatchScreen({ navigation }) {
  const { t } = useTranslation();
  const { staff } = useSession();
  const showErrorToast = useErrorToast();
  const [orders, updateOrders] = useTransferBatch();
  const [isSending, setIsSending] = useState(false);
  const count = orders.length;

  const addOrder = useStableCallback((order) => {
    // The camera keeps scanning behind the sheet.
    if (isSending) return;
    try {
      updateOrders((batch) => addOrderToBatch(staff, batch, order));
      showToast(t("transfers.addedToast", { code: order.code }));
    } catch (error) {
      showErrorToast(error);
    }
  });

  function keepOrders(isKept) {
    updateOrders((batch) => batch.filter(isKept));
  }

  function finishBatch() {
    setIsSending(false);
    updateOrders(() => []);
    navigation.popTo("TransferList", { direction: "outgoing" });
  }

  return (
    <ScreenContainer
      isForm
      title={t("transfers.scanAndSend")}
      hasUnsavedChanges={count > 0}
      footer={
        <Button
          icon="paper-plane-outline"
          label={count > 0 ? t("transfers.sendCount", { count }) : t("transfers.send")}
          disabled={count === 0}
          onPress={() => setIsSending(true)}
        />
      }
    >
      <OrderScanner isCompact onOrder={addOrder} />
      {count === 0 ? (
        <Banner icon="qr-code-outline" message={t("transfers.batchEmpty")} />
      ) : (
        <ListCard>
          {orders.map(({ id, code, customerName }) => (
            <ListRow
              key={id}
              leading={<IconTile icon="shirt-outline" tone="violet" />}
              title={code}
              subtitle={customerName}
              action={
                <IconButton
                  icon="close"
                  label={t("transfers.removeOrder", { code })}
                  onPress={() => keepOrders((order) => order.id !== id)}
                />
              }
            />
          ))}
        </ListCard>
      )}
      {isSending && (
        <SendTransferSheet
          orders={orders}
          onSent={finishBatch}
          onIncomplete={(failedOrderIds) => keepOrders(({ id }) => failedOrderIds.includes(id))}
          onClose={() => setIsSending(false)}
        />
      )}
    </ScreenContainer>
  );
}
