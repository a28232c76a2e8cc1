import { useTranslation } from "react-i18next";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import SectionHeader from "../../../components/SectionHeader.js";
import { formatPhoneNumber } from "../../../domain/phoneNumber.js";
import { useSharing } from "../../../hooks/useSharing.js";

export default function ShippingSection({ shipping: { recipientName, phone, address } }) {
  const { t } = useTranslation();
  const { copyText } = useSharing();
  const details = `${formatPhoneNumber(phone)}\n${address}`;

  return (
    <>
      <SectionHeader
        title={t("checkouts.address")}
        action={{
          label: t("common.copy"),
          onPress: () => copyText(`${recipientName}\n${details}`),
        }}
      />
      <ListCard>
        <ListRow
          leading={<IconTile icon="location-outline" tone="aqua" />}
          title={recipientName}
          subtitle={details}
        />
      </ListCard>
    </>
  );
}
