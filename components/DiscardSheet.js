import { useTranslation } from "react-i18next";
import Button from "./Button.js";
import Row from "./Row.js";
import SheetFrame from "./SheetFrame.js";
import Text from "./Text.js";

export default function DiscardSheet({ onDiscard, onClose }) {
  const { t } = useTranslation();

  return (
    <SheetFrame
      title={t("discard.title")}
      onClose={onClose}
      footer={
        <Row>
          <Button fill variant="dangerTonal" label={t("discard.confirm")} onPress={onDiscard} />
          <Button fill label={t("discard.cancel")} onPress={onClose} />
        </Row>
      }
    >
      <Text tone="secondary">{t("discard.message")}</Text>
    </SheetFrame>
  );
}
