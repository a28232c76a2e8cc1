import { useTranslation } from "react-i18next";
import RecordScreen from "../../../components/RecordScreen.js";
import { useCourse } from "../../../hooks/training/useCourses.js";
import CourseForm from "./CourseForm.js";

export default function CourseFormScreen({ route }) {
  const { t } = useTranslation();
  const courseId = route.params?.courseId ?? null;
  const result = useCourse(courseId);

  if (!courseId) return <CourseForm title={t("organizer.add")} />;
  return (
    <RecordScreen title={t("organizer.edit")} result={result}>
      {(course) => <CourseForm title={t("organizer.edit")} course={course} />}
    </RecordScreen>
  );
}
