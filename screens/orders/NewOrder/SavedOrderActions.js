import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Button from "../../../components/Button.js";
import Row from "../../../components/Row.js";
import { usePrintOrderReceipt } from "../../../hooks/receipts/useOrderReceipt.js";
import { useHasLargeText } from "../../../hooks/useHasLargeText.js";
import MessageSheet from "../../messages/MessageSheet.js";

function HalfWidthButton(props) {
  return <Button fill style={styles.half} {...props} />;
}

function OutputButton({ icon, ...props }) {
  const hasLargeText = useHasLargeText();

  return (
    <Button
      fill
      variant="outline"
      size="small"
      icon={hasLargeText ? null : icon}
      style={styles.output}
      {...props}
    />
  );
}

/** `order` is undefined until its first snapshot. */
export default function SavedOrderActions({ orderId, order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const printReceipt = usePrintOrderReceipt(orderId);
  const printLabel = usePrintOrderReceipt(orderId, "bagLabel");
  const [isMessageOpen, setIsMessageOpen] = useState(false);

  return (
    <>
      <Row align="stretch" gap={6}>
        <OutputButton
          icon="print-outline"
          label={t("orders.saved.print")}
          isLoading={printReceipt.isPending}
          onPress={printReceipt.print}
        />
        <OutputButton
          icon="pricetag-outline"
          label={t("orders.saved.label")}
          isLoading={printLabel.isPending}
          onPress={printLabel.print}
        />
        <OutputButton
          icon="logo-whatsapp"
          label={t("orders.saved.send")}
          isLoading={isMessageOpen && !order}
          onPress={() => setIsMessageOpen(true)}
        />
      </Row>
      <Row align="stretch">
        <HalfWidthButton variant="tonal" label={t("common.done")} onPress={navigation.goBack} />
        <HalfWidthButton
          label={t("orders.form.title")}
          onPress={() => navigation.replace("NewOrder")}
        />
      </Row>
      {isMessageOpen && order && (
        <MessageSheet order={order} kind="received" onClose={() => setIsMessageOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  output: { paddingHorizontal: 6 },
  half: { flexBasis: 0 },
});
