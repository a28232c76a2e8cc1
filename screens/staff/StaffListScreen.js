import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import Button from "../../components/Button.js";
import ChipGroup from "../../components/ChipGroup.js";
import EmptyState from "../../components/EmptyState.js";
import PaginatedList from "../../components/PaginatedList.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import { useStaffList } from "../../hooks/useStaff.js";
import StaffAccessSheet from "./StaffAccessSheet.js";
import StaffRow from "./StaffRow.js";

export default function StaffListScreen({ navigation }) {
  const { t } = useTranslation();
  const [active, setActive] = useState(true);
  const [selectedStaff, setSelectedStaff] = useState(null);
  const staffList = useStaffList({ active });
  const hasOnlyOwner = active && staffList.data?.length === 1;
  const filterOptions = [
    { value: true, label: t("staff.active") },
    { value: false, label: t("staff.inactive") },
  ];

  return (
    <ScreenContainer
      title={t("staff.title")}
      isScrollable={false}
      toolbar={
        <ChipGroup layout="fill" options={filterOptions} value={active} onChange={setActive} />
      }
      footer={
        <Button
          icon="person-add-outline"
          label={t("staff.invite")}
          onPress={() => navigation.navigate("InviteStaff")}
        />
      }
    >
      <PaginatedList
        result={staffList}
        header={
          hasOnlyOwner && (
            <Banner
              icon="people-outline"
              title={t("staff.emptyTitle")}
              message={t("staff.emptyHint")}
            />
          )
        }
        emptyState={
          <EmptyState
            icon="people-outline"
            title={t("staff.noInactiveTitle")}
            hint={t("staff.noInactiveHint")}
          />
        }
        renderItem={({ item }) => <StaffRow staff={item} onPress={setSelectedStaff} />}
      />
      {selectedStaff && (
        <StaffAccessSheet staff={selectedStaff} onClose={() => setSelectedStaff(null)} />
      )}
    </ScreenContainer>
  );
}
