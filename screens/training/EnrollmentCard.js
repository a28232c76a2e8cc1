import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Avatar from "../../components/Avatar.js";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import EnrollmentStatusBadge from "./EnrollmentStatusBadge.js";

/** The `enrollments` of one course. */
export default function EnrollmentCard({ enrollments }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPeriod } = useFormatters();
  const [{ courseId, courseTitle, courseDate }] = enrollments;

  // ListCard draws a divider for each child, so these rows are an array and not a fragment.
  function renderEnrollmentRows(enrollment) {
    const { id, staffName, certificateNo, revocation } = enrollment;
    return [
      <ListRow
        key={id}
        leading={<Avatar name={staffName} />}
        title={staffName}
        trailing={<EnrollmentStatusBadge enrollment={enrollment} />}
      />,
      certificateNo && (
        <ListRow
          key={`${id}-certificate`}
          leading={<IconTile icon="ribbon-outline" tone="success" />}
          title={t("certificate.view")}
          subtitle={certificateNo}
          onPress={() => navigation.navigate("Certificate", { enrollmentId: id })}
        />
      ),
      revocation && !certificateNo && (
        <ListRow
          key={`${id}-revocation`}
          leading={<IconTile icon="close-circle-outline" tone="danger" />}
          title={t("certificate.revoked")}
          subtitle={revocation.reason}
        />
      ),
    ];
  }

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="school-outline" />}
        title={courseTitle}
        subtitle={formatPeriod(courseDate, "longDate")}
        onPress={() => navigation.navigate("CourseDetail", { courseId })}
      />
      {enrollments.flatMap(renderEnrollmentRows)}
    </ListCard>
  );
}
