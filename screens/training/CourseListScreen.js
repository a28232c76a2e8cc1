import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SegmentedControl from "../../components/SegmentedControl.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { useIsOrganizer } from "../../hooks/training/useCourses.js";
import { useHasRole } from "../../hooks/useSession.js";
import CourseList from "./CourseList.js";
import EnrollmentList from "./EnrollmentList.js";

export default function CourseListScreen({ navigation }) {
  const { t } = useTranslation();
  const isOwner = useHasRole(OWNER_ROLES);
  const isOrganizer = useIsOrganizer();
  const [section, setSection] = useState("upcoming");
  const sectionOptions = [
    { value: "upcoming", label: t("courses.upcoming") },
    { value: "enrollments", label: isOwner ? t("enrollments.team") : t("enrollments.own") },
    isOrganizer && { value: "organized", label: t("organizer.section") },
  ].filter(Boolean);

  return (
    <ScreenContainer
      title={t("courses.title")}
      isScrollable={false}
      toolbar={<SegmentedControl options={sectionOptions} value={section} onChange={setSection} />}
      footer={
        section === "organized" && (
          <Button
            icon="add"
            label={t("organizer.add")}
            onPress={() => navigation.navigate("CourseForm")}
          />
        )
      }
    >
      {section === "enrollments" ? (
        <EnrollmentList onBrowse={() => setSection("upcoming")} />
      ) : (
        <CourseList key={section} scope={section} />
      )}
    </ScreenContainer>
  );
}
