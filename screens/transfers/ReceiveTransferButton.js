import { useTranslation } from "react-i18next";
import SaveButton from "../../components/SaveButton.js";
import { receiveTransfers } from "../../data/transfers/commands.js";
import { useErrorToast } from "../../hooks/useErrorMessage.js";
import { useMutation } from "../../hooks/useMutation.js";

export default function ReceiveTransferButton({ transfer, ...buttonProps }) {
  const { t } = useTranslation();
  const mutation = useMutation(receiveTransfers, {
    successMessage: t("transfers.receivedToast", { count: 1 }),
    onError: useErrorToast(),
  });

  return (
    <SaveButton
      mutation={mutation}
      size="small"
      label={t("transfers.receive")}
      accessibilityLabel={t("transfers.receiveOrder", { code: transfer.orderCode })}
      onPress={() => mutation.run([transfer])}
      {...buttonProps}
    />
  );
}
