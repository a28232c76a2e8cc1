import { serverTimestamp } from "firebase/firestore";
import { branchSchema, toBranchFields } from "../../domain/branches/branch.js";
import { DomainError } from "../../domain/DomainError.js";
import { parseInput } from "../../domain/fieldSchemas.js";
import { assertSameInput } from "../../domain/idempotency.js";
import { getBusinessDocument } from "../references.js";
import { runSave } from "../runSave.js";

/** Creates the branch `branchId`, or updates all but its codePrefix and timeZone when it exists. */
export async function saveBranch(client, { branchId, ...input }) {
  const { codePrefix, timeZone, ...settings } = toBranchFields(parseInput(branchSchema, input));
  const references = {
    branch: getBusinessDocument(client, "branches", branchId),
    prefixLookup: getBusinessDocument(client, "codePrefixes", codePrefix),
  };

  await runSave(client, references, (transaction, { branch, prefixLookup }) => {
    if (branch) {
      assertSameInput(branch, { codePrefix, timeZone });
      transaction.update(references.branch, settings);
      return;
    }
    if (prefixLookup) {
      throw new DomainError(
        "branch/prefix-taken",
        `codePrefix ${codePrefix} belongs to branch ${prefixLookup.branchId}`,
        { codePrefix },
      );
    }
    transaction.set(references.prefixLookup, { branchId });
    transaction.set(references.branch, {
      ...settings,
      codePrefix,
      timeZone,
      businessId: client.businessId,
      createdAt: serverTimestamp(),
    });
  });
}
