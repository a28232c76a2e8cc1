import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import Row from "../../../components/Row.js";
import SaveButton from "../../../components/SaveButton.js";
import { refreshCheckout, resumeCheckout } from "../../../data/marketplace/checkouts.js";
import { useOpenPaymentPage } from "../../../hooks/marketplace/useCheckouts.js";
import { useErrorToast } from "../../../hooks/useErrorMessage.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { showToast } from "../../../hooks/useToastStore.js";
import CancelPurchaseSheet from "./CancelPurchaseSheet.js";

export default function PendingPaymentActions({ checkout }) {
  const { t } = useTranslation();
  const [isCancelling, setIsCancelling] = useState(false);
  const showErrorToast = useErrorToast();
  const openPaymentPage = useOpenPaymentPage();
  const resumeCheckoutMutation = useMutation(resumeCheckout, {
    onSuccess: ({ paymentUrl }) => openPaymentPage(checkout.id, paymentUrl),
    onError: showErrorToast,
  });
  const refreshCheckoutMutation = useMutation(refreshCheckout, {
    onSuccess: ({ status }) => status === "pending" && showToast(t("checkouts.stillPending")),
    onError: showErrorToast,
  });

  return (
    <>
      <SaveButton
        mutation={resumeCheckoutMutation}
        label={t("checkouts.resume")}
        onPress={() => resumeCheckoutMutation.run(checkout.id)}
      />
      <Row>
        <Button
          fill
          size="small"
          variant="dangerTonal"
          label={t("checkouts.cancel")}
          onPress={() => setIsCancelling(true)}
        />
        <SaveButton
          fill
          mutation={refreshCheckoutMutation}
          size="small"
          variant="tonal"
          icon="refresh"
          label={t("checkouts.refresh")}
          onPress={() => refreshCheckoutMutation.run(checkout.id)}
        />
      </Row>
      {isCancelling && (
        <CancelPurchaseSheet checkout={checkout} onClose={() => setIsCancelling(false)} />
      )}
    </>
  );
}
