import { useEffect } from "react";
import { isOlderVersion } from "../domain/migration/appVersion.js";
import { useMinimumAppVersion } from "../hooks/migration/useMinimumAppVersion.js";
import { useDevice } from "../hooks/useDevice.js";
import UpdateRequiredScreen from "../screens/migration/UpdateRequiredScreen.js";
import { removeOutdatedCacheEntries } from "../utils/offlineCache.js";

/** Renders `children` while the minimum version loads, so that start-up does not wait for it. */
export default function VersionGate({ children }) {
  const { application } = useDevice();
  const minimumVersion = useMinimumAppVersion();

  useEffect(() => {
    removeOutdatedCacheEntries();
  }, []);

  if (minimumVersion && isOlderVersion(application.getVersion(), minimumVersion)) {
    return <UpdateRequiredScreen minimumVersion={minimumVersion} />;
  }
  return children;
}
