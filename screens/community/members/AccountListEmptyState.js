import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/EmptyState.js";
import NoMatchState from "../../../components/NoMatchState.js";

const FILTER_ILLUSTRATIONS = {
  pending: "people",
  former: "people",
  settled: "receipt",
  arrears: "wallet",
};

export default function AccountListEmptyState({ filter, searchText = "" }) {
  const { t } = useTranslation();
  // The manager is always an active member, so only a search empties those lists.
  const isSearching = searchText.trim() !== "";
  if (isSearching || ["active", "open"].includes(filter)) {
    return <NoMatchState isSearching={isSearching} />;
  }

  return (
    <EmptyState
      illustration={FILTER_ILLUSTRATIONS[filter]}
      title={t(`community.emptyFilters.${filter}.title`)}
      hint={t(`community.emptyFilters.${filter}.hint`)}
    />
  );
}
