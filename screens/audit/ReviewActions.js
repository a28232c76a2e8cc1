import { useTranslation } from "react-i18next";
import Column from "../../components/Column.js";
import ErrorText from "../../components/ErrorText.js";
import Row from "../../components/Row.js";
import SaveButton from "../../components/SaveButton.js";
import Text from "../../components/Text.js";
import TextButton from "../../components/TextButton.js";

export default function ReviewActions({ review }) {
  const { t } = useTranslation();
  const { mutation, loadedCount, markedCount, markLoaded, undoMark } = review;

  return (
    <>
      <ErrorText error={mutation.error} />
      {markedCount > 0 && (
        <Row justify="space-between">
          <Column fill>
            <Text variant="label" tone="success">
              {t("auditReview.markedCount", { count: markedCount })}
            </Text>
          </Column>
          <TextButton
            label={t("auditReview.undo")}
            disabled={mutation.isDisabled || mutation.isPending}
            onPress={undoMark}
          />
        </Row>
      )}
      {loadedCount > 0 && (
        <SaveButton
          mutation={mutation}
          icon="checkmark-done"
          label={t("auditReview.markCount", { count: loadedCount })}
          onPress={markLoaded}
        />
      )}
    </>
  );
}
