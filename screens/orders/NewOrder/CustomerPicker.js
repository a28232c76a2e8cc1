import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/EmptyState.js";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import NoMatchState from "../../../components/NoMatchState.js";
import QueryView from "../../../components/QueryView.js";
import SearchField from "../../../components/SearchField.js";
import SectionHeader from "../../../components/SectionHeader.js";
import TextButton from "../../../components/TextButton.js";
import { useCustomer, useCustomerSearch } from "../../../hooks/customers/useCustomers.js";
import CustomerFormSheet from "../../customers/CustomerFormSheet.js";
import OrderCustomerRow from "./OrderCustomerRow.js";

/** Recent customers, search and quick-add. Calls `onSelect(customer)` with the whole record. */
export default function CustomerPicker({ onSelect }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const [isAdding, setIsAdding] = useState(false);
  const [addedCustomerId, setAddedCustomerId] = useState(null);
  const customers = useCustomerSearch(searchText);
  const addedCustomer = useCustomer(addedCustomerId);
  const text = searchText.trim();

  useEffect(() => {
    if (addedCustomer.data) onSelect(addedCustomer.data);
  }, [addedCustomer.data, onSelect]);

  if (addedCustomerId) return <QueryView result={addedCustomer}>{() => null}</QueryView>;

  const emptyState = text ? (
    <NoMatchState />
  ) : (
    <EmptyState
      illustration="people"
      title={t("orders.customer.emptyTitle")}
      hint={t("orders.customer.emptyHint")}
    />
  );

  return (
    <>
      <SearchField
        placeholder={t("orders.customer.search")}
        autoCapitalize="words"
        value={searchText}
        onChange={setSearchText}
      />
      <ListCard>
        <ListRow
          leading={<IconTile icon="person-add-outline" />}
          title={t("orders.customer.add")}
          subtitle={text ? t("orders.customer.addNamed", { text }) : t("orders.customer.addHint")}
          onPress={() => setIsAdding(true)}
        />
      </ListCard>
      <QueryView result={customers} emptyState={emptyState}>
        {(records) => (
          <>
            <SectionHeader
              title={text ? t("orders.customer.results") : t("orders.customer.recent")}
            />
            <ListCard>
              {records.map((customer) => (
                <OrderCustomerRow
                  key={customer.id}
                  customer={customer}
                  onPress={() => onSelect(customer)}
                />
              ))}
            </ListCard>
          </>
        )}
      </QueryView>
      {customers.hasMore && (
        <TextButton label={t("orders.customer.showMore")} onPress={customers.loadMore} />
      )}
      {isAdding && (
        <CustomerFormSheet
          initialText={text}
          onSaved={setAddedCustomerId}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
