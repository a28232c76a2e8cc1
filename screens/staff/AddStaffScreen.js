import { useTranslation } from "react-i18next";
import FormField from "../../components/FormField.js";
import FormScreen from "../../components/FormScreen.js";
import RadioList from "../../components/RadioList.js";
import { addStaff } from "../../data/staff/staff.js";
import { PIN_ROLES } from "../../domain/staff/pin.js";
import { newStaffSchema } from "../../domain/staff/staff.js";
import { useDocumentId } from "../../hooks/useDocumentId.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useSession } from "../../hooks/useSession.js";
import { showToast } from "../../hooks/useToastStore.js";
import PersonNameField from "../account/PersonNameField.js";
import BranchSelectField from "./BranchSelectField.js";
import PinField from "./PinField.js";
import { listRoleOptions } from "./roleStyles.js";

export default function AddStaffScreen({ navigation }) {
  const { t } = useTranslation();
  const { activeBranch, branches } = useSession();
  const requestId = useDocumentId();
  const form = useSchemaForm(newStaffSchema, {
    name: "",
    pin: "",
    role: "cashier",
    branchId: activeBranch.id,
  });
  const mutation = useMutation(addStaff, {
    onSuccess(result, { name }) {
      showToast(t("staff.added", { name }));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t("staff.newStaff")}
      form={form}
      mutation={mutation}
      submitLabel={t("staff.saveNew")}
      onSubmit={(values) => mutation.run({ requestId, ...values })}
    >
      <FormField
        form={form}
        name="name"
        as={PersonNameField}
        label={t("staff.name")}
        autoComplete="off"
      />
      <FormField
        form={form}
        name="pin"
        as={PinField}
        label={t("pins.pin")}
        hint={t("pins.pinHint")}
      />
      {branches.length > 1 && <FormField form={form} name="branchId" as={BranchSelectField} />}
      <FormField
        form={form}
        name="role"
        as={RadioList}
        label={t("staff.role")}
        options={listRoleOptions(t, PIN_ROLES)}
      />
    </FormScreen>
  );
}
