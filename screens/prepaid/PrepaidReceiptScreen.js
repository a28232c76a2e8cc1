import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import QueryView from "../../components/QueryView.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import { usePrepaidReceipt } from "../../hooks/prepaid/usePrepaidReceipt.js";
import ReceiptPreview from "../receipts/ReceiptPreview.js";
import ReceiptMenu from "./history/ReceiptMenu.js";
import ReceiptActions from "./ReceiptActions.js";

export default function PrepaidReceiptScreen({ route }) {
  const { t } = useTranslation();
  const result = usePrepaidReceipt(route.params.prepaidEntryId);

  return (
    <ScreenContainer
      title={t("prepaid.receipt.title")}
      headerActions={result.data && <ReceiptMenu {...result.data} />}
      footer={result.data && <ReceiptActions result={result} printVariant="primary" />}
    >
      <QueryView result={result} skeletonHeights={[408]}>
        {({ entry, voidEntry, receipt }) => (
          <>
            {voidEntry && (
              <Banner
                tone="danger"
                icon="close-circle-outline"
                title={t("prepaid.void.by", { name: voidEntry.staffName })}
                message={voidEntry.reason}
              />
            )}
            {entry.reason && <Banner title={t("common.reason")} message={entry.reason} />}
            <ReceiptPreview receipt={receipt} />
          </>
        )}
      </QueryView>
    </ScreenContainer>
  );
}
