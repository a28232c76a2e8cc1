import { useTranslation } from "react-i18next";
import Avatar from "../../components/Avatar.js";
import ListRow from "../../components/ListRow.js";
import { formatPhoneNumber } from "../../domain/phoneNumber.js";

/** Other props go to ListRow. */
export default function CustomerRow({ customer: { name, phone }, ...rowProps }) {
  const { t } = useTranslation();

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={phone ? formatPhoneNumber(phone) : t("customers.noPhone")}
      {...rowProps}
    />
  );
}
