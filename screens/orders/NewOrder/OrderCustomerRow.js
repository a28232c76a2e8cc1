import { useTranslation } from "react-i18next";
import Avatar from "../../../components/Avatar.js";
import ListRow from "../../../components/ListRow.js";
import Text from "../../../components/Text.js";
import { formatPhoneNumber } from "../../../domain/phoneNumber.js";
import { usePrepaidText } from "../../prepaid/usePrepaidText.js";

export default function OrderCustomerRow({ customer, ...rowProps }) {
  const { t } = useTranslation();
  const balanceTexts = usePrepaidText().listBalanceTexts(customer);
  const { name, phone, points, balanceIdr } = customer;
  const profileText = [phone && formatPhoneNumber(phone), t("orders.points", { count: points })]
    .filter(Boolean)
    .join(" · ");
  const subtitle = (
    <>
      {profileText}
      {balanceTexts.length > 0 && (
        <Text variant="captionStrong" tone="primary">{`\n${balanceTexts.join(" · ")}`}</Text>
      )}
      {balanceIdr > 0 && (
        <Text variant="captionStrong" tone="warning">
          {`\n${t("orders.customer.debt", { balanceIdr })}`}
        </Text>
      )}
    </>
  );

  return (
    <ListRow leading={<Avatar name={name} />} title={name} subtitle={subtitle} {...rowProps} />
  );
}
