import { useTranslation } from "react-i18next";
import EmptyState from "./EmptyState.js";

/** The empty state of a search or filter. */
export default function NoMatchState({ action }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="search"
      title={t("states.noMatchTitle")}
      hint={t("states.noMatchHint")}
      action={action}
    />
  );
}
