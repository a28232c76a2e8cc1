import { pricingSettingsSchema } from "../../domain/account/pricingSettings.js";
import { parseInput } from "../../domain/fieldSchemas.js";
import { getBusinessDocument } from "../references.js";
import { runSave } from "../runSave.js";

export function savePricingSettings(client, input) {
  return runSave(client, {}, (transaction) => {
    const { stepIdr, mode, maxDiscountPercent } = parseInput(pricingSettingsSchema, input);
    const rounding = stepIdr === null ? null : { stepIdr, mode };
    transaction.update(getBusinessDocument(client), { rounding, maxDiscountPercent });
  });
}
