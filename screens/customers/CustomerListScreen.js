import { useState } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import GroupedList from "../../components/GroupedList.js";
import IconButton from "../../components/IconButton.js";
import Illustration from "../../components/Illustration.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import NoMatchState from "../../components/NoMatchState.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SearchField from "../../components/SearchField.js";
import SegmentedControl from "../../components/SegmentedControl.js";
import { useCustomerSearch } from "../../hooks/customers/useCustomers.js";
import ImportButton from "../imports/ImportButton.js";
import CustomerFormSheet from "./CustomerFormSheet.js";
import CustomerVisitRow from "./CustomerVisitRow.js";

const SORT_ORDERS = ["recent", "name"];

export default function CustomerListScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const [sortOrder, setSortOrder] = useState("recent");
  const [isAdding, setIsAdding] = useState(false);
  const customers = useCustomerSearch(searchText, sortOrder);
  const addAction = { icon: "add", label: t("customers.add"), onPress: () => setIsAdding(true) };
  const sortOptions = SORT_ORDERS.map((value) => ({
    value,
    label: t(`customers.sortOrders.${value}`),
  }));

  function openCustomer(customerId) {
    setIsAdding(false);
    navigation.navigate("CustomerDetail", { customerId });
  }

  return (
    <ScreenContainer
      title={t("customers.title")}
      isScrollable={false}
      headerActions={<IconButton {...addAction} />}
      toolbar={
        <SearchField
          placeholder={t("customers.search")}
          value={searchText}
          onChange={setSearchText}
        />
      }
    >
      <GroupedList
        result={customers}
        header={
          !customers.isSearching &&
          customers.data?.length !== 0 && (
            <>
              <ListCard>
                <ListRow
                  leading={<Illustration name="chat" />}
                  title={t("customers.inactive.title")}
                  subtitle={t("customers.inactive.hint")}
                  onPress={() => navigation.navigate("InactiveCustomers")}
                />
              </ListCard>
              <SegmentedControl options={sortOptions} value={sortOrder} onChange={setSortOrder} />
            </>
          )
        }
        emptyState={
          customers.isSearching ? (
            <NoMatchState action={addAction} />
          ) : (
            <EmptyState
              illustration="people"
              title={t("customers.emptyTitle")}
              hint={t("customers.emptyHint")}
              action={addAction}
            >
              <ImportButton kind="customers" />
            </EmptyState>
          )
        }
        renderRow={(customer) => (
          <CustomerVisitRow customer={customer} onPress={() => openCustomer(customer.id)} />
        )}
      />
      {isAdding && (
        <CustomerFormSheet
          initialText={searchText}
          onSaved={openCustomer}
          onClose={() => setIsAdding(false)}
        />
      )}
    </ScreenContainer>
  );
}
