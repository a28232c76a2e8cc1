import { doc, limit, orderBy, query, where } from "firebase/firestore";
import { getCommunityCollection } from "../community/references.js";
import { getBusinessCollection } from "../references.js";

const HISTORY_LIMIT = 20;

function getImportCollection(client, communityId) {
  return communityId
    ? getCommunityCollection(client, communityId, "imports")
    : getBusinessCollection(client, "imports");
}

export function getImportReference(client, { communityId, importId }) {
  return doc(getImportCollection(client, communityId), importId);
}

export function queryRecentImports(client, { communityId, kind }) {
  return query(
    getImportCollection(client, communityId),
    where("kind", "==", kind),
    orderBy("createdAt", "desc"),
    limit(HISTORY_LIMIT),
  );
}
