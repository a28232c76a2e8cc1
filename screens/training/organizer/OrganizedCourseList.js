import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/EmptyState.js";
import PaginatedList from "../../../components/PaginatedList.js";
import { useOrganizedCourses } from "../../../hooks/useCourses.js";
import CourseCard from "../CourseCard.js";

export default function OrganizedCourseList() {
  const { t } = useTranslation();
  const courses = useOrganizedCourses();

  return (
    <PaginatedList
      result={courses}
      skeletonHeights={[140, 140, 140]}
      emptyState={
        <EmptyState
          icon="easel-outline"
          title={t("organizer.emptyTitle")}
          hint={t("organizer.emptyHint")}
        />
      }
      renderItem={({ item }) => <CourseCard course={item} routeName="CourseRoster" />}
    />
  );
}
