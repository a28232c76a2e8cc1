import { getImportReference, queryRecentImports } from "../../data/imports/queries.js";
import { useLiveDocument, useLiveQuery } from "../useLiveData.js";

export function useImport({ communityId, importId }) {
  return useLiveDocument("import", getImportReference, { communityId, importId });
}

export function useRecentImports({ communityId, kind }) {
  return useLiveQuery("recentImports", queryRecentImports, { communityId, kind });
}
