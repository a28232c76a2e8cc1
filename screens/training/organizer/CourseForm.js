import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import FormField from "../../../components/FormField.js";
import FormScreen from "../../../components/FormScreen.js";
import IconButton from "../../../components/IconButton.js";
import RupiahField from "../../../components/RupiahField.js";
import { saveCourse } from "../../../data/training/courses.js";
import { toZonedMoment } from "../../../domain/businessDate.js";
import { formatPhoneNumber } from "../../../domain/phoneNumber.js";
import { courseSchema } from "../../../domain/training/course.js";
import { useDocumentId } from "../../../hooks/useDocumentId.js";
import { useExpectedRecord } from "../../../hooks/useExpectedRecord.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import { useSession } from "../../../hooks/useSession.js";
import { getServerTime } from "../../../utils/serverTime.js";
import CourseScheduleFields from "./CourseScheduleFields.js";
import DeleteCourseSheet from "./DeleteCourseSheet.js";

function createBlankValues(timeZone) {
  const startsAt = toZonedMoment(getServerTime(), timeZone)
    .add(1, "week")
    .startOf("day")
    .hour(9)
    .toDate();
  return {
    title: "",
    description: "",
    instructorName: "",
    location: "",
    seats: "",
    seatsPerBusiness: "",
    feeIdr: "",
    contactPhone: "",
    startsAt,
    timeZone,
  };
}

function toFormValues(course) {
  return {
    ...course,
    startsAt: new Date(course.startsAt),
    seatsPerBusiness: course.seatsPerBusiness ?? "",
    feeIdr: course.feeIdr ?? "",
    contactPhone: course.contactPhone ? formatPhoneNumber(course.contactPhone) : "",
  };
}

export default function CourseForm({ title, course }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activeBranch } = useSession();
  const newCourseId = useDocumentId();
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useSchemaForm(
    courseSchema,
    course ? toFormValues(course) : createBlankValues(activeBranch.timeZone),
  );
  const { expectedRecord, showStoredRecord } = useExpectedRecord(course, form, toFormValues);
  const mutation = useMutation(saveCourse, {
    successMessage: t("organizer.saved"),
    onSuccess: () => navigation.goBack(),
    onError: showStoredRecord,
  });

  function discardForm() {
    setIsDeleting(false);
    form.reset();
    navigation.popTo("CourseList");
  }

  return (
    <FormScreen
      title={title}
      form={form}
      mutation={mutation}
      submitLabel={course ? t("organizer.save") : t("organizer.publish")}
      onSubmit={(terms) =>
        mutation.run({ courseId: course?.id ?? newCourseId, expectedRecord, ...terms })
      }
      headerActions={
        course?.enrolledCount === 0 && (
          <IconButton
            icon="trash-outline"
            label={t("organizer.delete")}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
    >
      {course?.cancellation && <Banner tone="warning" message={t("organizer.reinstateHint")} />}
      {course?.enrolledCount > 0 && <Banner message={t("organizer.moveHint")} />}
      <FormField form={form} name="title" label={t("organizer.courseTitle")} />
      <CourseScheduleFields form={form} />
      <FormField form={form} name="location" label={t("courses.location")} multiline />
      <FormField
        form={form}
        name="instructorName"
        icon="school-outline"
        label={t("courses.instructor")}
        hint={t("organizer.instructorHint")}
        autoCapitalize="words"
      />
      <FormField
        form={form}
        name="seats"
        icon="people-outline"
        label={t("organizer.seats")}
        keyboardType="number-pad"
      />
      <FormField
        form={form}
        name="seatsPerBusiness"
        icon="storefront-outline"
        label={t("organizer.seatsPerBusiness")}
        hint={t("organizer.seatsPerBusinessHint")}
        keyboardType="number-pad"
      />
      <FormField
        form={form}
        name="feeIdr"
        as={RupiahField}
        label={t("organizer.fee")}
        hint={t("organizer.feeHint")}
      />
      <FormField
        form={form}
        name="contactPhone"
        icon="logo-whatsapp"
        label={t("organizer.contactPhone")}
        hint={t("organizer.contactPhoneHint")}
        keyboardType="phone-pad"
      />
      <FormField form={form} name="description" label={t("courses.description")} multiline />
      {isDeleting && (
        <DeleteCourseSheet
          course={course}
          onDeleted={discardForm}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormScreen>
  );
}
