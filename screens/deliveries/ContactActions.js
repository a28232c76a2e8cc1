import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import IconButton from "../../components/IconButton.js";
import Row from "../../components/Row.js";
import { createNavigationUrl } from "../../domain/mapLinks.js";
import { useSession } from "../../hooks/useSession.js";
import { useSharing } from "../../hooks/useSharing.js";
import { DEFAULT_LANGUAGE } from "../../locales/index.js";
import { useOpenUrl } from "./useOpenUrl.js";

export default function ContactActions({ delivery }) {
  const { t } = useTranslation();
  const { staff, business } = useSession();
  const { openWhatsApp } = useSharing();
  const openUrl = useOpenUrl();
  const { kind, orderCode, customerName, customerPhone: phone } = delivery;
  const text = t(`deliveries.customerMessages.${kind}`, {
    lng: DEFAULT_LANGUAGE,
    customerName,
    orderCode,
    staffName: staff.name,
    businessName: business.name,
  });

  return (
    <Row>
      <Button
        fill
        variant="tonal"
        size="small"
        icon="navigate-outline"
        label={t("deliveries.navigate")}
        onPress={() => openUrl(createNavigationUrl(delivery))}
      />
      {phone !== null && (
        <>
          <IconButton
            icon="call-outline"
            label={t("deliveries.call")}
            onPress={() => openUrl(`tel:${phone}`)}
          />
          <IconButton
            icon="logo-whatsapp"
            label={t("deliveries.whatsApp")}
            onPress={() => openWhatsApp({ phone, text })}
          />
        </>
      )}
    </Row>
  );
}
