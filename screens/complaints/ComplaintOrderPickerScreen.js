import { useState } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import NoMatchState from "../../components/NoMatchState.js";
import PaginatedList from "../../components/PaginatedList.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SearchField from "../../components/SearchField.js";
import { useOrders, useOrderSearch } from "../../hooks/orders/useOrders.js";
import OrderSummaryCard from "./OrderSummaryCard.js";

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
      <PaginatedList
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
        renderItem={({ item }) => (
          <OrderSummaryCard
            order={item}
            onPress={() => navigation.replace("ComplaintForm", { orderId: item.id })}
          />
        )}
      />
    </ScreenContainer>
  );
}
