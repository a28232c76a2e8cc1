import { useTranslation } from "react-i18next";
import Avatar from "../../components/Avatar.js";
import Column from "../../components/Column.js";
import IconButton from "../../components/IconButton.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import { formatPhoneNumber } from "../../domain/phoneNumber.js";
import { useSharing } from "../../hooks/useSharing.js";
import { formatFragrance } from "../../utils/orderDisplay.js";

export default function CustomerProfile({ customer: { name, phone, address, lastFragrance } }) {
  const { t } = useTranslation();
  const { openWhatsApp } = useSharing();
  const details = [
    phone ? formatPhoneNumber(phone) : t("customers.noPhone"),
    address,
    lastFragrance && formatFragrance(t, lastFragrance),
  ];

  return (
    <Row gap={10}>
      <Avatar name={name} size={56} />
      <Column fill>
        <Text variant="title">{name}</Text>
        {details.filter(Boolean).map((detail) => (
          <Text key={detail} variant="caption" tone="secondary">
            {detail}
          </Text>
        ))}
      </Column>
      {phone && (
        <IconButton
          icon="logo-whatsapp"
          label={t("customers.whatsApp")}
          onPress={() => openWhatsApp({ phone })}
        />
      )}
    </Row>
  );
}
