import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import ErrorText from "../../../components/ErrorText.js";
import SaveButton from "../../../components/SaveButton.js";

/** A save can be discarded only once it is known to be unsaved. */
export default function InterruptionActions({ mutation, onClose }) {
  const { t } = useTranslation();
  const { status, resume, discard } = mutation.interruption;

  return (
    <>
      {!mutation.error?.mayHaveCommitted && <ErrorText error={mutation.error} />}
      <SaveButton
        mutation={mutation}
        label={t(`interruptedSave.${status}.resume`)}
        onPress={resume}
      />
      <Button
        variant="tonal"
        label={t(`interruptedSave.${status}.dismiss`)}
        disabled={mutation.isPending}
        onPress={status === "unsaved" ? discard : onClose}
      />
    </>
  );
}
