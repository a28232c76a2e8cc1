import { useTranslation } from "react-i18next";
import Avatar from "../../../components/Avatar.js";
import FormField from "../../../components/FormField.js";
import FormSheet from "../../../components/FormSheet.js";
import ListRow from "../../../components/ListRow.js";
import RadioList from "../../../components/RadioList.js";
import { recordCourseResult } from "../../../data/training/enrollments.js";
import { courseResultSchema } from "../../../domain/training/enrollment.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";

export default function CourseResultSheet({ courseId, enrollment, onSaved, onClose }) {
  const { t } = useTranslation();
  const { businessId, businessName, staffId, staffName } = enrollment;
  const form = useSchemaForm(courseResultSchema, { courseId, businessId, staffId, status: null });
  const mutation = useMutation(recordCourseResult, {
    successMessage: t("organizer.resultSaved", { staffName }),
    onSuccess() {
      onClose();
      onSaved();
    },
  });
  const statusOptions = [
    {
      value: "passed",
      icon: "ribbon-outline",
      tone: "success",
      label: t("enrollments.statuses.passed"),
      description: t("organizer.passHint"),
    },
    {
      value: "failed",
      icon: "close-circle-outline",
      tone: "danger",
      label: t("enrollments.statuses.failed"),
      description: t("organizer.failHint"),
    },
  ];

  return (
    <FormSheet
      title={t("organizer.resultTitle")}
      form={form}
      mutation={mutation}
      submitLabel={t("organizer.saveResult")}
      onClose={onClose}
    >
      <ListRow leading={<Avatar name={staffName} />} title={staffName} subtitle={businessName} />
      <FormField form={form} name="status" as={RadioList} options={statusOptions} />
    </FormSheet>
  );
}
