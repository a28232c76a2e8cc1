import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import DateTimeField from "../../../components/DateTimeField.js";
import { createDueDateSchema } from "../../../domain/orders/orderFormSchemas.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import { getServerTime } from "../../../utils/serverTime.js";
import DraftSheet from "./DraftSheet.js";

export default function DueDateSheet({
  dueAt,
  isCustom,
  minimumDate,
  timeZone,
  onChange,
  onClose,
}) {
  const { t } = useTranslation();
  const form = useSchemaForm(createDueDateSchema(getServerTime), { dueAt });
  const { field, fieldState } = useController({ control: form.control, name: "dueAt" });
  const pickerProps = { timeZone, value: field.value, onChange: field.onChange };

  function resetDueAt() {
    onChange({ dueAt: null });
    onClose();
  }

  return (
    <DraftSheet
      title={t("orders.due.title")}
      form={form}
      submitLabel={t("orders.due.apply")}
      onChange={onChange}
      onClose={onClose}
    >
      <DateTimeField label={t("orders.due.date")} minimumDate={minimumDate} {...pickerProps} />
      <DateTimeField
        mode="time"
        label={t("orders.due.time")}
        error={fieldState.error && { code: fieldState.error.message }}
        {...pickerProps}
      />
      {isCustom && (
        <Button variant="tonal" icon="refresh" label={t("orders.due.reset")} onPress={resetDueAt} />
      )}
    </DraftSheet>
  );
}
