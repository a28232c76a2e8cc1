import { pricingSettingsSchema } from "../../domain/account/pricingSettings.js";
import { assertExpectedRecord } from "../../domain/expectedRecord.js";
import { parseInput } from "../../domain/fieldSchemas.js";
import { getBusinessDocument } from "../references.js";
import { runSave } from "../runSave.js";

export function savePricingSettings(client, { expectedRecord, ...input }) {
  const reference = getBusinessDocument(client);

  return runSave(client, { business: reference }, (transaction, { business }) => {
    const { stepIdr, mode, maxDiscountPercent } = parseInput(pricingSettingsSchema, input);
    const settings = { rounding: stepIdr === null ? null : { stepIdr, mode }, maxDiscountPercent };
    assertExpectedRecord(business, expectedRecord, settings);
    transaction.update(reference, settings);
  });
}
