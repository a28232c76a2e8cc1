import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import Button from "../../../components/Button.js";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import Sheet from "../../../components/Sheet.js";
import { useErrorMessage } from "../../../hooks/useErrorMessage.js";
import { STATUS_STYLES } from "../../../utils/orderDisplay.js";
import AdvancePrompt from "../AdvancePrompt.js";

/** Lists the failures of a multi-select advance, and offers the message for each ready order. */
export default function AdvanceResultSheet({ results, onClose }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [promptedOrder, setPromptedOrder] = useState(null);
  const failures = results.filter(({ error }) => error);
  const readyResults = results.filter(({ status }) => status === "ready");

  return (
    <Sheet
      title={t("orders.selection.advanced", { count: results.length - failures.length })}
      footer={<Button label={t("common.done")} onPress={onClose} />}
      onClose={onClose}
    >
      {failures.length > 0 && (
        <>
          <Banner
            tone="danger"
            icon="alert-circle-outline"
            title={t("orders.selection.failed", { count: failures.length })}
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
                  accessibilityLabel={t("orders.selection.notify", { name: order.customerName })}
                  onPress={() => setPromptedOrder(order)}
                />
              }
            />
          ))}
        </ListCard>
      )}
      {promptedOrder && (
        <AdvancePrompt kind="ready" order={promptedOrder} onClose={() => setPromptedOrder(null)} />
      )}
    </Sheet>
  );
}
