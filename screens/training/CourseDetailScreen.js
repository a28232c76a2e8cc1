import { useTranslation } from "react-i18next";
import Card from "../../components/Card.js";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import RecordScreen from "../../components/RecordScreen.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import Text from "../../components/Text.js";
import { formatPhoneNumber } from "../../domain/phoneNumber.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { hasCourseEnded } from "../../domain/training/course.js";
import { useCourse } from "../../hooks/training/useCourses.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useNow } from "../../hooks/useNow.js";
import { useHasRole } from "../../hooks/useSession.js";
import { useSharing } from "../../hooks/useSharing.js";
import CourseEnrollmentSection from "./CourseEnrollmentSection.js";
import CourseHero from "./CourseHero.js";
import CourseNoticeBanner from "./CourseNoticeBanner.js";
import EnrollStaffButton from "./EnrollStaffButton.js";
import { formatCourseFee } from "./formatCourseFee.js";
import { formatCourseTime } from "./formatCourseTime.js";

export default function CourseDetailScreen({ route }) {
  const { t, i18n } = useTranslation();
  const isOwner = useHasRole(OWNER_ROLES);
  const now = useNow();
  const result = useCourse(route.params.courseId);
  const { formatDate } = useFormatters(result.data?.timeZone);
  const { openWhatsApp } = useSharing();
  const canChangeSeats = (course) =>
    isOwner && !course.cancellation && !hasCourseEnded(course, now);

  return (
    <RecordScreen title={t("courses.detailTitle")} result={result}>
      {(course) => (
        <ScreenContainer
          title={t("courses.detailTitle")}
          footer={canChangeSeats(course) && <EnrollStaffButton course={course} />}
        >
          <CourseNoticeBanner course={course} />
          <CourseHero course={course} />
          <ListCard>
            <ListRow
              leading={<IconTile icon="calendar-outline" />}
              title={formatDate(course.startsAt, "weekdayDate")}
              subtitle={t("courses.startsAt", {
                time: formatCourseTime(course, i18n.language),
              })}
            />
            <ListRow
              leading={<IconTile icon="location-outline" tone="aqua" />}
              title={t("courses.location")}
              subtitle={course.location}
            />
            <ListRow
              leading={<IconTile icon="school-outline" tone="violet" />}
              title={course.instructorName}
              subtitle={t("courses.instructor")}
            />
            <ListRow
              leading={<IconTile icon="wallet-outline" tone="warning" />}
              title={formatCourseFee(t, course)}
              subtitle={course.feeIdr > 0 && t("courses.feeHint")}
            />
            {course.contactPhone && (
              <ListRow
                leading={<IconTile icon="logo-whatsapp" tone="success" />}
                title={t("courses.contact")}
                subtitle={formatPhoneNumber(course.contactPhone)}
                onPress={() =>
                  openWhatsApp({
                    phone: course.contactPhone,
                    text: t("courses.chatDraft", { title: course.title }),
                  })
                }
              />
            )}
          </ListCard>
          <CourseEnrollmentSection courseId={course.id} canWithdraw={canChangeSeats(course)} />
          {course.description !== "" && (
            <Card>
              <Text role="heading" variant="section">
                {t("courses.description")}
              </Text>
              <Text tone="secondary">{course.description}</Text>
            </Card>
          )}
        </ScreenContainer>
      )}
    </RecordScreen>
  );
}
