import { useTranslation } from "react-i18next";
import SearchField from "../../../components/SearchField.js";
import SegmentedControl from "../../../components/SegmentedControl.js";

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
      <SegmentedControl options={filterOptions} value={filter} onChange={onFilter} />
    </>
  );
}
