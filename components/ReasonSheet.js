import { z } from "zod";
import { reasonSchema } from "../domain/fieldSchemas.js";
import { useSchemaForm } from "../hooks/useSchemaForm.js";
import FormField from "./FormField.js";
import FormSheet from "./FormSheet.js";
import ReasonField from "./ReasonField.js";
import Text from "./Text.js";

const reasonFormSchema = z.object({ reason: reasonSchema });

/** A confirmation that requires a reason. Calls `onConfirm(reason)`. See ReasonField for `suggestions`. */
export default function ReasonSheet({
  title,
  message,
  confirmLabel,
  isDestructive = true,
  suggestions,
  mutation,
  onConfirm,
  onClose,
  children,
}) {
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
      <FormField form={form} name="reason" as={ReasonField} suggestions={suggestions} multiline />
    </FormSheet>
  );
}
