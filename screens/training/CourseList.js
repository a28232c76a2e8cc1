import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import PaginatedList from "../../components/PaginatedList.js";
import { useCourses } from "../../hooks/training/useCourses.js";
import CourseCard from "./CourseCard.js";
import CourseListHeader from "./CourseListHeader.js";

/** `scope` is "upcoming", or "organized" for the organizer's own courses. */
export default function CourseList({ scope }) {
  const { t } = useTranslation();
  const courses = useCourses(scope);
  const isUpcoming = scope === "upcoming";

  return (
    <PaginatedList
      result={courses}
      header={isUpcoming && <CourseListHeader />}
      skeletonHeights={[140, 140, 140]}
      emptyState={
        <EmptyState
          illustration="calendar"
          title={isUpcoming ? t("courses.emptyTitle") : t("organizer.emptyTitle")}
          hint={isUpcoming ? t("courses.emptyHint") : t("organizer.emptyHint")}
        />
      }
      renderItem={({ item }) => (
        <CourseCard course={item} routeName={isUpcoming ? "CourseDetail" : "CourseRoster"} />
      )}
    />
  );
}
