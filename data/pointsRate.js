import { runSave } from "./runSave.js";
import { getBusinessReference } from "./session.js";

export function savePointsRate(client, { pointsPerIdr }) {
  const reference = getBusinessReference(client);

  return runSave(client, { business: reference }, (transaction) => {
    transaction.update(reference, { pointsPerIdr });
  });
}
