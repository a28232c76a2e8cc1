import { commitOptimistically } from "../shared/commitOptimistically.js";
import { defineOperation } from "../shared/defineOperation.js";
import { defineOptimisticSave } from "../shared/defineOptimisticSave.js";
import { readDeliveryRecords } from "./readDeliveryRecords.js";

async function createPlan(planWrites, input, context) {
  const records = await readDeliveryRecords(context, input);
  return { writes: planWrites(records, input, new Date()), result: { code: records.order.code } };
}

/** Defines an operation that commits `planWrites(records, input, at)`, which must be idempotent. */
export function defineDeliveryOperation(options, planWrites) {
  return defineOperation(options, (input, { staff }) =>
    commitOptimistically(staff.businessId, (read) =>
      createPlan(planWrites, input, { staff, read }),
    ),
  );
}

/** Like defineDeliveryOperation, for a plan that moves money and so commits once for each `saveId`. */
export function defineDeliverySave(options, planWrites) {
  return defineOptimisticSave(options, (input, context) => createPlan(planWrites, input, context));
}
