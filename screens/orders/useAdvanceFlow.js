import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { isHandoverUnconfirmed, isSettled } from "../../domain/orders/handover.js";
import { useConcurrentAdvance } from "../../hooks/orders/useConcurrentAdvance.js";
import { useErrorToast } from "../../hooks/useErrorMessage.js";
import { useStableCallback } from "../../hooks/useStableCallback.js";
import { showToast } from "../../hooks/useToastStore.js";
import HandoverPrompt from "./HandoverPrompt.js";
import ReadyPrompt from "./ReadyPrompt.js";

/**
 * Returns `{ requestAdvance(order, { targetStatus, workerIds }?), pendingOrderIds, sheet }`. The
 * caller renders `sheet`, which asks before a handover that has warnings, and offers the rack and
 * the message once an order is ready.
 */
export function useAdvanceFlow() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const showErrorToast = useErrorToast();
  // A queue, because several orders can become ready while one sheet is open.
  const [prompts, setPrompts] = useState([]);
  const [prompt] = prompts;

  function enqueuePrompt(Prompt, order) {
    setPrompts((queuedPrompts) => [...queuedPrompts, { Prompt, order }]);
  }

  const advance = useConcurrentAdvance({
    onSuccess({ status, didAdvance }, order) {
      const values = { code: order.code, status: t(`orderStatuses.${status}`) };
      if (!didAdvance) showToast(t("orderWork.unchanged", values), "danger");
      else if (status === "ready") enqueuePrompt(ReadyPrompt, order);
      else showToast(t("orders.advanced", values));
    },
    onError(error, order) {
      if (isHandoverUnconfirmed(error)) enqueuePrompt(HandoverPrompt, order);
      else showErrorToast(error);
    },
  });

  const requestAdvance = useStableCallback((order, options) => {
    if (order.status === "ready" && !isSettled(order)) enqueuePrompt(HandoverPrompt, order);
    else advance.run(order, options);
  });

  function closePrompt() {
    setPrompts((queuedPrompts) => queuedPrompts.filter(({ order }) => order !== prompt.order));
  }

  const sheet = prompt && isFocused && (
    <prompt.Prompt
      key={prompt.order.id}
      order={prompt.order}
      onConfirm={(confirmedWarnings) => advance.run(prompt.order, { confirmedWarnings })}
      onClose={closePrompt}
    />
  );

  return { requestAdvance, pendingOrderIds: advance.pendingOrderIds, sheet };
}
