import { DomainError } from "../../domain/DomainError.js";
import { parseInput, reasonSchema } from "../../domain/fieldSchemas.js";
import { assertSameInput } from "../../domain/idempotency.js";
import { assertOrderChangeable } from "../../domain/orders/orderAccess.js";
import { calculateCorrectedPricing } from "../../domain/orders/orderPricing.js";
import { assertOrderStatus, IN_PROGRESS_STATUSES } from "../../domain/orders/orderStatus.js";
import { CASHIER_ROLES, OWNER_ROLES } from "../../domain/roles.js";
import { getBusinessDocument } from "../references.js";
import { runSave } from "../runSave.js";
import { createStamp } from "../stamps.js";
import { getOrderReference } from "./queries.js";
import { writeOrderRevision } from "./writes.js";

function getReferences(client, orderId) {
  return { order: getOrderReference(client, orderId), business: getBusinessDocument(client) };
}

/** Replaces a received order's `lines`. Existing lines come from `measureOrderLine`. */
export function correctOrderLines(client, { correctionId, orderId, lines, reason }) {
  return runSave(client, getReferences(client, orderId), (transaction, { order, business }) => {
    if (order?.corrections[correctionId]) {
      assertSameInput(order, { lines });
      return;
    }
    assertOrderChangeable(client.staff, CASHIER_ROLES, order);
    assertOrderStatus(order, ["received"], "order/not-correctable");
    const pricing = calculateCorrectedPricing(order, lines);
    if (
      client.staff.role !== "owner" &&
      pricing.totalIdr < Math.min(order.paidIdr, order.totalIdr)
    ) {
      throw new DomainError(
        "order/total-below-paid",
        `totalIdr ${pricing.totalIdr} is below paidIdr ${order.paidIdr} for role ${client.staff.role}`,
        { paidIdr: order.paidIdr },
      );
    }

    const correction = {
      ...createStamp(client),
      reason: parseInput(reasonSchema, reason),
      previousTotalIdr: order.totalIdr,
      totalIdr: pricing.totalIdr,
    };
    const changes = {
      ...pricing,
      lastCorrectionId: correctionId,
      [`corrections.${correctionId}`]: correction,
    };
    writeOrderRevision(client, transaction, { orderId, previousOrder: order, business, changes });
  });
}

export function cancelOrder(client, { orderId, reason }) {
  return runSave(client, getReferences(client, orderId), (transaction, { order, business }) => {
    assertOrderChangeable(client.staff, OWNER_ROLES, order);
    if (order.status === "cancelled") return;
    assertOrderStatus(order, IN_PROGRESS_STATUSES, "order/not-cancellable");
    const changes = {
      status: "cancelled",
      cancelReason: parseInput(reasonSchema, reason),
      "timeline.cancelled": createStamp(client),
    };
    writeOrderRevision(client, transaction, { orderId, previousOrder: order, business, changes });
  });
}
