import { useState } from "react";
import { useTranslation } from "react-i18next";
import ActionSheet from "../../components/ActionSheet.js";
import Button from "../../components/Button.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SegmentedControl from "../../components/SegmentedControl.js";
import InviteList from "./InviteList.js";
import StaffList from "./StaffList.js";

const SECTIONS = ["active", "invites", "inactive"];

export default function StaffListScreen({ navigation }) {
  const { t } = useTranslation();
  const [section, setSection] = useState("active");
  const sectionOptions = SECTIONS.map((value) => ({ value, label: t(`staff.${value}`) }));
  const [isAdding, setIsAdding] = useState(false);
  const addActions = [
    {
      icon: "keypad-outline",
      label: t("staff.addWithPin"),
      description: t("staff.addWithPinHint"),
      onPress: () => navigation.navigate("AddStaff"),
    },
    {
      icon: "ticket-outline",
      tone: "violet",
      label: t("staff.invite"),
      description: t("staff.inviteDescription"),
      onPress: () => navigation.navigate("InviteStaff"),
    },
  ];

  return (
    <ScreenContainer
      title={t("staff.title")}
      isScrollable={false}
      toolbar={<SegmentedControl options={sectionOptions} value={section} onChange={setSection} />}
      footer={
        <Button
          icon="person-add-outline"
          label={t("staff.add")}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      {section === "invites" ? <InviteList /> : <StaffList active={section === "active"} />}
      {isAdding && (
        <ActionSheet
          title={t("staff.add")}
          actions={addActions}
          onClose={() => setIsAdding(false)}
        />
      )}
    </ScreenContainer>
  );
}
