import { useTranslation } from "react-i18next";
import { z } from "zod";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import SelectField from "../../components/SelectField.js";
import Text from "../../components/Text.js";
import { reassignWork } from "../../data/wages/commands.js";
import { idSchema } from "../../domain/fieldSchemas.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useStaffOptions } from "../../hooks/wages/useStaffOptions.js";

const formSchema = z.object({ staffId: idSchema });

export default function ReassignWorkSheet({
  row: { orderId, orderCode, task },
  creditedStaffId,
  onClose,
}) {
  const { t } = useTranslation();
  const options = useStaffOptions().filter(({ value }) => value !== creditedStaffId);
  const form = useSchemaForm(formSchema, { staffId: "" });
  const mutation = useMutation(reassignWork, {
    successMessage: t("wages.work.saved"),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={`${t(`wages.tasks.${task}`)} ${orderCode}`}
      form={form}
      mutation={mutation}
      submitLabel={t("wages.work.confirm")}
      onSubmit={({ staffId }) =>
        mutation.run({ orderId, task, staffId, expectedStaffId: creditedStaffId })
      }
      onClose={onClose}
    >
      <Text tone="secondary">{t("wages.work.reassignMessage")}</Text>
      <FormField
        form={form}
        name="staffId"
        as={SelectField}
        icon="person-outline"
        label={t("wages.work.worker")}
        options={options}
      />
    </FormSheet>
  );
}
