import { z } from "zod";
import { DomainError } from "../DomainError.js";
import { optionalNameSchema } from "../fieldSchemas.js";

export const shipmentSchema = z.object({
  courier: optionalNameSchema,
  trackingNumber: optionalNameSchema,
});

export const BLANK_SHIPMENT = { courier: "", trackingNumber: "" };

/** Returns the checkout's `status`, or "shipped" or "received" once a paid one has got that far. */
export function getCheckoutStage({ status, shipment, receivedAt }) {
  if (receivedAt) return "received";
  return shipment ? "shipped" : status;
}

/** A seller who resolves a flag has fulfilled or refunded the sale, so it needs no shipment. */
export function isAwaitingShipment(checkout) {
  const { flag, hasOpenFlag } = checkout;
  const isOwed = flag === null || (hasOpenFlag && flag !== "reversed");
  return isOwed && getCheckoutStage(checkout) === "paid";
}

/** Adds the resulting `awaitsShipment`, which is stored for queries, to a checkout's `changes`. */
export function createCheckoutChanges(checkout, changes) {
  return { ...changes, awaitsShipment: isAwaitingShipment({ ...checkout, ...changes }) };
}

export function assertPaid({ id, status }) {
  if (status !== "paid")
    throw new DomainError("checkout/not-paid", `checkout ${id} has status "${status}"`);
}
