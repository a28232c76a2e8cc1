import { useTranslation } from "react-i18next";
import ErrorState from "../ErrorState.js";
import ScreenContainer from "../ScreenContainer.js";
import ErrorBoundary from "./ErrorBoundary.js";

function ScreenFallback({ onRetry }) {
  const { t } = useTranslation();
  return (
    <ScreenContainer title="">
      <ErrorState
        title={t("states.screenErrorTitle")}
        hint={t("states.screenErrorHint")}
        onRetry={onRetry}
      />
    </ScreenContainer>
  );
}

/** A `screenLayout`, which a navigator calls as a function: it can use no hook. */
export default function ScreenErrorBoundary({ route, children }) {
  return (
    <ErrorBoundary
      source="screen"
      sourceName={route.name}
      resetKey={route.params}
      renderFallback={(retry) => <ScreenFallback onRetry={retry} />}
    >
      {children}
    </ErrorBoundary>
  );
}
