import { DomainError } from "../DomainError.js";

const NO_WARNINGS = { balanceIdr: 0, refundDueIdr: 0, hasOpenDelivery: false };

/** Returns what the user must confirm before handing an order over. */
export function getHandoverWarnings({ balanceIdr, refundDueIdr, hasOpenDelivery }) {
  return { balanceIdr, refundDueIdr, hasOpenDelivery };
}

/** Accepts an order or its handover warnings. */
export function isSettled({ balanceIdr, refundDueIdr }) {
  return balanceIdr === 0 && refundDueIdr === 0;
}

export function assertHandoverConfirmed(warnings, confirmedWarnings = NO_WARNINGS) {
  const isConfirmed =
    warnings.balanceIdr <= confirmedWarnings.balanceIdr &&
    warnings.refundDueIdr <= confirmedWarnings.refundDueIdr &&
    (!warnings.hasOpenDelivery || confirmedWarnings.hasOpenDelivery);
  if (isConfirmed) return;
  throw new DomainError(
    "order/handover-unconfirmed",
    `warnings ${JSON.stringify(warnings)} exceed confirmedWarnings ${JSON.stringify(confirmedWarnings)}`,
    warnings,
  );
}

export function isHandoverUnconfirmed(error) {
  return error?.code === "order/handover-unconfirmed";
}
