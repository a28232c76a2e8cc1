import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Avatar from "../../../components/Avatar.js";
import IconButton from "../../../components/IconButton.js";
import ListRow from "../../../components/ListRow.js";
import { isRecentlyReminded, listFilteredPackages } from "../../../domain/prepaid/reminders.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { usePrepaidText } from "../usePrepaidText.js";

/** `onRemind(customer)` is null in a list without reminders. */
export default function PrepaidCustomerRow({ customer, filter, now, onRemind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { formatRemaining, formatValidity } = usePrepaidText();
  const { id: customerId, name, phone, prepaid } = customer;
  const packages = listFilteredPackages(customer, filter, now);
  const subtitleLines = [
    filter === "all" && prepaid.depositIdr > 0 && t("prepaid.deposit", prepaid),
    ...packages.map(formatRemaining),
    filter === "expiring" && formatValidity(prepaid.packages[0]),
    onRemind &&
      isRecentlyReminded(customer, now) &&
      t("prepaid.remindedOn", { date: formatDate(prepaid.remindedAt, "dayMonth") }),
  ];

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={subtitleLines.filter(Boolean).join("\n")}
      action={
        onRemind &&
        phone &&
        packages.length > 0 && (
          <IconButton
            icon="logo-whatsapp"
            label={t("prepaid.remind", { name })}
            onPress={() => onRemind(customer)}
          />
        )
      }
      onPress={() => navigation.navigate("PrepaidHistory", { customerId })}
    />
  );
}
