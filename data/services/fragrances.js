import { arrayRemove } from "firebase/firestore";
import { parseInput } from "../../domain/fieldSchemas.js";
import { appendFragrance, fragranceSchema } from "../../domain/services/fragrances.js";
import { getBusinessDocument } from "../references.js";
import { runSave } from "../runSave.js";

export function addFragrance(client, input) {
  const reference = getBusinessDocument(client);

  return runSave(client, { business: reference }, (transaction, { business }) => {
    const { name } = parseInput(fragranceSchema, input);
    transaction.update(reference, { fragrances: appendFragrance(business.fragrances, name) });
  });
}

export function removeFragrance(client, { name }) {
  return runSave(client, {}, (transaction) => {
    transaction.update(getBusinessDocument(client), { fragrances: arrayRemove(name) });
  });
}
