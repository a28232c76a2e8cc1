import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import IconButton from "../../components/IconButton.js";
import QueryView from "../../components/QueryView.js";
import Row from "../../components/Row.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import { usePrintReceipt, useShareReceipt } from "../../hooks/receipts/useReceiptOutput.js";
import ReceiptPreview from "./ReceiptPreview.js";

/** Previews, prints and shares the receipt in `result.data`. */
export default function PrintPreviewScreen({ title, toolbar, result, printLabel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const printReceipt = usePrintReceipt();
  const shareReceipt = useShareReceipt();

  return (
    <ScreenContainer
      title={title}
      toolbar={toolbar}
      headerActions={
        <IconButton
          icon="options-outline"
          label={t("receipts.settings.title")}
          onPress={() => navigation.navigate("ReceiptSettings")}
        />
      }
      footer={
        result.data && (
          <Row>
            <Button
              fill
              variant="outline"
              icon="share-outline"
              label={t("receipts.sharePdf")}
              isLoading={shareReceipt.isPending}
              onPress={() => shareReceipt.run(result.data)}
            />
            <Button
              fill
              icon="print-outline"
              label={printLabel}
              isLoading={printReceipt.isPending}
              onPress={() => printReceipt.run(result.data)}
            />
          </Row>
        )
      }
    >
      <QueryView result={result} skeletonHeights={[408]}>
        {(receipt) => <ReceiptPreview receipt={receipt} />}
      </QueryView>
    </ScreenContainer>
  );
}
