import { useTranslation } from "react-i18next";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import { saveMachine } from "../../data/equipment/machines.js";
import { machineSchema } from "../../domain/equipment/machine.js";
import { useDocumentId } from "../../hooks/useDocumentId.js";
import { useExpectedRecord } from "../../hooks/useExpectedRecord.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useSession } from "../../hooks/useSession.js";
import BranchField from "./BranchField.js";
import MachineKindField from "./MachineKindField.js";

export default function MachineFormSheet({ machine, onClose }) {
  const { t } = useTranslation();
  const { activeBranch } = useSession();
  const newMachineId = useDocumentId();
  const {
    id = newMachineId,
    branchId = activeBranch.id,
    name = "",
    kind = "washer",
  } = machine ?? {};
  const form = useSchemaForm(machineSchema, { branchId, name, kind });
  const { expectedRecord, showStoredRecord } = useExpectedRecord(machine, form, (terms) => terms);
  const mutation = useMutation(saveMachine, {
    successMessage: t("machines.saved"),
    onSuccess: onClose,
    onError: showStoredRecord,
  });

  return (
    <FormSheet
      title={machine ? t("machines.edit") : t("machines.add")}
      form={form}
      mutation={mutation}
      submitLabel={t("machines.save")}
      onSubmit={(values) => mutation.run({ machineId: id, expectedRecord, ...values })}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="name"
        label={t("machines.name")}
        placeholder={t("machines.namePlaceholder")}
      />
      <FormField form={form} name="kind" as={MachineKindField} />
      {!machine && <BranchField form={form} />}
    </FormSheet>
  );
}
