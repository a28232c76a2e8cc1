import { useTranslation } from "react-i18next";
import SaveButton from "../../../components/SaveButton.js";
import { getSellerContact } from "../../../data/marketplace/products.js";
import { useErrorToast } from "../../../hooks/useErrorMessage.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSharing } from "../../../hooks/useSharing.js";

export default function ContactSellerButton({ product: { id, title } }) {
  const { t } = useTranslation();
  const { openWhatsApp } = useSharing();
  const mutation = useMutation(getSellerContact, {
    onSuccess: ({ phone }) => openWhatsApp({ phone, text: t("marketplace.chatDraft", { title }) }),
    onError: useErrorToast(),
  });

  return (
    <SaveButton
      mutation={mutation}
      size="small"
      variant="tonal"
      icon="logo-whatsapp"
      label={t("marketplace.ask")}
      accessibilityLabel={t("marketplace.askSeller")}
      onPress={() => mutation.run(id)}
    />
  );
}
