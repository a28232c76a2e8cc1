import { useTranslation } from "react-i18next";
import Avatar from "../../components/Avatar.js";
import ListRow from "../../components/ListRow.js";
import { formatPhoneNumber } from "../../domain/phoneNumber.js";

/** `note` is a line below the phone. Other props go to ListRow. */
export default function CustomerRow({ customer: { name, phone }, note, ...rowProps }) {
  const { t } = useTranslation();
  const phoneText = phone ? formatPhoneNumber(phone) : t("customers.noPhone");

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={note ? `${phoneText}\n${note}` : phoneText}
      {...rowProps}
    />
  );
}
