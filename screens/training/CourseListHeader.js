import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import { useCourseNotices } from "../../hooks/training/useEnrollments.js";
import OwnCertificatesRow from "./certificate/OwnCertificatesRow.js";
import { describeCourseNotice } from "./describeCourseNotice.js";

/** Links to each course with an unread notice, and to the user's certificates. */
export default function CourseListHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notices = useCourseNotices().data ?? [];

  function renderNotice(notice) {
    const { title, body } = describeCourseNotice(t, notice);
    return (
      <ListRow
        key={notice.id}
        leading={<IconTile icon="notifications-outline" tone="warning" />}
        title={title}
        subtitle={body}
        onPress={() => navigation.navigate("CourseDetail", { courseId: notice.id })}
      />
    );
  }

  return (
    <ListCard>
      {notices.map(renderNotice)}
      <OwnCertificatesRow />
    </ListCard>
  );
}
