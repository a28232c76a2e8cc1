import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import Button from "../../../components/Button.js";
import RecordScreen from "../../../components/RecordScreen.js";
import Row from "../../../components/Row.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import SuccessHeader from "../../../components/SuccessHeader.js";
import { createDuesReceipt } from "../../../domain/community/duesReceipt.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { useDuesPayment } from "../../../hooks/community/useCommunityRecords.js";
import { useSharing } from "../../../hooks/useSharing.js";
import { joinDetails } from "../shared/joinDetails.js";
import DuesReceiptCard from "./DuesReceiptCard.js";
import VoidPaymentButton from "./VoidPaymentButton.js";

export default function DuesReceiptScreen({ route }) {
  const { t } = useTranslation();
  const { community, isManager } = useCommunity();
  const { formatDate } = useCommunityFormatters();
  const { printHtml, sharePdf } = useSharing();
  const { paymentId, isNew } = route.params;
  const result = useDuesPayment(paymentId);
  const title = t("community.receipt.title");

  function renderFooter(payment) {
    return (
      <Row>
        <Button
          variant="outline"
          icon="print-outline"
          label={t("community.receipt.print")}
          onPress={() => printHtml(createDuesReceipt(community, payment))}
        />
        <Button
          fill
          icon="share-outline"
          label={t("community.receipt.share")}
          onPress={() => sharePdf(createDuesReceipt(community, payment))}
        />
      </Row>
    );
  }

  return (
    <RecordScreen title={title} result={result}>
      {(payment) => (
        <ScreenContainer title={title} footer={payment.kind === "payment" && renderFooter(payment)}>
          {isNew && !payment.isVoided && <SuccessHeader title={t("community.payments.recorded")} />}
          {payment.isVoided && (
            <Banner
              tone="danger"
              icon="close-circle-outline"
              title={t(`community.voidPayment.${payment.kind}.done`)}
              message={joinDetails([formatDate(payment.voidedAt, "date"), payment.voidReason])}
            />
          )}
          <DuesReceiptCard payment={payment} />
          {isManager && !payment.isVoided && <VoidPaymentButton payment={payment} />}
        </ScreenContainer>
      )}
    </RecordScreen>
  );
}
