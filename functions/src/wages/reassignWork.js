import { randomUUID } from "node:crypto";
import { z } from "zod";
import { DomainError } from "../../../domain/DomainError.js";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { createWorkCredit } from "../../../domain/orders/workCredits.js";
import { createStaffStamp } from "../../../domain/stamp.js";
import { WORK_TASKS } from "../../../domain/wages/workItems.js";
import { writeAuditEvent } from "../audit/writeAuditEvents.js";
import { defineWageSave } from "./defineWageSave.js";

const schema = z.object({
  orderId: idSchema,
  task: z.enum(WORK_TASKS),
  expectedStaffId: idSchema,
  staffId: idSchema,
});

/** Credits a finished task to `staffId`, on its original date. A repeat does nothing. */
export const reassignWork = defineWageSave(schema, async (transaction, input, owner) => {
  const { orderId, task, expectedStaffId, staffId } = input;
  const [order, staff] = await Promise.all([
    transaction.read(`orders/${orderId}`),
    transaction.readStaff(staffId),
  ]);
  const credit = order?.workCredits[task];
  if (credit?.staffId === staffId) return;
  if (credit?.staffId !== expectedStaffId) {
    throw new DomainError(
      "wages/credit-changed",
      `task ${task} of orderId ${orderId} is not credited to ${expectedStaffId}`,
    );
  }

  const { branchId, at } = credit;
  transaction.update(`orders/${orderId}`, {
    [`workCredits.${task}`]: createWorkCredit(staff, branchId, at),
  });
  writeAuditEvent(transaction.adminTransaction, owner.businessId, {
    sourceId: randomUUID(),
    kind: "workReassignment",
    group: "other",
    stamp: createStaffStamp(owner, new Date()),
    branchId,
    subject: order.code,
    reason: `${credit.staffName} → ${staff.name}`,
    orderId,
  });
});
