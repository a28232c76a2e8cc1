import { useFormState } from "react-hook-form";
import Button from "../../../components/Button.js";
import Sheet from "../../../components/Sheet.js";

/** A sheet whose `form` changes the unsaved order. It writes nothing, so it also works offline. */
export default function DraftSheet({
  form,
  summary,
  submitLabel,
  isInvalid = false,
  onChange,
  onClose,
  ...sheetProps
}) {
  const { isDirty } = useFormState({ control: form.control });

  function applyValues(values) {
    onChange(values);
    onClose();
  }

  return (
    <Sheet
      hasUnsavedChanges={isDirty}
      footer={
        <>
          {summary}
          <Button
            label={submitLabel}
            disabled={isInvalid}
            onPress={form.handleSubmit(applyValues)}
          />
        </>
      }
      onClose={onClose}
      {...sheetProps}
    />
  );
}
