import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import QueryView from "../../components/QueryView.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SectionHeader from "../../components/SectionHeader.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { usePrintReceipt } from "../../hooks/receipts/useReceiptOutput.js";
import { useReceiptSettings } from "../../hooks/receipts/useReceiptSettings.js";
import { useHasRole } from "../../hooks/useSession.js";
import PrinterPreferences from "./PrinterPreferences.js";
import ReceiptPreview from "./ReceiptPreview.js";
import { useTestPage } from "./useTestPage.js";

export default function ReceiptSettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const isOwner = useHasRole(OWNER_ROLES);
  const settings = useReceiptSettings();
  const testPage = useTestPage(settings.data);
  const printReceipt = usePrintReceipt();
  const editAction = {
    label: t("receipts.settings.editText"),
    onPress: () => navigation.navigate("ReceiptText"),
  };

  return (
    <ScreenContainer
      title={t("receipts.settings.title")}
      footer={
        <Button
          icon="print-outline"
          label={t("receipts.print.testPage")}
          disabled={!testPage}
          isLoading={printReceipt.isPending}
          onPress={() => printReceipt.run(testPage)}
        />
      }
    >
      <SectionHeader title={t("receipts.settings.printerSection")} />
      <PrinterPreferences />
      <SectionHeader title={t("receipts.settings.previewSection")} action={isOwner && editAction} />
      <QueryView result={settings} skeletonHeights={[296]}>
        {() => <ReceiptPreview receipt={testPage} />}
      </QueryView>
    </ScreenContainer>
  );
}
