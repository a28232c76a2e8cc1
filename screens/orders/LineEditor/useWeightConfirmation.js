import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import ListCard from "../../../components/ListCard.js";
import { isUnusualWeight } from "../../../domain/orders/orderPricing.js";
import OrderLineRow from "../OrderLineRow.js";

/**
 * `confirmWeights(values)` calls `onConfirmed(values)`, after the user has confirmed any unusual
 * weight among `values.lines` in `sheet`, which the caller renders.
 */
export function useWeightConfirmation(onConfirmed) {
  const { t } = useTranslation();
  const [pendingValues, setPendingValues] = useState(null);

  function confirmWeights(values) {
    Keyboard.dismiss();
    if (values.lines.some(isUnusualWeight)) setPendingValues(values);
    else onConfirmed(values);
  }

  function acceptWeights() {
    setPendingValues(null);
    onConfirmed(pendingValues);
  }

  const sheet = pendingValues && (
    <ConfirmSheet
      title={t("orders.lines.heavyTitle")}
      message={t("orders.lines.heavyMessage")}
      confirmLabel={t("orders.lines.heavyConfirm")}
      onConfirm={acceptWeights}
      onClose={() => setPendingValues(null)}
    >
      <ListCard>
        {pendingValues.lines.filter(isUnusualWeight).map((line) => (
          <OrderLineRow key={line.serviceId} line={line} />
        ))}
      </ListCard>
    </ConfirmSheet>
  );

  return { confirmWeights, sheet };
}
