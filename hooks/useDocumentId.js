import { useState } from "react";
import { createDocumentId } from "../data/references.js";
import { useClient } from "./useClient.js";

/** Returns an id that is stable while the form is mounted, which makes a retried save idempotent. */
export function useDocumentId() {
  const client = useClient();
  const [documentId] = useState(() => createDocumentId(client));
  return documentId;
}
