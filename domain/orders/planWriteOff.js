// `records` is `{ business, staff, order }`.
import { DomainError } from "../DomainError.js";
import { assertExpectedBalance } from "../payments/payment.js";
import { OWNER_ROLES } from "../roles.js";
import { assertOrderChangeable } from "./orderAccess.js";
import { appendCorrection } from "./orderCorrections.js";
import { planOrderRevision } from "./planOrderRevision.js";

/** Writes off the order's whole balance. Its total, and so the sales, stay as they are. */
export function planWriteOff(records, input, at) {
  const { staff, order } = records;
  assertOrderChangeable(staff, OWNER_ROLES, order);
  assertExpectedBalance(order.balanceIdr, input.expectedBalanceIdr);

  const fields = {
    writtenOffIdr: order.writtenOffIdr + order.balanceIdr,
    ...appendCorrection(records, input, { kind: "writeOff", amountIdr: order.balanceIdr, at }),
  };
  return planOrderRevision(records, { orderId: order.id, fields, at });
}

/** Returns all that was written off to the order's balance. */
export function planWriteOffReversal(records, input, at) {
  const { staff, order } = records;
  const { code, writtenOffIdr } = order;
  assertOrderChangeable(staff, OWNER_ROLES, order);
  if (writtenOffIdr !== input.expectedWrittenOffIdr) {
    throw new DomainError(
      "order/write-off-changed",
      `order ${code} has writtenOffIdr ${writtenOffIdr}, not ${input.expectedWrittenOffIdr}`,
      { writtenOffIdr },
    );
  }

  const fields = {
    writtenOffIdr: 0,
    ...appendCorrection(records, input, { kind: "writeOffReversal", amountIdr: writtenOffIdr, at }),
  };
  return planOrderRevision(records, { orderId: order.id, fields, at });
}
