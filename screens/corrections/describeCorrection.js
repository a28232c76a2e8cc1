import { formatRupiah } from "../../domain/money.js";

const ICONS = {
  correction: "create",
  customerChange: "person",
  writeOff: "remove",
  writeOffReversal: "refresh",
  void: "arrow-undo",
  refund: "arrow-undo",
};

function formatDetail(t, event) {
  const formatChange = (previousValue, value) =>
    t("corrections.timeline.change", { previousValue, value });
  if (event.kind === "correction") {
    return formatChange(formatRupiah(event.previousTotalIdr), formatRupiah(event.totalIdr));
  }
  if (event.kind === "customerChange")
    return formatChange(event.previousCustomerName, event.customerName);
  const amountText = formatRupiah(Math.abs(event.amountIdr));
  return event.method ? `${t(`paymentMethods.${event.method}`)} ${amountText}` : amountText;
}

/** Returns the timeline row of any event of `listOrderEvents` other than a status. */
export function describeCorrection(t, event) {
  const isRefundVoid = event.kind === "void" && event.amountIdr > 0;
  return {
    title: t(`corrections.timeline.${isRefundVoid ? "refundVoid" : event.kind}`),
    icon: ICONS[event.kind],
    tone: "warning",
    detail: formatDetail(t, event),
  };
}
