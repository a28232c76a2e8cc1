import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import RecallTransferSheet from "./RecallTransferSheet.js";

export default function RecallTransferButton({ transfer, ...buttonProps }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        size="small"
        variant="tonal"
        label={t("transfers.recall")}
        accessibilityLabel={t("transfers.recallOrder", { code: transfer.orderCode })}
        onPress={() => setIsConfirming(true)}
        {...buttonProps}
      />
      {isConfirming && (
        <RecallTransferSheet transfer={transfer} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
