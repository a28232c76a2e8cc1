import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import ChipGroup from "../../components/ChipGroup.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import InviteList from "./InviteList.js";
import StaffList from "./StaffList.js";

const SECTIONS = ["active", "invites", "inactive"];

export default function StaffListScreen({ navigation }) {
  const { t } = useTranslation();
  const [section, setSection] = useState("active");
  const sectionOptions = SECTIONS.map((value) => ({ value, label: t(`staff.${value}`) }));

  return (
    <ScreenContainer
      title={t("staff.title")}
      isScrollable={false}
      toolbar={
        <ChipGroup layout="fill" options={sectionOptions} value={section} onChange={setSection} />
      }
      footer={
        <Button
          icon="person-add-outline"
          label={t("staff.invite")}
          onPress={() => navigation.navigate("InviteStaff")}
        />
      }
    >
      {section === "invites" ? <InviteList /> : <StaffList active={section === "active"} />}
    </ScreenContainer>
  );
}
