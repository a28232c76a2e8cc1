import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import Button from "../../../components/Button.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import Sheet from "../../../components/Sheet.js";
import IconTile from "../../../components/IconTile.js";
import { isHandoverUnconfirmed } from "../../../domain/orders/handover.js";
import { useErrorMessage } from "../../../hooks/useErrorMessage.js";
import { STATUS_STYLES } from "../../../utils/orderDisplay.js";
import HandoverRow from "../HandoverRow.js";
import ReadyPrompt from "../ReadyPrompt.js";
import { useAdvanceFlow } from "../useAdvanceFlow.js";

/**
 * The outcome of a multi-select advance: the handovers that need a confirmation, the failures, and
 * the message for each order that became ready.
 */
export default function AdvanceResultSheet({ results, onClose }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const advanceFlow = useAdvanceFlow();
  const [readyOrder, setReadyOrder] = useState(null);
  const advancedCount = results.filter(({ error }) => !error).length;
  const handovers = results.filter(({ error }) => isHandoverUnconfirmed(error));
  const failures = results.filter(({ error }) => error && !isHandoverUnconfirmed(error));
  const readyResults = results.filter(({ status }) => status === "ready");

  return (
    <Sheet
      title={
        advancedCount > 0
          ? t("orderList.selection.advanced", { count: advancedCount })
          : t("orderList.selection.noneAdvanced")
      }
      footer={<Button label={t("common.done")} onPress={onClose} />}
      onClose={onClose}
    >
      {handovers.length > 0 && (
        <>
          <Banner
            tone="warning"
            icon="hand-left-outline"
            title={t("orderList.selection.unconfirmed", { count: handovers.length })}
          />
          <ListCard>
            {handovers.map(({ order }) => (
              <HandoverRow key={order.id} order={order} advanceFlow={advanceFlow} />
            ))}
          </ListCard>
        </>
      )}
      {failures.length > 0 && (
        <>
          <Banner
            tone="danger"
            icon="alert-circle-outline"
            title={t("orderList.selection.failed", { count: failures.length })}
          />
          <ListCard>
            {failures.map(({ order, error }) => (
              <ListRow
                key={order.id}
                title={`${order.code} · ${order.customerName}`}
                subtitle={getErrorMessage(error)}
              />
            ))}
          </ListCard>
        </>
      )}
      {readyResults.length > 0 && (
        <ListCard>
          {readyResults.map(({ order }) => (
            <ListRow
              key={order.id}
              leading={<IconTile {...STATUS_STYLES.ready} />}
              title={order.customerName}
              subtitle={t("orders.ready.title", { code: order.code })}
              action={
                <Button
                  variant="tonal"
                  size="small"
                  label={t("orders.detail.notify")}
                  accessibilityLabel={t("orderList.selection.notify", { name: order.customerName })}
                  onPress={() => setReadyOrder(order)}
                />
              }
            />
          ))}
        </ListCard>
      )}
      {readyOrder && <ReadyPrompt order={readyOrder} onClose={() => setReadyOrder(null)} />}
      {advanceFlow.sheet}
    </Sheet>
  );
}
