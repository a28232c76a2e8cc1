import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import FormField from "../../../components/FormField.js";
import FormScreen from "../../../components/FormScreen.js";
import HeroCard from "../../../components/HeroCard.js";
import Row from "../../../components/Row.js";
import SegmentedControl from "../../../components/SegmentedControl.js";
import StatusBadge from "../../../components/StatusBadge.js";
import Text from "../../../components/Text.js";
import { connectGateway } from "../../../data/marketplace/checkouts.js";
import { GATEWAY_MODES, gatewayConnectionSchema } from "../../../domain/marketplace/gateway.js";
import { formatPhoneNumber } from "../../../domain/phoneNumber.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import { useSession } from "../../../hooks/useSession.js";

function ConnectionBadge() {
  const { t } = useTranslation();
  const { gateway, isGatewayKeyRejected } = useSession().business;

  if (!gateway) return <StatusBadge tone="inverse" label={t("gateway.notConnected")} />;
  if (isGatewayKeyRejected) return <StatusBadge tone="danger" label={t("gateway.rejected")} />;
  return <StatusBadge tone="success" icon="checkmark-circle" label={t("gateway.connected")} />;
}

export default function GatewayScreen({ navigation }) {
  const { t } = useTranslation();
  const {
    gateway,
    gatewayMode = "production",
    sellerPhone,
    isGatewayKeyRejected,
  } = useSession().business;
  const form = useSchemaForm(gatewayConnectionSchema, {
    gateway: "midtrans",
    mode: gatewayMode,
    serverKey: "",
    sellerPhone: sellerPhone ? formatPhoneNumber(sellerPhone) : "",
  });
  const mutation = useMutation(connectGateway, {
    successMessage: t("gateway.saved"),
    onSuccess: () => navigation.goBack(),
  });
  const modeOptions = GATEWAY_MODES.map((value) => ({ value, label: t(`gateway.modes.${value}`) }));

  return (
    <FormScreen
      title={t("gateway.title")}
      form={form}
      mutation={mutation}
      submitLabel={gateway ? t("gateway.update") : t("gateway.connect")}
    >
      <HeroCard>
        <Row wrap justify="space-between">
          <Text variant="title" tone="inverse">
            {t("gateway.names.midtrans")}
          </Text>
          <ConnectionBadge />
        </Row>
        <Text tone="inverse">{t("gateway.intro")}</Text>
      </HeroCard>
      {isGatewayKeyRejected && (
        <Banner
          tone="danger"
          icon="key-outline"
          title={t("gateway.rejectedTitle")}
          message={t("gateway.rejectedHint")}
        />
      )}
      <FormField
        form={form}
        name="mode"
        as={SegmentedControl}
        label={t("gateway.mode")}
        options={modeOptions}
      />
      <FormField
        form={form}
        name="serverKey"
        icon="key-outline"
        label={t("gateway.serverKey")}
        hint={
          gateway && !isGatewayKeyRejected ? t("gateway.savedKeyHint") : t("gateway.serverKeyHint")
        }
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormField
        form={form}
        name="sellerPhone"
        icon="logo-whatsapp"
        label={t("gateway.sellerPhone")}
        hint={t("gateway.sellerPhoneHint")}
        keyboardType="phone-pad"
      />
      <Banner tone="success" icon="lock-closed-outline" message={t("gateway.keyPrivacy")} />
    </FormScreen>
  );
}
