import { getDeploymentReference } from "../../data/migration/deployment.js";
import { useLiveDocument } from "../useLiveData.js";

/** Returns undefined until the server has answered, and when it has published no version. */
export function useMinimumAppVersion() {
  const { data } = useLiveDocument("deployment", getDeploymentReference, undefined, {
    cache: "none",
  });
  return data?.minimumAppVersion;
}
