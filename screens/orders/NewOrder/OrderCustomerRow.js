import { useTranslation } from "react-i18next";
import Avatar from "../../../components/Avatar.js";
import ListRow from "../../../components/ListRow.js";
import { formatPhoneNumber } from "../../../domain/phoneNumber.js";

export default function OrderCustomerRow({ customer, ...rowProps }) {
  const { t } = useTranslation();
  const { name, phone, points, balanceIdr } = customer;
  const profileText = [phone && formatPhoneNumber(phone), t("orders.points", { count: points })]
    .filter(Boolean)
    .join(" · ");
  const debtText = balanceIdr > 0 ? `\n${t("orders.customer.debt", { balanceIdr })}` : "";

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={profileText + debtText}
      {...rowProps}
    />
  );
}
