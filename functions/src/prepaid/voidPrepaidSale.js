import { DomainError } from "../../../domain/DomainError.js";
import { getVoidId } from "../../../domain/payments/payment.js";
import { SALE_KINDS, toEntryResult } from "../../../domain/prepaid/entry.js";
import { planSaleVoid } from "../../../domain/prepaid/planSaleVoid.js";
import { voidPrepaidSaleSchema } from "../../../domain/prepaid/prepaidSchemas.js";
import { CASHIER_ROLES } from "../../../domain/roles.js";
import { BUSINESS_PATH } from "../../../domain/writes.js";
import { defineOptimisticSave } from "../shared/defineOptimisticSave.js";

export const voidPrepaidSale = defineOptimisticSave(
  { operation: "voidPrepaidSale", schema: voidPrepaidSaleSchema, roles: CASHIER_ROLES },
  async (input, { staff, read }) => {
    const { entryId } = input;
    const { entry } = await read({ entry: `prepaidLedger/${entryId}` });
    if (!SALE_KINDS.includes(entry?.kind)) {
      throw new DomainError("prepaid/not-found", `entryId ${entryId} is not a top-up or a sale`);
    }
    const { customerId, packageChange, sessionId } = entry;
    const records = await read({
      business: BUSINESS_PATH,
      customer: `customers/${customerId}`,
      customerPackages: packageChange
        ? [`customerPackages/${packageChange.customerPackageId}`]
        : [],
      payments: entry.payments.map(({ id }) => `payments/${id}`),
      cashSession: `cashSessions/${sessionId}`,
      existingVoid: `prepaidLedger/${getVoidId(entryId)}`,
    });
    const plan = planSaleVoid({ ...records, staff, entry }, input, new Date());
    return { writes: plan.writes, result: toEntryResult(plan.entry) };
  },
);
