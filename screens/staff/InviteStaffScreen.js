import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import FormField from "../../components/FormField.js";
import FormScreen from "../../components/FormScreen.js";
import RadioList from "../../components/RadioList.js";
import { createInvite } from "../../data/staff/staff.js";
import { assignmentSchema } from "../../domain/staff/staff.js";
import { useDocumentId } from "../../hooks/useDocumentId.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useSession } from "../../hooks/useSession.js";
import BranchSelectField from "./BranchSelectField.js";
import { listRoleOptions } from "./roleStyles.js";

export default function InviteStaffScreen({ navigation }) {
  const { t } = useTranslation();
  const { activeBranch } = useSession();
  const requestId = useDocumentId();
  const form = useSchemaForm(assignmentSchema, { role: "cashier", branchId: activeBranch.id });
  const mutation = useMutation(createInvite, {
    onSuccess: (invite, { role, branchId }) =>
      navigation.replace("InviteDetail", { ...invite, role, branchId }),
  });

  return (
    <FormScreen
      title={t("staff.newInvite")}
      form={form}
      mutation={mutation}
      submitLabel={t("staff.createInvite")}
      submitIcon="ticket-outline"
      hasUnsavedChanges={false}
      onSubmit={(assignment) => mutation.run({ requestId, ...assignment })}
    >
      <FormField form={form} name="branchId" as={BranchSelectField} />
      <FormField
        form={form}
        name="role"
        as={RadioList}
        label={t("staff.role")}
        options={listRoleOptions(t)}
      />
      <Banner icon="time-outline" message={t("staff.inviteHint")} />
    </FormScreen>
  );
}
