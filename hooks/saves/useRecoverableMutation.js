import { useEffect, useState } from "react";
import { createDocumentId } from "../../data/references.js";
import { getOperationName, RECOVERABLE_COMMANDS } from "../../data/saves/recoverableCommands.js";
import { findSaveInScopes } from "../../domain/saves/pendingSave.js";
import { useClient } from "../useClient.js";
import { useMutation } from "../useMutation.js";
import { useStableCallback } from "../useStableCallback.js";
import { usePendingSaves, usePendingSaveStore } from "./usePendingSaves.js";

/**
 * A useMutation for a `command` of RECOVERABLE_COMMANDS. `run(input, context)` adds `saveId`, and
 * persists the save before sending it. `onSuccess` also runs when the answer is recovered later,
 * provided that the form is still mounted. The optional `context` is neither sent nor persisted.
 *
 * - `describeInput(input, context)` returns the `{ subject, amountIdr, code? }` that the user sees.
 * - `scopes` name what a second entry would duplicate. The default is the whole operation.
 * - `prepareSubmit(client)` is awaited before the save is persisted, and a rejection fails it.
 * - `getFollowUps(input, context)` lists the `{ command, input }` to run once the save is stored.
 *
 * Adds `pendingSave`, an unresolved save in `scopes`, which FormSheet and FormScreen show.
 */
export function useRecoverableMutation(
  command,
  {
    describeInput,
    scopes = [getOperationName(RECOVERABLE_COMMANDS, command)],
    prepareSubmit,
    getFollowUps,
    successMessage,
    onSuccess,
    onError,
  },
) {
  const client = useClient();
  const store = usePendingSaveStore();
  const [ownSaveId, setOwnSaveId] = useState(null);
  const pendingSave = findSaveInScopes(usePendingSaves(), scopes);
  const ownStatus = pendingSave?.saveId === ownSaveId ? pendingSave.status : null;
  const mutation = useMutation((_, getOutcome) => getOutcome(), {
    sourceName: getOperationName(RECOVERABLE_COMMANDS, command),
    successMessage,
    onSuccess: ({ result, input }) => onSuccess?.(result, input),
    onError: (error) => onError?.(error),
  });

  async function submitSave(formInput, context) {
    const saveId = createDocumentId(client);
    const input = { ...formInput, saveId };
    setOwnSaveId(saveId);
    const options = {
      saveId,
      scopes,
      summary: describeInput(input, context),
      followUps: getFollowUps?.(input, context),
    };
    await prepareSubmit?.(client);
    return { input, result: await store.submit(client, command, input, options) };
  }

  async function acknowledgeOwnSave() {
    await store.acknowledge(client, ownSaveId);
    return pendingSave;
  }

  const isRecovered = ownStatus === "stored" && !mutation.isPending;
  const reportSuccess = useStableCallback(() => mutation.run(acknowledgeOwnSave));
  useEffect(() => {
    if (isRecovered) reportSuccess();
  }, [isRecovered, reportSuccess]);

  return {
    ...mutation,
    // A recovered save is reported one render later, and its form must not look unsaved meanwhile.
    isPending: mutation.isPending || isRecovered,
    run: (input, context) => mutation.run(() => submitSave(input, context)),
    // `pendingSave` reports an unknown outcome.
    error: mutation.error?.mayHaveCommitted ? null : mutation.error,
    pendingSave: ["sending", "stored"].includes(ownStatus) ? undefined : pendingSave,
  };
}
