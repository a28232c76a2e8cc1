import { assertExpectedRecord } from "../../domain/expectedRecord.js";
import { getBusinessReference } from "../account/session.js";
import { runSave } from "../runSave.js";

export function savePointsRate(client, { pointsPerIdr, expectedRecord }) {
  const reference = getBusinessReference(client);

  return runSave(client, { business: reference }, (transaction, { business }) => {
    assertExpectedRecord(business, expectedRecord, { pointsPerIdr });
    transaction.update(reference, { pointsPerIdr });
  });
}
