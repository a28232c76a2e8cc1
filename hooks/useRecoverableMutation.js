import { useState } from "react";
import { createDocumentId } from "../data/references.js";
import { assertDocumentStored } from "../data/runSave.js";
import { DomainError } from "../domain/DomainError.js";
import { useClient } from "./useClient.js";
import { useInterruptionStore } from "./useInterruptionStore.js";
import { useMutation } from "./useMutation.js";

/**
 * A useMutation for a save that moves money. Adds `documentId`, the id to save under, and
 * `interruption`, which is set in every form of `scope` after a commit that got no response. The
 * caller then shows InterruptedSaveSheet or InterruptedSaveScreen instead of its form.
 *
 * `getReference(client, input)` is the first document that `save` creates, and
 * `describeInput(input)` returns `{ title, subtitle, amountIdr }`.
 */
export function useRecoverableMutation(
  save,
  { scope, getReference, describeInput, successMessage, onSuccess },
) {
  const client = useClient();
  const key = `${client.userId}/${scope}`;
  const entry = useInterruptionStore((entries) => entries[key]);
  const [documentId] = useState(() => entry?.documentId ?? createDocumentId(client));
  const setEntry = (newEntry) => useInterruptionStore.setState({ [key]: newEntry });

  // Repeating a stored save returns its result. A missing one is repeated only on request.
  async function verifyAndSave(_, input) {
    if (entry?.status === "unconfirmed")
      await assertDocumentStored(client, getReference(client, input));
    return save(client, input);
  }

  const mutation = useMutation(verifyAndSave, {
    successMessage,
    onSuccess(result, input) {
      setEntry(undefined);
      onSuccess(result, input);
    },
    onError(error, input) {
      if (error.mayHaveCommitted) setEntry({ documentId, input, status: "unconfirmed" });
      else if (entry && error instanceof DomainError) setEntry({ ...entry, status: "unsaved" });
    },
  });

  const interruption = entry && {
    status: entry.status,
    summary: describeInput(entry.input),
    resume: () => mutation.run(entry.input),
    discard() {
      setEntry(undefined);
      mutation.reset();
    },
  };

  return { ...mutation, documentId, interruption };
}
