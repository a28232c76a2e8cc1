import { useTranslation } from "react-i18next";
import CachedNotice from "./CachedNotice.js";
import EmptyState from "./EmptyState.js";
import ErrorState from "./ErrorState.js";
import Skeleton from "./Skeleton.js";

/** Renders `children(result.data)`, or the loading, error, missing or empty state of `result`. */
export default function QueryView({ result, skeletonHeights, emptyState, children }) {
  const { t } = useTranslation();
  const { data, isLoading, error, cachedAt, retry } = result;

  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (isLoading) return <Skeleton heights={skeletonHeights} />;
  if (emptyState !== undefined && (!data || data.length === 0)) return emptyState;
  if (!data) {
    return (
      <EmptyState
        icon="help-circle-outline"
        title={t("states.missingTitle")}
        hint={t("states.missingHint")}
      />
    );
  }

  return (
    <>
      <CachedNotice cachedAt={cachedAt} />
      {children(data)}
    </>
  );
}
