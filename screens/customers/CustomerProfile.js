import { useTranslation } from "react-i18next";
import Avatar from "../../components/Avatar.js";
import Column from "../../components/Column.js";
import IconButton from "../../components/IconButton.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import { formatPhoneNumber } from "../../domain/phoneNumber.js";
import { useSharing } from "../../hooks/useSharing.js";

export default function CustomerProfile({ customer: { name, phone, address, lastFragrance } }) {
  const { t } = useTranslation();
  const { openWhatsApp } = useSharing();
  const details = [
    phone ? formatPhoneNumber(phone) : t("customers.noPhone"),
    lastFragrance && t("customers.fragrance", { name: lastFragrance }),
  ];

  return (
    <Row gap={10}>
      <Avatar name={name} size={56} />
      <Column fill>
        <Text variant="title">{name}</Text>
        <Text variant="caption" tone="secondary">
          {details.filter(Boolean).join(" · ")}
        </Text>
        {Boolean(address) && (
          <Text variant="caption" tone="secondary">
            {address}
          </Text>
        )}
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
