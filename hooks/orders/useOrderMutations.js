import { useTranslation } from "react-i18next";
import { createOrderDeliveries } from "../../data/deliveries/commands.js";
import { createOrder, weighOrder } from "../../data/orders/commands.js";
import { addOrderPhotos } from "../../data/orders/orderWorkflows.js";
import { formatLineSummary } from "../../domain/orders/lineSummary.js";
import { getOrderScope } from "../../domain/saves/pendingSave.js";
import { formatTenderMethods } from "../../utils/formatTenderMethods.js";
import { useRecoverableMutation } from "../saves/useRecoverableMutation.js";
import { useOrderDraftStore } from "./useOrderDraftStore.js";

/** These follow the order's commit, so that their failure never loses the order. */
function getOrderFollowUps({ saveId, orderId = saveId }, { photos, deliveryRequest }) {
  return [
    deliveryRequest && {
      command: createOrderDeliveries,
      input: { orderId, request: deliveryRequest },
    },
    photos.length > 0 && { command: addOrderPhotos, input: { orderId, photos } },
  ].filter(Boolean);
}

/** The context of `run` is `{ customerName, lines, photos, deliveryRequest }`. */
export function useCreateOrder(options) {
  const { t } = useTranslation();
  const draftStore = useOrderDraftStore();

  function describeInput({ tenders, expectedTotalIdr }, { customerName, lines }) {
    const paymentText =
      formatTenderMethods(t, tenders) || (expectedTotalIdr > 0 && t("orders.form.payLater"));
    return {
      subject: [customerName, formatLineSummary(lines), paymentText].filter(Boolean).join(" · "),
      amountIdr: expectedTotalIdr,
    };
  }

  return useRecoverableMutation(createOrder, {
    ...options,
    describeInput,
    prepareSubmit: (client) => draftStore.releaseDraft(client),
    getFollowUps: getOrderFollowUps,
  });
}

/** For a `command` that changes a stored order. `getAmount(input)` is the rupiah that describe it. */
export function useOrderMutation(command, { id, code, customerName }, { getAmount, ...options }) {
  return useRecoverableMutation(command, {
    ...options,
    scopes: [getOrderScope(id)],
    describeInput: (input) => ({ code, subject: customerName, amountIdr: getAmount(input) }),
  });
}

/** The context of `run` is `{ photos }`. */
export function useWeighOrder(order, options) {
  return useOrderMutation(weighOrder, order, {
    ...options,
    getAmount: ({ expectedTotalIdr }) => expectedTotalIdr,
    getFollowUps: getOrderFollowUps,
  });
}
