import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Avatar from "../../components/Avatar.js";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import EnrollmentStatusBadge from "./EnrollmentStatusBadge.js";

export default function EnrollmentCard({ enrollment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPeriod } = useFormatters();
  const { id, courseId, staffName, certificateNo, revocation } = enrollment;

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="school-outline" size={42} />}
        title={enrollment.courseTitle}
        subtitle={formatPeriod(enrollment.courseDate, "longDate")}
        onPress={() => navigation.navigate("CourseDetail", { courseId })}
      />
      <ListRow
        leading={<Avatar name={staffName} />}
        title={staffName}
        trailing={<EnrollmentStatusBadge enrollment={enrollment} />}
      />
      {certificateNo && (
        <ListRow
          leading={<IconTile icon="ribbon-outline" tone="success" size={42} />}
          title={t("certificate.view")}
          subtitle={certificateNo}
          onPress={() => navigation.navigate("Certificate", { enrollmentId: id })}
        />
      )}
      {revocation && !certificateNo && (
        <ListRow
          leading={<IconTile icon="close-circle-outline" tone="danger" size={42} />}
          title={t("certificate.revoked")}
          subtitle={revocation.reason}
        />
      )}
    </ListCard>
  );
}
