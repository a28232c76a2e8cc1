import { useTranslation } from "react-i18next";
import IconButton from "../../../components/IconButton.js";
import RecordScreen from "../../../components/RecordScreen.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { useCourse } from "../../../hooks/training/useCourses.js";
import CancelCourseButton from "./CancelCourseButton.js";
import CourseRoster from "./CourseRoster.js";

export default function CourseRosterScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { courseId } = route.params;
  const result = useCourse(courseId);
  const editButton = (
    <IconButton
      icon="create-outline"
      label={t("organizer.edit")}
      onPress={() => navigation.navigate("CourseForm", { courseId })}
    />
  );

  return (
    <RecordScreen title={t("organizer.roster")} result={result}>
      {(course) => (
        <ScreenContainer
          title={t("organizer.roster")}
          isScrollable={false}
          headerActions={editButton}
          footer={
            course.enrolledCount > 0 &&
            !course.hasResults &&
            !course.cancellation && <CancelCourseButton course={course} />
          }
        >
          <CourseRoster course={course} />
        </ScreenContainer>
      )}
    </RecordScreen>
  );
}
