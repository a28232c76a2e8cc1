import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Banner from "../../components/Banner.js";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import Column from "../../components/Column.js";
import Divider from "../../components/Divider.js";
import Illustration from "../../components/Illustration.js";
import Row from "../../components/Row.js";
import SaveButton from "../../components/SaveButton.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SegmentedControl from "../../components/SegmentedControl.js";
import Text from "../../components/Text.js";
import {
  assertFileSize,
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
} from "../../domain/imports/importSchemas.js";
import { useDevice } from "../../hooks/useDevice.js";
import { blockTaps } from "../../hooks/useDoubleTapGuard.js";
import { useErrorMessage } from "../../hooks/useErrorMessage.js";
import { spacing } from "../../theme/index.js";
import ImportHistory from "./ImportHistory.js";
import PasteSheet from "./PasteSheet.js";
import TemplateRow from "./TemplateRow.js";

const BUSINESS_KINDS = ["customers", "services"];

export default function SourceStep({ kind, communityId, previewMutation, onChangeKind, onSubmit }) {
  const { t } = useTranslation();
  const { documents } = useDevice();
  const getErrorMessage = useErrorMessage();
  const [pickerError, setPickerError] = useState(null);
  const [isPasting, setIsPasting] = useState(false);
  const error = pickerError ?? previewMutation.error;
  const kindOptions = BUSINESS_KINDS.map((value) => ({
    value,
    label: t(`imports.kinds.${value}.name`),
  }));

  function clearError() {
    setPickerError(null);
    previewMutation.reset();
  }

  async function pickFile() {
    blockTaps();
    clearError();
    try {
      const document = await documents.pickDocument();
      if (!document) return;
      assertFileSize(document.byteCount);
      onSubmit({ fileName: document.fileName, base64: await document.readBase64() });
    } catch (cause) {
      setPickerError(cause);
    }
  }

  function openPasteSheet() {
    clearError();
    setIsPasting(true);
  }

  return (
    <ScreenContainer
      title={t(`imports.kinds.${kind}.title`)}
      toolbar={
        !communityId && (
          <SegmentedControl options={kindOptions} value={kind} onChange={onChangeKind} />
        )
      }
      footer={
        <Row>
          <Button
            fill
            variant="outline"
            label={t("imports.source.paste")}
            disabled={previewMutation.isPending}
            onPress={openPasteSheet}
          />
          <SaveButton
            fill
            mutation={previewMutation}
            icon="folder-open-outline"
            label={t("imports.source.pick")}
            onPress={pickFile}
          />
        </Row>
      }
    >
      {error && !isPasting && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t("imports.source.failed")}
          message={getErrorMessage(error, "import/unreadable")}
        />
      )}
      <Card>
        <Column align="center" gap={spacing.sm} style={styles.introduction}>
          <Illustration name="spreadsheet" size={88} />
          <Text role="heading" variant="section" align="center">
            {t(`imports.kinds.${kind}.headline`)}
          </Text>
          <Text tone="secondary" align="center">
            {t(`imports.kinds.${kind}.hint`)}
          </Text>
        </Column>
        <Divider isDashed />
        <Text variant="caption" tone="secondary" align="center">
          {t("imports.source.limits", { megabytes: MAX_FILE_MEGABYTES, rowCount: MAX_ROW_COUNT })}
        </Text>
      </Card>
      <TemplateRow kind={kind} />
      <ImportHistory kind={kind} communityId={communityId} />
      {isPasting && (
        <PasteSheet
          kind={kind}
          mutation={previewMutation}
          error={error}
          onSubmit={onSubmit}
          onClose={() => setIsPasting(false)}
        />
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingVertical: spacing.sm },
});
