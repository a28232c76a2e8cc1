import { useNavigation } from "@react-navigation/native";
import GroupedList from "../../components/GroupedList.js";
import { formatRupiah } from "../../domain/money.js";
import { useCustomersWithBalance } from "../../hooks/receivables/useReceivables.js";
import { useSession } from "../../hooks/useSession.js";
import CustomerRow from "../customers/CustomerRow.js";

export default function ReceivablesByCustomer({ emptyState }) {
  const navigation = useNavigation();
  const { selectedBranchId } = useSession();
  const customers = useCustomersWithBalance(selectedBranchId);

  function renderCustomer(customer) {
    const balanceIdr =
      selectedBranchId === null
        ? customer.balanceIdr
        : customer.branchBalancesIdr[selectedBranchId];
    return (
      <CustomerRow
        customer={customer}
        value={formatRupiah(balanceIdr)}
        valueTone="warning"
        onPress={() => navigation.navigate("CustomerBalance", { customerId: customer.id })}
      />
    );
  }

  return <GroupedList result={customers} emptyState={emptyState} renderRow={renderCustomer} />;
}
