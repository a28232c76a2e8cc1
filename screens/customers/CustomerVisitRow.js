import { useTranslation } from "react-i18next";
import StatusBadge from "../../components/StatusBadge.js";
import Text from "../../components/Text.js";
import { formatRupiah } from "../../domain/money.js";
import CustomerRow from "./CustomerRow.js";
import { useElapsedDayFormatter } from "./useElapsedDayFormatter.js";

/** A CustomerRow with the last visit and the balance. `note` replaces the order count. */
export default function CustomerVisitRow({ customer, note, onPress }) {
  const { t } = useTranslation();
  const formatElapsedDays = useElapsedDayFormatter();
  const { lastVisitAt, orderCount, totalSpendIdr, balanceIdr } = customer;
  const totalsText =
    orderCount > 0 ? t("customers.totals", { count: orderCount, totalSpendIdr }) : null;

  return (
    <CustomerRow
      customer={customer}
      note={note || totalsText}
      trailing={
        <>
          <Text variant="caption" tone="secondary">
            {lastVisitAt ? formatElapsedDays(lastVisitAt) : t("customers.newBadge")}
          </Text>
          {balanceIdr > 0 && (
            <StatusBadge tone="warning" icon="wallet-outline" label={formatRupiah(balanceIdr)} />
          )}
        </>
      }
      onPress={onPress}
    />
  );
}
