import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Illustration from "../../components/Illustration.js";
import ListRow from "../../components/ListRow.js";
import { getBalances } from "../../domain/prepaid/balances.js";
import { useFormatters } from "../../hooks/useFormatters.js";

export default function DepositRow({ customer, onTopUp }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { depositIdr, lastTopUpAt } = getBalances(customer);

  return (
    <ListRow
      leading={<Illustration name="wallet" />}
      title={t("prepaid.deposit", { depositIdr })}
      subtitle={
        lastTopUpAt
          ? t("prepaid.lastTopUp", { date: formatDate(lastTopUpAt, "dayMonth") })
          : t("prepaid.history.open")
      }
      action={
        <Button size="small" variant="tonal" label={t("prepaid.topUp.action")} onPress={onTopUp} />
      }
      onPress={() => navigation.navigate("PrepaidHistory", { customerId: customer.id })}
    />
  );
}
