import { useTranslation } from "react-i18next";
import ChipGroup from "../../../components/ChipGroup.js";
import SearchField from "../../../components/SearchField.js";

export default function AccountListToolbar({
  searchText,
  onSearch,
  filterOptions,
  filter,
  onFilter,
}) {
  const { t } = useTranslation();

  return (
    <>
      <SearchField
        placeholder={t("community.members.search")}
        value={searchText}
        onChange={onSearch}
      />
      <ChipGroup layout="scroll" options={filterOptions} value={filter} onChange={onFilter} />
    </>
  );
}
