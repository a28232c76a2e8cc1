import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import SaveButton from "../../../components/SaveButton.js";
import { resolveCheckoutFlag } from "../../../data/marketplace/checkouts.js";
import { useErrorToast } from "../../../hooks/useErrorMessage.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSharing } from "../../../hooks/useSharing.js";
import ReceivedButton from "./ReceivedButton.js";
import ShipmentButton from "./ShipmentButton.js";

export default function FulfillmentActions({ checkout, party }) {
  const { t } = useTranslation();
  const { openWhatsApp } = useSharing();
  const mutation = useMutation(resolveCheckoutFlag, { onError: useErrorToast() });
  const { id, title, gatewayOrderId, sellerPhone, shipping } = checkout;
  const canResolveFlag = party === "seller" && checkout.hasOpenFlag;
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
      {canResolveFlag && (
        <SaveButton
          mutation={mutation}
          variant="tonal"
          size="small"
          icon="checkmark"
          label={t("checkouts.resolveFlag")}
          onPress={() => mutation.run(id)}
        />
      )}
    </>
  );
}
