import { useTranslation } from "react-i18next";
import SaveButton from "../../../components/SaveButton.js";
import TextButton from "../../../components/TextButton.js";
import { setCheckoutReceived } from "../../../data/marketplace/checkouts.js";
import { useErrorToast } from "../../../hooks/useErrorMessage.js";
import { useMutation } from "../../../hooks/useMutation.js";

export default function ReceivedButton({ checkout: { id: checkoutId, receivedAt } }) {
  const { t } = useTranslation();
  const mutation = useMutation(setCheckoutReceived, { onError: useErrorToast() });

  if (receivedAt) {
    return (
      <TextButton
        label={t("fulfillment.undoReceipt")}
        disabled={mutation.isDisabled || mutation.isPending}
        onPress={() => mutation.run({ checkoutId, isReceived: false })}
      />
    );
  }
  return (
    <SaveButton
      mutation={mutation}
      icon="checkmark-done-outline"
      label={t("fulfillment.receive")}
      onPress={() => mutation.run({ checkoutId, isReceived: true })}
    />
  );
}
