import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import ErrorText from "../../../components/ErrorText.js";
import RecordScreen from "../../../components/RecordScreen.js";
import SaveButton from "../../../components/SaveButton.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import TextButton from "../../../components/TextButton.js";
import { completeImport } from "../../../data/imports/commands.js";
import { canUndoImport, isImportRunning } from "../../../domain/imports/importStatus.js";
import { useImport } from "../../../hooks/imports/useImports.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useStableCallback } from "../../../hooks/useStableCallback.js";
import RejectedRows from "../RejectedRows.js";
import ImportResult from "./ImportResult.js";
import RunningCard from "./RunningCard.js";
import UndoSheet from "./UndoSheet.js";

const LIST_ROUTES = {
  customers: "CustomerList",
  services: "ServiceList",
  members: "CommunityMatrix",
};

/**
 * Only the phone that has just started the import has its `preview`, and runs it unasked. From the
 * history, the user chooses between resuming and undoing.
 */
export default function ProgressStep({ communityId, importId, preview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);
  const request = { communityId, importId };
  const result = useImport(request);
  const runMutation = useMutation(completeImport);
  const runImport = useStableCallback(() => runMutation.run(request));

  useEffect(() => {
    if (preview) runImport();
  }, [preview, runImport]);

  function runUndo() {
    setIsConfirmingUndo(false);
    runImport();
  }

  function renderFooter({ kind, status }) {
    if (isImportRunning({ status })) {
      return (
        <>
          {/* The progress shows what is stored, so the error omits `mayHaveCommitted`. */}
          <ErrorText error={runMutation.error && { code: runMutation.error.code }} />
          <SaveButton
            mutation={runMutation}
            label={t("imports.progress.resume")}
            onPress={runImport}
          />
        </>
      );
    }
    return (
      <Button
        label={t(`imports.kinds.${kind}.view`)}
        onPress={() => navigation.popTo(LIST_ROUTES[kind])}
      />
    );
  }

  return (
    <RecordScreen title={t("menu.entries.Import")} result={result}>
      {(importRecord) => (
        <ScreenContainer
          title={t(`imports.kinds.${importRecord.kind}.title`)}
          footer={renderFooter(importRecord)}
        >
          {isImportRunning(importRecord) ? (
            <RunningCard importRecord={importRecord} isPending={runMutation.isPending} />
          ) : (
            <ImportResult importRecord={importRecord} />
          )}
          {preview && importRecord.status === "imported" && (
            <RejectedRows title={t("imports.rejected.resultTitle")} preview={preview} />
          )}
          {canUndoImport(importRecord) && !runMutation.isPending && (
            <TextButton
              tone="danger"
              label={t("imports.undo.open")}
              onPress={() => setIsConfirmingUndo(true)}
            />
          )}
          {isConfirmingUndo && (
            <UndoSheet
              kind={importRecord.kind}
              request={request}
              onStarted={runUndo}
              onClose={() => setIsConfirmingUndo(false)}
            />
          )}
        </ScreenContainer>
      )}
    </RecordScreen>
  );
}
