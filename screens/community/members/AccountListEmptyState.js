import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/EmptyState.js";
import NoMatchState from "../../../components/NoMatchState.js";

const FILTER_ICONS = {
  pending: "person-add-outline",
  former: "exit-outline",
  settled: "time-outline",
  arrears: "checkmark-done-outline",
};

export default function AccountListEmptyState({ filter, searchText = "" }) {
  const { t } = useTranslation();
  // The manager is always an active member, so only a search empties that list.
  if (searchText.trim() !== "" || filter === "active") return <NoMatchState />;

  return (
    <EmptyState
      icon={FILTER_ICONS[filter]}
      title={t(`community.emptyFilters.${filter}.title`)}
      hint={t(`community.emptyFilters.${filter}.hint`)}
    />
  );
}
