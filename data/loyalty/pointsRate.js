import { getBusinessReference } from "../account/session.js";
import { runSave } from "../runSave.js";

export function savePointsRate(client, { pointsPerIdr }) {
  const reference = getBusinessReference(client);

  return runSave(client, { business: reference }, (transaction) => {
    transaction.update(reference, { pointsPerIdr });
  });
}
