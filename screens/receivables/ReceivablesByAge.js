import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Avatar from "../../components/Avatar.js";
import GroupedList from "../../components/GroupedList.js";
import ListRow from "../../components/ListRow.js";
import { formatRupiah } from "../../domain/money.js";
import { sumBalances } from "../../domain/receivables/receivables.js";
import { useUnpaidOrders } from "../../hooks/receivables/useReceivables.js";
import { useSession } from "../../hooks/useSession.js";
import AgeBadge from "./AgeBadge.js";
import { useOrderAge } from "./useOrderAge.js";

export default function ReceivablesByAge({ emptyState }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unpaidOrders = useUnpaidOrders(useSession().selectedBranchId);
  const getOrderAge = useOrderAge();

  function renderOrder(order) {
    const { code, status, customerId, customerName, balanceIdr } = order;
    return (
      <ListRow
        leading={<Avatar name={customerName} />}
        title={customerName}
        subtitle={`${code} · ${t(`orderStatuses.${status}`)}`}
        value={formatRupiah(balanceIdr)}
        trailing={<AgeBadge age={getOrderAge(order)} />}
        onPress={() => navigation.navigate("CustomerBalance", { customerId })}
      />
    );
  }

  return (
    <GroupedList
      result={unpaidOrders}
      emptyState={emptyState}
      getGroupTitle={(order) => t(`receivables.ageBrackets.${getOrderAge(order).bracket}`)}
      getGroupTotal={(orders) => formatRupiah(sumBalances(orders))}
      renderRow={renderOrder}
    />
  );
}
