import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Column from "../../../components/Column.js";
import ErrorText from "../../../components/ErrorText.js";
import Row from "../../../components/Row.js";
import SaveButton from "../../../components/SaveButton.js";
import PendingSaveSheet from "../../../components/saves/PendingSaveSheet.js";
import Text from "../../../components/Text.js";

/** Replaces CheckoutFooter while a pickup has no quantity. */
export default function UnweighedFooter({ mutation, onSave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <ErrorText error={mutation.error} />
      <Row>
        <Column accessible>
          <Text variant="caption" tone="secondary">
            {t("common.total")}
          </Text>
          <Text variant="bodyStrong">{t("weighing.later")}</Text>
        </Column>
        <SaveButton fill mutation={mutation} label={t("weighing.saveUnweighed")} onPress={onSave} />
      </Row>
      {mutation.pendingSave && (
        <PendingSaveSheet save={mutation.pendingSave} onClose={navigation.goBack} />
      )}
    </>
  );
}
