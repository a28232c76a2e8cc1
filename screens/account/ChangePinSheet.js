import { useTranslation } from "react-i18next";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import { changePin } from "../../data/staff/staff.js";
import { pinChangeSchema } from "../../domain/staff/pin.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import PinField from "../staff/PinField.js";

export default function ChangePinSheet({ onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(pinChangeSchema, { pin: "", newPin: "" });
  const mutation = useMutation(changePin, {
    successMessage: t("pins.changed"),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t("pins.change")}
      form={form}
      mutation={mutation}
      submitLabel={t("pins.save")}
      onClose={onClose}
    >
      <FormField form={form} name="pin" as={PinField} isSecret label={t("pins.currentPin")} />
      <FormField
        form={form}
        name="newPin"
        as={PinField}
        isSecret
        label={t("pins.newPin")}
        hint={t("pins.newPinHint")}
      />
    </FormSheet>
  );
}
