import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../components/ConfirmSheet.js";
import ErrorText from "../../components/ErrorText.js";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import { receiveTransfers } from "../../data/transfers/commands.js";
import { useMutation } from "../../hooks/useMutation.js";

export default function ReceiveAllSheet({ transfers, onClose }) {
  const { t } = useTranslation();
  const count = transfers.length;
  const mutation = useMutation(receiveTransfers, {
    successMessage: t("transfers.receivedToast", { count }),
    onSuccess: onClose,
  });

  return (
    <ConfirmSheet
      title={t("transfers.receiveAllTitle")}
      message={t("transfers.receiveAllMessage")}
      confirmLabel={t("transfers.receiveCount", { count })}
      mutation={mutation}
      onConfirm={() => mutation.run(transfers)}
      onClose={onClose}
    >
      <ErrorText error={mutation.error?.details?.firstError} />
      <ListCard>
        {transfers.map(({ id, orderCode, customerName }) => (
          <ListRow
            key={id}
            leading={<IconTile icon="shirt-outline" tone="violet" />}
            title={orderCode}
            subtitle={customerName}
          />
        ))}
      </ListCard>
    </ConfirmSheet>
  );
}
