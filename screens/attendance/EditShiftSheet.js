import { useState } from "react";
import { useTranslation } from "react-i18next";
import FormSheet from "../../components/FormSheet.js";
import ReasonSheet from "../../components/ReasonSheet.js";
import TextButton from "../../components/TextButton.js";
import { editShift, voidShift } from "../../data/attendance/attendance.js";
import { getShiftTimes, shiftFormSchema } from "../../domain/attendance/shiftCorrection.js";
import { useDocumentId } from "../../hooks/useDocumentId.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useSession } from "../../hooks/useSession.js";
import ShiftFields from "./ShiftFields.js";

export default function EditShiftSheet({ shift, onClose }) {
  const { t } = useTranslation();
  const { timeZone } = useSession().getBranch(shift.branchId);
  const { formatDate } = useFormatters(timeZone);
  const editId = useDocumentId();
  const voidId = useDocumentId();
  const [isVoiding, setIsVoiding] = useState(false);
  const { at, clockOutAt } = getShiftTimes(shift);
  const form = useSchemaForm(shiftFormSchema, {
    staffId: shift.staffId,
    at,
    clockOutTime: clockOutAt,
    reason: "",
  });
  const editMutation = useMutation(editShift, {
    successMessage: t("attendance.saved"),
    onSuccess: onClose,
  });
  const voidMutation = useMutation(voidShift, {
    successMessage: t("attendance.voided"),
    onSuccess: onClose,
  });
  const target = { shiftId: shift.id, expectedCorrectionCount: shift.corrections.length };

  return (
    <FormSheet
      title={t("attendance.editTitle", { name: shift.staffName })}
      form={form}
      mutation={editMutation}
      submitLabel={t("attendance.save")}
      onSubmit={({ times, reason }) =>
        editMutation.run({ ...target, correctionId: editId, times, reason })
      }
      onClose={onClose}
    >
      <ShiftFields form={form} timeZone={timeZone} />
      <TextButton tone="danger" label={t("attendance.void")} onPress={() => setIsVoiding(true)} />
      {isVoiding && (
        <ReasonSheet
          title={t("attendance.voidTitle")}
          message={t("attendance.voidMessage", {
            name: shift.staffName,
            date: formatDate(at, "weekdayDate"),
          })}
          confirmLabel={t("attendance.confirmVoid")}
          mutation={voidMutation}
          onConfirm={(reason) => voidMutation.run({ ...target, correctionId: voidId, reason })}
          onClose={() => setIsVoiding(false)}
        />
      )}
    </FormSheet>
  );
}
