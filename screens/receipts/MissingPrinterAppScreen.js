import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import EmptyState from "../../components/EmptyState.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import { usePrintReceipt } from "../../hooks/receipts/useReceiptOutput.js";
import { useDevice } from "../../hooks/useDevice.js";
import { useErrorToast } from "../../hooks/useErrorMessage.js";

const RAWBT_STORE_URL = "https://play.google.com/store/apps/details?id=ru.a402d.rawbtprinter";

export default function MissingPrinterAppScreen({ route }) {
  const { t } = useTranslation();
  const { linking } = useDevice();
  const showErrorToast = useErrorToast();
  const printWithDialog = usePrintReceipt("dialog");

  return (
    <ScreenContainer
      title={t("receipts.missingApp.screenTitle")}
      footer={
        <>
          <Button
            icon="logo-google-playstore"
            label={t("receipts.missingApp.install")}
            onPress={() => linking.openUrl(RAWBT_STORE_URL).catch(showErrorToast)}
          />
          <Button
            variant="outline"
            icon="print-outline"
            label={t("receipts.missingApp.useDialog")}
            isLoading={printWithDialog.isPending}
            onPress={() => printWithDialog.run(route.params.receipt)}
          />
        </>
      }
    >
      <EmptyState
        icon="bluetooth"
        tone="warning"
        title={t("receipts.missingApp.title")}
        hint={t("receipts.missingApp.hint")}
      />
    </ScreenContainer>
  );
}
