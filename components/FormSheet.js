import { useFormState } from "react-hook-form";
import ErrorText from "./ErrorText.js";
import OfflineBanner from "./OfflineBanner.js";
import SaveButton from "./SaveButton.js";
import PendingSaveSheet from "./saves/PendingSaveSheet.js";
import Sheet from "./Sheet.js";

/** A sheet that submits `form` to `onSubmit`, or else to `mutation.run`. */
export default function FormSheet({
  form,
  mutation,
  onSubmit = mutation.run,
  submitLabel,
  submitVariant,
  children,
  ...sheetProps
}) {
  const { isDirty } = useFormState({ control: form.control });

  return (
    <Sheet
      hasUnsavedChanges={isDirty && !mutation.isSuccess}
      isBusy={mutation.isPending}
      footer={
        <>
          <ErrorText error={mutation.error} />
          <SaveButton
            mutation={mutation}
            label={submitLabel}
            variant={submitVariant}
            onPress={form.handleSubmit((values) => onSubmit(values))}
          />
        </>
      }
      {...sheetProps}
    >
      <OfflineBanner isForm />
      {children}
      {mutation.pendingSave && (
        <PendingSaveSheet save={mutation.pendingSave} onClose={sheetProps.onClose} />
      )}
    </Sheet>
  );
}
