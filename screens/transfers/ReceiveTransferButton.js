import { useTranslation } from "react-i18next";
import SaveButton from "../../components/SaveButton.js";
import { useErrorToast } from "../../hooks/useErrorMessage.js";
import { useReceiveTransfers } from "../../hooks/useTransfers.js";

export default function ReceiveTransferButton({ transfer, ...buttonProps }) {
  const { t } = useTranslation();
  const receiveTransfers = useReceiveTransfers({
    successMessage: t("transfers.receivedToast", { count: 1 }),
    onError: useErrorToast(),
  });

  return (
    <SaveButton
      mutation={receiveTransfers}
      size="small"
      label={t("transfers.receive")}
      accessibilityLabel={t("transfers.receiveOrder", { code: transfer.orderCode })}
      onPress={() => receiveTransfers.run([transfer])}
      {...buttonProps}
    />
  );
}
