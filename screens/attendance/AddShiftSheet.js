import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import QueryView from "../../components/QueryView.js";
import SelectField from "../../components/SelectField.js";
import { addShift } from "../../data/attendance/attendance.js";
import { shiftFormSchema } from "../../domain/attendance/shiftCorrection.js";
import { getPeriodRange } from "../../domain/businessDate.js";
import { HOUR_MS } from "../../domain/duration.js";
import { useActiveStaff } from "../../hooks/staff/useStaff.js";
import { useDocumentId } from "../../hooks/useDocumentId.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useSession } from "../../hooks/useSession.js";
import ShiftFields from "./ShiftFields.js";

const DEFAULT_START_MS = 8 * HOUR_MS;

/** `date` is the business date that the form starts with. */
export default function AddShiftSheet({ date, onClose }) {
  const { t } = useTranslation();
  const { activeBranch, getBranch } = useSession();
  const shiftId = useDocumentId();
  const staffList = useActiveStaff();
  const { start } = getPeriodRange(date, activeBranch.timeZone);
  const form = useSchemaForm(shiftFormSchema, {
    staffId: null,
    at: new Date(start.getTime() + DEFAULT_START_MS),
    clockOutTime: null,
    reason: "",
  });
  const mutation = useMutation(addShift, {
    successMessage: t("attendance.saved"),
    onSuccess: onClose,
  });
  const staffId = useWatch({ control: form.control, name: "staffId" });
  const staff = staffList.data?.find(({ id }) => id === staffId);
  const { timeZone } = staff ? getBranch(staff.branchId) : activeBranch;

  function toOption({ id, name, role, branchId }) {
    return {
      value: id,
      label: name,
      description: `${t(`roles.${role}`)} · ${getBranch(branchId).name}`,
    };
  }

  return (
    <FormSheet
      title={t("attendance.add")}
      form={form}
      mutation={mutation}
      submitLabel={t("attendance.save")}
      onSubmit={(values) => mutation.run({ shiftId, ...values })}
      onClose={onClose}
    >
      <QueryView result={staffList} skeletonHeights={[72]}>
        {(records) => (
          <FormField
            form={form}
            name="staffId"
            as={SelectField}
            icon="person-outline"
            label={t("attendance.columns.staff")}
            options={records.map(toOption)}
          />
        )}
      </QueryView>
      <ShiftFields form={form} timeZone={timeZone} />
    </FormSheet>
  );
}
