import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import PaginatedList from "../../components/PaginatedList.js";
import { useUpcomingCourses } from "../../hooks/useCourses.js";
import CourseCard from "./CourseCard.js";

export default function UpcomingCourseList() {
  const { t } = useTranslation();
  const courses = useUpcomingCourses();

  return (
    <PaginatedList
      result={courses}
      skeletonHeights={[140, 140, 140]}
      emptyState={
        <EmptyState
          icon="school-outline"
          title={t("courses.emptyTitle")}
          hint={t("courses.emptyHint")}
        />
      }
      renderItem={({ item }) => <CourseCard course={item} routeName="CourseDetail" />}
    />
  );
}
