import { doc } from "firebase/firestore";
import { DEPLOYMENT_PATH } from "../../domain/migration/appVersion.js";

export function getDeploymentReference(client) {
  return doc(client.firestore, DEPLOYMENT_PATH);
}
