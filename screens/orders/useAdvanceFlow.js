import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { requiresPaymentPrompt } from "../../domain/orders/orderActions.js";
import { useConcurrentAdvance } from "../../hooks/orders/useConcurrentAdvance.js";
import { useErrorToast } from "../../hooks/useErrorMessage.js";
import { useSession } from "../../hooks/useSession.js";
import { useStableCallback } from "../../hooks/useStableCallback.js";
import { showToast } from "../../hooks/useToastStore.js";
import AdvancePrompt from "./AdvancePrompt.js";

/**
 * Returns `{ requestAdvance(order), pendingOrderIds, sheet }`. The caller renders `sheet`, which
 * offers a payment before a handover, and the rack and the message once an order is ready.
 */
export function useAdvanceFlow() {
  const { t } = useTranslation();
  const { staff } = useSession();
  const isFocused = useIsFocused();
  // A queue, because several orders can become ready while one sheet is open.
  const [prompts, setPrompts] = useState([]);
  const [prompt] = prompts;

  function enqueuePrompt(kind, order) {
    setPrompts((queuedPrompts) => [...queuedPrompts, { kind, order }]);
  }

  const advance = useConcurrentAdvance({
    onSuccess({ status, didAdvance }, order) {
      if (didAdvance && status === "ready") {
        enqueuePrompt("ready", order);
      } else {
        showToast(t("orders.advanced", { code: order.code, status: t(`orderStatuses.${status}`) }));
      }
    },
    onError: useErrorToast(),
  });

  const requestAdvance = useStableCallback((order) => {
    if (requiresPaymentPrompt(staff, order)) enqueuePrompt("handover", order);
    else advance.run(order);
  });

  function closePrompt() {
    setPrompts((queuedPrompts) => queuedPrompts.filter(({ order }) => order !== prompt.order));
  }

  const sheet = prompt && isFocused && (
    <AdvancePrompt
      key={prompt.order.id}
      {...prompt}
      onAdvance={advance.run}
      onClose={closePrompt}
    />
  );

  return { requestAdvance, pendingOrderIds: advance.pendingOrderIds, sheet };
}
