import { useTranslation } from "react-i18next";
import IconButton from "../../../components/IconButton.js";
import { useSharing } from "../../../hooks/useSharing.js";

/** Opens a WhatsApp chat with the counterpart of `party`. */
export default function ContactPartyButton({ checkout, party }) {
  const { t } = useTranslation();
  const { openWhatsApp } = useSharing();
  const { title, gatewayOrderId, sellerPhone, shipping } = checkout;
  const phone = party === "buyer" ? sellerPhone : shipping.phone;
  const text = t("checkouts.chatDraft", { title, gatewayOrderId });

  return (
    <IconButton
      icon="logo-whatsapp"
      label={t(`checkouts.${party}.contact`)}
      onPress={() => openWhatsApp({ phone, text })}
    />
  );
}
