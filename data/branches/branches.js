import { serverTimestamp } from "firebase/firestore";
import { branchSchema, toBranchFields } from "../../domain/branches/branch.js";
import { DomainError } from "../../domain/DomainError.js";
import { assertExpectedRecord } from "../../domain/expectedRecord.js";
import { parseInput } from "../../domain/fieldSchemas.js";
import { assertSameInput } from "../../domain/idempotency.js";
import { assertUniqueName } from "../../domain/uniqueName.js";
import { getBusinessCollection, getBusinessDocument } from "../references.js";
import { runLockedSave } from "../runLockedSave.js";

/** Creates the branch `branchId`, or updates all but its codePrefix and timeZone when it exists. */
export async function saveBranch(client, { branchId, expectedRecord, ...input }) {
  const { codePrefix, timeZone, ...settings } = toBranchFields(parseInput(branchSchema, input));
  const reference = getBusinessDocument(client, "branches", branchId);
  const lock = { lockId: "branches", query: getBusinessCollection(client, "branches") };

  await runLockedSave(client, lock, (transaction, branches) => {
    const branch = branches.find(({ id }) => id === branchId);
    const otherBranches = branches.filter(({ id }) => id !== branchId);
    const takenNames = otherBranches.map(({ name }) => name);
    assertUniqueName(settings.name, takenNames, "branch/name-taken");
    if (branch) {
      assertSameInput(branch, { codePrefix, timeZone });
      assertExpectedRecord(branch, expectedRecord, settings);
      transaction.update(reference, settings);
      return;
    }
    if (otherBranches.some((otherBranch) => otherBranch.codePrefix === codePrefix)) {
      throw new DomainError("branch/prefix-taken", `codePrefix ${codePrefix} is taken`, {
        codePrefix,
      });
    }
    transaction.set(getBusinessDocument(client, "codePrefixes", codePrefix), { branchId });
    transaction.set(reference, {
      ...settings,
      codePrefix,
      timeZone,
      businessId: client.businessId,
      createdAt: serverTimestamp(),
    });
  });
}
