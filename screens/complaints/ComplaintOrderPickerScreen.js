import { useState } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import GroupedList from "../../components/GroupedList.js";
import NoMatchState from "../../components/NoMatchState.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SearchField from "../../components/SearchField.js";
import { useOrders, useOrderSearch } from "../../hooks/orders/useOrders.js";
import OrderSummaryRow from "./OrderSummaryRow.js";

export default function ComplaintOrderPickerScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const recentOrders = useOrders({ filter: "all", date: null });
  const matchingOrders = useOrderSearch(searchText);

  return (
    <ScreenContainer
      title={t("complaints.selectOrder")}
      isScrollable={false}
      toolbar={
        <SearchField
          placeholder={t("complaints.searchOrder")}
          value={searchText}
          onChange={setSearchText}
        />
      }
    >
      <GroupedList
        result={matchingOrders ?? recentOrders}
        emptyState={
          matchingOrders ? (
            <NoMatchState />
          ) : (
            <EmptyState
              illustration="basket"
              title={t("complaints.noOrdersTitle")}
              hint={t("complaints.noOrdersHint")}
            />
          )
        }
        renderRow={(order) => (
          <OrderSummaryRow
            order={order}
            onPress={() => navigation.replace("ComplaintForm", { orderId: order.id })}
          />
        )}
      />
    </ScreenContainer>
  );
}
