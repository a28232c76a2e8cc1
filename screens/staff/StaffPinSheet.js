import { useTranslation } from "react-i18next";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import TextButton from "../../components/TextButton.js";
import { setStaffPin } from "../../data/staff/staff.js";
import { pinFormSchema } from "../../domain/staff/pin.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { showToast } from "../../hooks/useToastStore.js";
import PinField from "./PinField.js";

/** Gives `staff` a PIN, or resets it. Staff who also have an email can lose theirs. */
export default function StaffPinSheet({ staff: { id: staffId, name, email, hasPin }, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(pinFormSchema, { pin: "" });
  const mutation = useMutation(setStaffPin, {
    onSuccess(result, { pin }) {
      showToast(pin ? t("pins.saved", { name }) : t("pins.removed", { name }));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t("pins.prompt", { name })}
      form={form}
      mutation={mutation}
      submitLabel={t("pins.save")}
      onSubmit={({ pin }) => mutation.run({ staffId, pin })}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="pin"
        as={PinField}
        autoFocus
        label={t("pins.newPin")}
        hint={hasPin ? t("pins.resetHint") : t("pins.pinHint")}
      />
      {hasPin && email !== null && (
        <TextButton
          tone="danger"
          label={t("pins.remove")}
          disabled={mutation.isDisabled}
          onPress={() => mutation.run({ staffId, pin: null })}
        />
      )}
    </FormSheet>
  );
}
