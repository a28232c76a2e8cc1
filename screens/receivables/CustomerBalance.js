import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import AmountHero from "../../components/AmountHero.js";
import Banner from "../../components/Banner.js";
import Button from "../../components/Button.js";
import EmptyState from "../../components/EmptyState.js";
import ListCard from "../../components/ListCard.js";
import PaginatedList from "../../components/PaginatedList.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import {
  MAX_UNPAID_ORDER_COUNT,
  selectSettlementOrders,
  sumBalances,
} from "../../domain/receivables/receivables.js";
import { useSession } from "../../hooks/useSession.js";
import CustomerRow from "../customers/CustomerRow.js";
import ReminderButton from "./ReminderButton.js";
import SettlementSheet from "./SettlementSheet.js";
import StatementHeader from "./StatementHeader.js";
import UnpaidOrderCard from "./UnpaidOrderCard.js";

export default function CustomerBalance({ customer, unpaidOrders }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { staff, activeBranch } = useSession();
  const [selectedOrders, setSelectedOrders] = useState(null);
  const orders = unpaidOrders.data ?? [];
  const settlementOrders = selectSettlementOrders(staff, orders, activeBranch.id);

  const header = (
    <>
      <ListCard>
        <CustomerRow
          customer={customer}
          onPress={() => navigation.navigate("CustomerDetail", { customerId: customer.id })}
        />
      </ListCard>
      <AmountHero
        label={t("payments.balance")}
        amountIdr={customer.balanceIdr}
        accessory={orders.length > 0 && <ReminderButton customer={customer} orders={orders} />}
      />
      {orders.length > 0 && <StatementHeader customer={customer} orders={orders} />}
      {orders.length === MAX_UNPAID_ORDER_COUNT && (
        <Banner message={t("receivables.truncated", { limit: MAX_UNPAID_ORDER_COUNT })} />
      )}
      {settlementOrders.length < orders.length && <Banner message={t("receivables.branchHint")} />}
    </>
  );

  return (
    <ScreenContainer
      title={t("receivables.customerTitle")}
      isScrollable={false}
      footer={
        settlementOrders.length > 0 && (
          <Button
            label={t("receivables.settle", { balanceIdr: sumBalances(settlementOrders) })}
            onPress={() => setSelectedOrders(settlementOrders)}
          />
        )
      }
    >
      <PaginatedList
        result={unpaidOrders}
        header={header}
        skeletonHeights={[130, 130]}
        emptyState={
          <EmptyState
            illustration="receipt"
            tone="success"
            title={t("receivables.settledTitle")}
            hint={t("receivables.settledHint")}
          />
        }
        renderItem={({ item }) => (
          <UnpaidOrderCard order={item} onPay={() => setSelectedOrders([item])} />
        )}
      />
      {selectedOrders && (
        <SettlementSheet
          customer={customer}
          selectedOrders={selectedOrders}
          unpaidOrders={orders}
          onClose={() => setSelectedOrders(null)}
        />
      )}
    </ScreenContainer>
  );
}
