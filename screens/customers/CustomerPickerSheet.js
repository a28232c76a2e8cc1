import { useState } from "react";
import { useTranslation } from "react-i18next";
import NoMatchState from "../../components/NoMatchState.js";
import SearchSheet from "../../components/SearchSheet.js";
import { useCustomerSearch } from "../../hooks/customers/useCustomers.js";
import CustomerRow from "./CustomerRow.js";

/** Calls `onSelect(customer)` with any customer but `excludedId`. Other props go to the sheet. */
export default function CustomerPickerSheet({ excludedId, onSelect, ...sheetProps }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const result = useCustomerSearch(searchText);

  return (
    <SearchSheet
      placeholder={t("orders.customer.search")}
      searchText={searchText}
      result={{ ...result, data: result.data?.filter(({ id }) => id !== excludedId) }}
      emptyState={<NoMatchState />}
      renderRow={(customer) => (
        <CustomerRow customer={customer} onPress={() => onSelect(customer)} />
      )}
      onSearch={setSearchText}
      {...sheetProps}
    />
  );
}
