import { useTranslation } from "react-i18next";
import { z } from "zod";
import { reasonSchema } from "../domain/fieldSchemas.js";
import { useSchemaForm } from "../hooks/useSchemaForm.js";
import FormField from "./FormField.js";
import FormSheet from "./FormSheet.js";
import Text from "./Text.js";

const reasonFormSchema = z.object({ reason: reasonSchema });

/** A confirmation that requires a reason. Calls `onConfirm(reason)`. */
export default function ReasonSheet({
  title,
  message,
  confirmLabel,
  isDestructive = true,
  mutation,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const form = useSchemaForm(reasonFormSchema, { reason: "" });

  return (
    <FormSheet
      title={title}
      form={form}
      mutation={mutation}
      submitLabel={confirmLabel}
      submitVariant={isDestructive ? "danger" : "primary"}
      onSubmit={({ reason }) => onConfirm(reason)}
      onClose={onClose}
    >
      <Text tone="secondary">{message}</Text>
      {children}
      <FormField form={form} name="reason" label={t("common.reason")} multiline />
    </FormSheet>
  );
}
