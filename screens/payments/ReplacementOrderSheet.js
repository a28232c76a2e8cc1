import { useState } from "react";
import { useTranslation } from "react-i18next";
import Avatar from "../../components/Avatar.js";
import EmptySection from "../../components/EmptySection.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import SearchSheet from "../../components/SearchSheet.js";
import { formatRupiah } from "../../domain/money.js";
import { getMoneyAction } from "../../domain/orders/orderActions.js";
import { useOrderSearch } from "../../hooks/orders/useOrders.js";
import { useUnpaidOrders } from "../../hooks/receivables/useReceivables.js";
import { useSession } from "../../hooks/useSession.js";

/** Offers `order` itself, and the other orders for which the user can take a payment. */
export default function ReplacementOrderSheet({ order, onSelect, onClose }) {
  const { t } = useTranslation();
  const { staff } = useSession();
  const [searchText, setSearchText] = useState("");
  const unpaidOrders = useUnpaidOrders(order.branchId);
  const result = useOrderSearch(searchText) ?? unpaidOrders;
  const otherOrders = result.data?.filter(
    (candidate) => candidate.id !== order.id && getMoneyAction(staff, candidate) === "payment",
  );

  function renderOrder(candidate) {
    const { id, code, customerName, balanceIdr } = candidate;
    const isSameOrder = id === order.id;
    return (
      <ListRow
        leading={<Avatar name={customerName} />}
        title={customerName}
        subtitle={isSameOrder ? `${code} · ${t("corrections.void.sameOrder")}` : code}
        value={isSameOrder ? undefined : formatRupiah(balanceIdr)}
        valueTone="warning"
        onPress={() => onSelect(candidate)}
      />
    );
  }

  return (
    <SearchSheet
      title={t("corrections.void.order")}
      placeholder={t("corrections.void.searchOrder")}
      searchText={searchText}
      result={{ ...result, data: otherOrders }}
      header={<ListCard>{renderOrder(order)}</ListCard>}
      emptyState={
        <EmptySection
          illustration="receipt"
          title={t("corrections.void.noOrderTitle")}
          hint={t("corrections.void.noOrderHint")}
        />
      }
      renderRow={renderOrder}
      onSearch={setSearchText}
      onClose={onClose}
    />
  );
}
