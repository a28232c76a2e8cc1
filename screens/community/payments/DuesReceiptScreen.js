import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import RecordScreen from "../../../components/RecordScreen.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import SuccessHeader from "../../../components/SuccessHeader.js";
import { createDuesReceipt } from "../../../domain/community/duesReceipt.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { useDuesPayment } from "../../../hooks/community/useCommunityRecords.js";
import DocumentActions from "../shared/DocumentActions.js";
import { joinDetails } from "../shared/joinDetails.js";
import DuesReceiptCard from "./DuesReceiptCard.js";
import VoidPaymentButton from "./VoidPaymentButton.js";

export default function DuesReceiptScreen({ route }) {
  const { t } = useTranslation();
  const { community, isAdmin } = useCommunity();
  const { formatDate } = useCommunityFormatters();
  const { paymentId, isNew } = route.params;
  const result = useDuesPayment(paymentId);
  const title = t("community.receipt.title");

  return (
    <RecordScreen title={title} result={result}>
      {(payment) => (
        <ScreenContainer
          title={title}
          footer={
            payment.kind === "payment" && (
              <DocumentActions createDocument={() => createDuesReceipt(community, payment)} />
            )
          }
        >
          {isNew && !payment.isVoided && <SuccessHeader title={t("community.payments.recorded")} />}
          {payment.isVoided && (
            <Banner
              tone="danger"
              icon="close-circle-outline"
              title={t(`community.voidPayment.${payment.kind}.done`)}
              message={joinDetails([
                formatDate(payment.voidedAt, "date"),
                payment.voidReason,
                payment.voidedByName,
              ])}
            />
          )}
          <DuesReceiptCard payment={payment} />
          {isAdmin && !payment.isVoided && <VoidPaymentButton payment={payment} />}
        </ScreenContainer>
      )}
    </RecordScreen>
  );
}
