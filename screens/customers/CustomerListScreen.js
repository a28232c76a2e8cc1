import { useState } from "react";
import { useTranslation } from "react-i18next";
import ChipGroup from "../../components/ChipGroup.js";
import EmptyState from "../../components/EmptyState.js";
import GroupedList from "../../components/GroupedList.js";
import IconButton from "../../components/IconButton.js";
import NoMatchState from "../../components/NoMatchState.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SearchField from "../../components/SearchField.js";
import StatusBadge from "../../components/StatusBadge.js";
import Text from "../../components/Text.js";
import { formatRupiah } from "../../domain/money.js";
import { useCustomerSearch } from "../../hooks/customers/useCustomers.js";
import CustomerFormSheet from "./CustomerFormSheet.js";
import CustomerRow from "./CustomerRow.js";

const SORT_ORDERS = ["recent", "name"];

function CustomerFigures({ customer: { points, balanceIdr } }) {
  const { t } = useTranslation();

  return (
    <>
      <Text variant="captionStrong" tone="secondary">
        {t("loyalty.pointCount", { count: points })}
      </Text>
      {balanceIdr > 0 && (
        <StatusBadge tone="warning" icon="wallet-outline" label={formatRupiah(balanceIdr)} />
      )}
    </>
  );
}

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
          customers.data?.length !== 0 && (
            <ChipGroup options={sortOptions} value={sortOrder} onChange={setSortOrder} />
          )
        }
        emptyState={
          searchText ? (
            <NoMatchState action={addAction} />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t("customers.emptyTitle")}
              hint={t("customers.emptyHint")}
              action={addAction}
            />
          )
        }
        renderRow={(customer) => (
          <CustomerRow
            customer={customer}
            trailing={<CustomerFigures customer={customer} />}
            onPress={() => openCustomer(customer.id)}
          />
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
