import { increment } from "firebase/firestore";
import { toDocumentData } from "../domain/writes.js";
import { getBusinessDocument } from "./references.js";

/** Adds a plan's `writes` to `transaction`. The client SDK has no create; the rules enforce it. */
export function applyWrites(client, transaction, writes) {
  for (const write of writes) {
    const reference = getBusinessDocument(client, write.path);
    const data = toDocumentData(write, increment);
    if (write.method === "create") transaction.set(reference, data);
    else transaction.update(reference, data);
  }
}
