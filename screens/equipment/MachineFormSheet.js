import { useTranslation } from "react-i18next";
import ChipGroup from "../../components/ChipGroup.js";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import { saveMachine } from "../../data/equipment/machines.js";
import { MACHINE_KINDS, machineSchema } from "../../domain/equipment/machine.js";
import { useDocumentId } from "../../hooks/useDocumentId.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useSession } from "../../hooks/useSession.js";
import BranchField from "./BranchField.js";
import { MACHINE_ICONS } from "./equipmentDisplay.js";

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
  const mutation = useMutation(saveMachine, {
    successMessage: t("machines.saved"),
    onSuccess: onClose,
  });
  const kindOptions = MACHINE_KINDS.map((value) => ({
    value,
    label: t(`machines.kinds.${value}`),
    icon: MACHINE_ICONS[value],
  }));

  return (
    <FormSheet
      title={machine ? t("machines.edit") : t("machines.add")}
      form={form}
      mutation={mutation}
      submitLabel={t("machines.save")}
      onSubmit={(values) => mutation.run({ machineId: id, ...values })}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="name"
        label={t("machines.name")}
        placeholder={t("machines.namePlaceholder")}
      />
      <FormField
        form={form}
        name="kind"
        as={ChipGroup}
        label={t("machines.kind")}
        options={kindOptions}
      />
      {!machine && <BranchField form={form} />}
    </FormSheet>
  );
}
