import { useTranslation } from "react-i18next";
import { clearOfflineCache } from "../../utils/offlineCache.js";
import ErrorState from "../ErrorState.js";
import PageBackground from "../PageBackground.js";
import ErrorBoundary from "./ErrorBoundary.js";

function AppFallback({ onRetry }) {
  const { t } = useTranslation();
  return (
    <PageBackground>
      <ErrorState
        title={t("states.crashTitle")}
        hint={t("errors.app/unexpected")}
        // A malformed cached record would raise the same error again.
        onRetry={() => clearOfflineCache().then(onRetry)}
      />
    </PageBackground>
  );
}

export default function AppErrorBoundary({ children }) {
  return (
    <ErrorBoundary source="app" renderFallback={(retry) => <AppFallback onRetry={retry} />}>
      {children}
    </ErrorBoundary>
  );
}
