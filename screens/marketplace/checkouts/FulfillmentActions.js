import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import { useSharing } from "../../../hooks/useSharing.js";
import FlagButton from "./FlagButton.js";
import ReceivedButton from "./ReceivedButton.js";
import ShipmentButton from "./ShipmentButton.js";

export default function FulfillmentActions({ checkout, party }) {
  const { t } = useTranslation();
  const { openWhatsApp } = useSharing();
  const { title, gatewayOrderId, sellerPhone, shipping } = checkout;
  const isPaid = checkout.status === "paid";
  const StageButton = party === "seller" ? ShipmentButton : ReceivedButton;

  function contactOtherParty() {
    openWhatsApp({
      phone: party === "buyer" ? sellerPhone : shipping.phone,
      text: t("checkouts.chatDraft", { title, gatewayOrderId }),
    });
  }

  return (
    <>
      {isPaid && <StageButton checkout={checkout} />}
      <Button
        variant="tonal"
        size="small"
        icon="logo-whatsapp"
        label={t(`checkouts.${party}.contact`)}
        onPress={contactOtherParty}
      />
      {party === "seller" && checkout.flag && <FlagButton checkout={checkout} />}
    </>
  );
}
