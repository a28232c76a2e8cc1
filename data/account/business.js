import { businessProfileSchema } from "../../domain/account/account.js";
import { assertExpectedRecord } from "../../domain/expectedRecord.js";
import { parseInput } from "../../domain/fieldSchemas.js";
import { callOperation } from "../callOperation.js";
import { runSave } from "../runSave.js";
import { getBusinessReference } from "./session.js";

export function createBusiness(client, input) {
  return callOperation(client, "account", "createBusiness", input);
}

export function saveBusinessProfile(client, { expectedRecord, ...input }) {
  const reference = getBusinessReference(client);

  return runSave(client, { business: reference }, (transaction, { business }) => {
    const profile = parseInput(businessProfileSchema, input);
    assertExpectedRecord(business, expectedRecord, profile);
    transaction.update(reference, profile);
  });
}
