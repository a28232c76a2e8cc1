import { useTranslation } from "react-i18next";
import EmptyState from "./EmptyState.js";

/** The empty state of a search, or of a filter when `isSearching` is false. */
export default function NoMatchState({ isSearching = true, action }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="search"
      title={t("states.noMatchTitle")}
      hint={isSearching ? t("states.noMatchHint") : t("states.noMatchFilterHint")}
      action={action}
    />
  );
}
