import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Sheet from "../../components/Sheet.js";
import Text from "../../components/Text.js";

/** Asks whether `amountIdr` was received, when the user types it and then chooses to pay later. */
export default function TypedAmountSheet({ amountIdr, onReceived, onNotReceived, onClose }) {
  const { t } = useTranslation();

  function closeAndRun(action) {
    onClose();
    action();
  }

  return (
    <Sheet
      title={t("payments.typedAmount.title", { amountIdr })}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t("payments.typedAmount.received")}
            onPress={() => closeAndRun(onReceived)}
          />
          <Button
            variant="outline"
            label={t("payments.typedAmount.notReceived")}
            onPress={() => closeAndRun(onNotReceived)}
          />
        </>
      }
    >
      <Text tone="secondary">{t("payments.typedAmount.message")}</Text>
    </Sheet>
  );
}
