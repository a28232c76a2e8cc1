import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import ErrorText from "../../../components/ErrorText.js";
import Row from "../../../components/Row.js";
import SaveButton from "../../../components/SaveButton.js";
import ReceivedAmountSheet from "./ReceivedAmountSheet.js";
import { useDropConfirmation } from "./useDropConfirmation.js";

export default function PendingDropActions({ cashDrop, isPrimary = false }) {
  const { t } = useTranslation();
  const [isEditingAmount, setIsEditingAmount] = useState(false);
  const mutation = useDropConfirmation(cashDrop);
  const size = isPrimary ? "large" : "small";

  return (
    <>
      <ErrorText error={mutation.error} />
      <Row align="stretch">
        <Button
          fill
          size={size}
          variant="outline"
          label={t("cashDrops.differs")}
          onPress={() => setIsEditingAmount(true)}
        />
        <SaveButton
          fill
          size={size}
          variant={isPrimary ? "primary" : "tonal"}
          mutation={mutation}
          label={t("cashDrops.confirm")}
          onPress={() => mutation.run({ receivedIdr: cashDrop.amountIdr })}
        />
      </Row>
      {isEditingAmount && (
        <ReceivedAmountSheet cashDrop={cashDrop} onClose={() => setIsEditingAmount(false)} />
      )}
    </>
  );
}
