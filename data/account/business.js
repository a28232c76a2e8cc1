import { businessProfileSchema } from "../../domain/account/account.js";
import { parseInput } from "../../domain/fieldSchemas.js";
import { callOperation } from "../callOperation.js";
import { runSave } from "../runSave.js";
import { getBusinessReference } from "./session.js";

export function createBusiness(client, input) {
  return callOperation(client, "account", "createBusiness", input);
}

export function saveBusinessProfile(client, input) {
  const reference = getBusinessReference(client);

  return runSave(client, { business: reference }, (transaction) => {
    transaction.update(reference, parseInput(businessProfileSchema, input));
  });
}
